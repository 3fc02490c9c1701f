import type { CalendarView } from '@tsuyanote/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { createRange } from '../../components/createRange';
import { useFormats } from '../../i18n/useFormats';
import { colors, tones } from '../../theme';
import type { Hours } from './dayLayout';
import { SCALES } from './scales';

type Props = Hours & { view: CalendarView; onPress: (minute: number) => void };

export const FreeSlots = memo(function FreeSlots({
  view,
  first,
  last,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { slotMinutes, slotHeight: height } = SCALES[view];

  return createRange(first * 60, last * 60 - 1, slotMinutes).map((minute) => (
    <Pressable
      key={minute}
      role="button"
      aria-label={t('calendar.bookAt', {
        when: formats.formatMinuteOfDay(minute),
      })}
      onPress={() => onPress(minute)}
      style={({ pressed }) => [
        { height },
        view === 'day' && minute % 60 !== 0 && styles.ruled,
        pressed && styles.pressed,
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderColor: colors.faintRule },
  pressed: { backgroundColor: tones.rose.fill },
});
