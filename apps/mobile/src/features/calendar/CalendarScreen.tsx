import type { CalendarView } from '@tsuyanote/shared';
import { addDays, isSameDay, setHours, startOfDay } from 'date-fns';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { FailureNotice } from '../../components/FailureNotice';
import { getWeekDays } from '../../i18n/week';
import { useLanguage } from '../../providers/LanguageProvider';
import { useLocalStore, useStoreQuery } from '../../providers/localStore';
import { useAction } from '../../providers/useAction';
import { useNow } from '../../providers/useNow';
import { colors } from '../../theme';
import { FirstSyncGate } from '../sync/FirstSyncGate';
import { SyncBanner } from '../sync/SyncBanner';
import { CalendarHeader } from './CalendarHeader';
import { getDaysSpan } from './dayLayout';
import { EmptyDay } from './EmptyDay';
import { SwipeArea } from './SwipeArea';
import { Timeline } from './Timeline';
import { WeekHeader } from './WeekHeader';

const SUGGESTED_HOUR = 10;

function openBookingForm(start?: Date): void {
  router.navigate({
    pathname: '/booking/edit',
    params: start ? { startAt: start.toISOString() } : {},
  });
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLanguage();
  const store = useLocalStore();
  const now = useNow();
  const view = useStoreQuery(
    ['calendarView'],
    () => store.view.getPreferences()?.calendarView ?? 'day',
  );
  const switchView = useAction((calendarView: CalendarView) =>
    store.rows.savePreferences({ locale, calendarView }),
  );

  // Null means today, so that the calendar advances at midnight.
  const [pickedDay, setPickedDay] = useState<Date | null>(null);
  const dayStart = startOfDay(pickedDay ?? now).getTime();
  const days = useMemo(
    () =>
      view === 'week' ? getWeekDays(new Date(dayStart)) : [new Date(dayStart)],
    [view, dayStart],
  );

  const span = getDaysSpan(days);
  const appointments = useStoreQuery(['calendar', span], () =>
    store.view.listBookingsInSpan(span).map(({ booking, client }) => ({
      booking,
      clientName: client.name,
      pendingSync: store.view.isPendingSync(booking.id),
    })),
  );

  const goToDay = (day: Date): void =>
    setPickedDay(isSameDay(day, now) ? null : day);
  const moveByPage = (direction: number): void =>
    goToDay(addDays(dayStart, direction * days.length));
  const addBooking = (): void =>
    openBookingForm(pickedDay ? setHours(dayStart, SUGGESTED_HOUR) : undefined);
  const openDay = (day: Date): void => {
    goToDay(day);
    switchView.run('day');
  };

  return (
    <View style={styles.page}>
      <CalendarHeader
        view={view}
        day={new Date(dayStart)}
        today={new Date(now)}
        onView={switchView.run}
        onStep={moveByPage}
        onGoTo={goToDay}
      />
      <SyncBanner />
      <FailureNotice error={switchView.error} />
      <FirstSyncGate>
        <SwipeArea onSwipe={moveByPage}>
          {view === 'week' && (
            <WeekHeader days={days} now={now} onOpenDay={openDay} />
          )}
          {view === 'day' && appointments.length === 0 && (
            <EmptyDay onAdd={addBooking} />
          )}
          <Timeline
            view={view}
            days={days}
            appointments={appointments}
            now={now}
            onBook={openBookingForm}
          />
        </SwipeArea>
        <AddButton label={t('booking.new')} onPress={addBooking} />
      </FirstSyncGate>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
