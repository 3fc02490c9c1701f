import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { AppText } from './AppText';

type Props = { text: string };

/** Never truncated, because the last line may record an allergy. */
export function MemoText({ text }: Props): ReactNode {
  if (!text.trim()) return null;
  return (
    <View style={styles.inset}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
});
