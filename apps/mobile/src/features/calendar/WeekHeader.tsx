import { isSameDay, isSaturday, isSunday } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../i18n/useFormats';
import { colors, GRID_FONT_SCALE, radius, sizes, spacing } from '../../theme';
import { HOUR_GUTTER } from './scales';

function getTextColor(day: Date): string {
  if (isSunday(day)) return colors.danger;
  return isSaturday(day) ? colors.saturday : colors.ink;
}

type Props = {
  days: readonly Date[];
  now: number;
  onOpenDay: (day: Date) => void;
};

export function WeekHeader({ days, now, onOpenDay }: Props): ReactNode {
  const formats = useFormats();
  return (
    <View style={styles.header}>
      {days.map((day) => {
        const isToday = isSameDay(day, now);
        const color = isToday ? colors.onWine : getTextColor(day);
        return (
          <Tappable
            key={day.getDay()}
            aria-label={formats.formatDate(day)}
            onPress={() => onOpenDay(day)}
            style={[styles.day, isToday && styles.today]}
          >
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {formats.formatWeekday(day)}
            </AppText>
            <AppText
              variant="numeral"
              color={color}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {day.getDate()}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    padding: spacing.xs,
    paddingLeft: HOUR_GUTTER,
    backgroundColor: colors.card,
  },
  day: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { backgroundColor: colors.wine },
});
