import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, GRID_FONT_SCALE, radius, sizes } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

type Props = {
  label: string;
  options: readonly number[];
  getLabel: (option: number) => string;
  value: number | null;
  columns: number;
  onSelect: (option: number) => void;
};

export function ChoiceGrid({
  label,
  options,
  getLabel,
  value,
  columns,
  onSelect,
}: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onSelect(option)}
          style={[
            styles.target,
            { width: `${Math.floor(1000 / columns) / 10}%` },
          ]}
        >
          <View style={[styles.chip, option === value && styles.selected]}>
            <AppText
              variant="label"
              color={option === value ? colors.onWine : colors.ink}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              centered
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
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { height: sizes.touch, padding: 2 },
  chip: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.wine },
});
