import { spanOf, type CalendarView } from '@tsuyanote/shared';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../i18n/useFormats';
import { colors, radius } from '../../theme';
import { STATUS_STYLES } from '../bookings/statusStyles';
import { WeekBlockContent, DayBlockContent } from './BlockContent';
import type { Block } from './dayLayout';
import { toPixels } from './scales';

type Props = { view: CalendarView; block: Block; top: number };

export const BookingBlock = memo(function BookingBlock({
  view,
  block,
  top,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { booking, clientName, pendingSync, from, to, lane, laneCount } = block;
  const { tone } = STATUS_STYLES[booking.status];
  const span = spanOf(booking);
  const time = formats.formatTimeSpan(span);
  const label = [
    time,
    clientName,
    booking.menu,
    t(`status.${booking.status}`),
    pendingSync && t('sync.unsent'),
  ];
  const Content = view === 'day' ? DayBlockContent : WeekBlockContent;

  return (
    <Tappable
      aria-label={label.filter(Boolean).join(' ')}
      onPress={() => router.navigate(`/booking/${booking.id}`)}
      style={[
        styles.position,
        {
          top,
          height: toPixels(to - from, view),
          left: `${(100 * lane) / laneCount}%`,
          width: `${100 / laneCount}%`,
        },
      ]}
    >
      <View
        style={[
          styles.block,
          {
            backgroundColor: tone.fill,
            borderColor:
              booking.status === 'cancelled' ? colors.outline : tone.text,
          },
        ]}
      >
        <Content
          block={block}
          time={laneCount > 1 ? formats.formatTime(span.start) : time}
        />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  position: { position: 'absolute', paddingRight: 2, paddingTop: 1 },
  block: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: 3,
    borderRadius: radius.sm,
  },
});
