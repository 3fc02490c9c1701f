import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GRID_FONT_SCALE, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

type Props = { label: string; onPress: () => void };

export function HeaderButton({ label, onPress }: Props): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <AppText
          variant="label"
          color={colors.onWine}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outlineOnWine,
  },
});
