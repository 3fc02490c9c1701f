import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
};

export function EmptyPanel({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View style={styles.circle}>
        <Icon name={icon} size={24} />
      </View>
      <View style={styles.textBlock}>
        <AppText variant="strong" centered>
          {title}
        </AppText>
        <AppText variant="small" color={colors.softInk} centered>
          {message}
        </AppText>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xl, paddingHorizontal: spacing.gutter },
  circle: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.rose.fill,
  },
  textBlock: { gap: spacing.xs },
});
