import type { CalendarView } from '@tsuyanote/shared';
import { set } from 'date-fns';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/useFormats';
import { colors } from '../../theme';
import { BookingBlock } from './BookingBlock';
import type { Block, Hours } from './dayLayout';
import { FreeSlots } from './FreeSlots';
import { toPixels } from './scales';

type Props = {
  view: CalendarView;
  day: Date;
  hours: Hours;
  blocks: readonly Block[];
  nowMinute: number | null;
  onBook: (start: Date) => void;
};

export function DayColumn({
  view,
  day,
  hours,
  blocks,
  nowMinute,
  onBook,
}: Props): ReactNode {
  const formats = useFormats();
  // A ref keeps `bookAt` stable, so that the slots do not re-render when `day` changes.
  const dayRef = useRef(day);
  useLayoutEffect(() => {
    dayRef.current = day;
  }, [day]);
  const bookAt = useCallback(
    (minute: number) =>
      onBook(
        set(dayRef.current, {
          hours: Math.floor(minute / 60),
          minutes: minute % 60,
        }),
      ),
    [onBook],
  );

  const getOffset = (minute: number): number =>
    toPixels(minute - hours.first * 60, view);
  const showsNow =
    nowMinute !== null &&
    nowMinute >= hours.first * 60 &&
    nowMinute <= hours.last * 60;

  return (
    <View
      role="group"
      aria-label={formats.formatDate(day)}
      style={[styles.column, view === 'week' && styles.divided]}
    >
      <FreeSlots view={view} {...hours} onPress={bookAt} />
      {/* Index keys reuse the mounted blocks when `day` changes. */}
      {blocks.map((block, index) => (
        <BookingBlock
          key={index}
          view={view}
          block={block}
          top={getOffset(block.from)}
        />
      ))}
      {showsNow && (
        <View
          testID="now-line"
          style={[styles.now, { top: getOffset(nowMinute) }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  divided: { borderLeftWidth: 1, borderColor: colors.inset },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
