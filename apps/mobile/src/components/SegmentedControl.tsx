import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GRID_FONT_SCALE, radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const VARIANTS = {
  header: {
    track: colors.wineRaised,
    thumb: colors.gold,
    selectedText: colors.wine,
    unselectedText: colors.onWine,
  },
  card: {
    track: colors.inset,
    thumb: colors.wine,
    selectedText: colors.onWine,
    unselectedText: colors.ink,
  },
};

type Props<Value> = {
  label: string;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  variant: keyof typeof VARIANTS;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  getLabel,
  value,
  onChange,
  variant,
}: Props<Value>): ReactNode {
  const { track, thumb, selectedText, unselectedText } = VARIANTS[variant];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: track }]}
    >
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View
            style={[
              styles.thumb,
              option === value && { backgroundColor: thumb },
            ]}
          >
            <AppText
              variant="label"
              color={option === value ? selectedText : unselectedText}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {getLabel(option)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  target: { flexGrow: 1, minWidth: 64, height: sizes.touch, padding: 4 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
