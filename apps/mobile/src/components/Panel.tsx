import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '../theme';

export function Panel({ style, ...view }: ViewProps): ReactNode {
  return <View {...view} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
});
