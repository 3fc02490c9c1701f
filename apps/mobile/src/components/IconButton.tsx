import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
};

export function IconButton({ icon, label, onPress, color }: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.target}>
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
