import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

type Props = ViewProps & { gap?: number; spread?: boolean };

export function Row({
  gap = spacing.sm,
  spread,
  style,
  ...view
}: Props): ReactNode {
  return (
    <View
      {...view}
      style={[styles.row, { gap }, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
