import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Bottom padding that keeps scrollable content clear of the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + 2 * spacing.md;

type Props = { label: string; onPress: () => void };

export function AddButton({ label, onPress }: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={28} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 2 * spacing.gutter,
    bottom: spacing.md,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
});
