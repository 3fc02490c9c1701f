import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';

import { useFormats } from '../../i18n/useFormats';
import { WEEK_STARTS_ON } from '../../i18n/week';
import { colors, GRID_FONT_SCALE, radius, sizes, tones } from '../../theme';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { Tappable } from '../Tappable';
import { MonthHeader } from './MonthHeader';

const theme = {
  calendarBackground: colors.card,
  weekVerticalMargin: 0,
} satisfies CalendarProps['theme'];

type DayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
};

function DayCell({ date, state, marking, onPress }: DayProps): ReactNode {
  const formats = useFormats();
  if (!date) return null;
  return (
    <Tappable
      aria-label={formats.formatDate(parseISO(date.dateString))}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && styles.today,
        marking?.selected && styles.selected,
      ]}
    >
      <AppText
        variant="numeral"
        color={marking?.selected ? colors.onWine : colors.ink}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
      >
        {date.day}
      </AppText>
    </Tappable>
  );
}

type Props = {
  value: Date;
  onSelect: (day: Date) => void;
  onClose: () => void;
};

export function DateDialog({ value, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const selected = format(value, 'yyyy-MM-dd');
  return (
    <Dialog title={t('calendar.chooseDate')} onClose={onClose}>
      <Calendar
        current={selected}
        markedDates={{ [selected]: { selected: true } }}
        firstDay={WEEK_STARTS_ON}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DayCell}
        theme={theme}
        style={styles.month}
        onDayPress={({ dateString }) => {
          onSelect(parseISO(dateString));
          onClose();
        }}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows do not move between months.
  month: { minHeight: 7.5 * sizes.touch, paddingLeft: 0, paddingRight: 0 },
  day: {
    width: '100%',
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { backgroundColor: tones.rose.fill },
  selected: { backgroundColor: colors.wine },
});
