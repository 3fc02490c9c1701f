import type { CalendarView } from '@tsuyanote/shared';
import { isSameDay } from 'date-fns';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '../../components/AddButton';
import { spacing } from '../../theme';
import { usePullToSync } from '../sync/usePullToSync';
import { DayColumn } from './DayColumn';
import {
  getVisibleHours,
  layOutDay,
  toWallClockMinute,
  type Appointment,
} from './dayLayout';
import { HourGrid } from './HourGrid';
import { getInitialScrollMinute } from './getInitialScrollMinute';
import { toPixels, HOUR_GUTTER, SCALES } from './scales';

type Props = {
  view: CalendarView;
  days: readonly Date[];
  appointments: readonly Appointment[];
  now: number;
  onBook: (start: Date) => void;
};

export function Timeline({
  view,
  days,
  appointments,
  now,
  onBook,
}: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const refreshControl = usePullToSync();
  const blocksByDay = useMemo(
    () =>
      days.map((day) => layOutDay(day, appointments, SCALES[view].slotMinutes)),
    [days, appointments, view],
  );
  const blocks = blocksByDay.flat();
  const hours = getVisibleHours(blocks);
  const getNowMinute = (day: Date): number | null =>
    isSameDay(day, now) ? toWallClockMinute(now) : null;

  const scrollToInitialMinute = (): void => {
    const minute = getInitialScrollMinute(
      blocks,
      view === 'day' ? getNowMinute(days[0]) : null,
    );
    scrollView.current?.scrollTo({
      y: Math.max(0, toPixels(minute - hours.first * 60, view)),
      animated: false,
    });
  };
  const onNewDays = useEffectEvent(scrollToInitialMinute);
  useEffect(() => onNewDays(), [days]);

  return (
    <ScrollView
      ref={scrollView}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToInitialMinute}
      contentContainerStyle={styles.content}
    >
      <View style={styles.columns}>
        <HourGrid view={view} {...hours} />
        {days.map((day, index) => (
          <DayColumn
            key={index}
            view={view}
            day={day}
            hours={hours}
            blocks={blocksByDay[index]}
            nowMinute={getNowMinute(day)}
            onBook={onBook}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.gutter, paddingBottom: ADD_BUTTON_CLEARANCE },
  columns: {
    flexDirection: 'row',
    paddingLeft: HOUR_GUTTER,
    paddingRight: spacing.xs,
  },
});
