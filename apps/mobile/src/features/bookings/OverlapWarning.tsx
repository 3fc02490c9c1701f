import { hasConflict, spanOf } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useFormats } from '../../i18n/useFormats';
import { useStoreQuery } from '../../providers/localStore';
import type { BookingControl } from './bookingForm';

type Props = { control: BookingControl; id: string };

export function OverlapWarning({ control, id }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [startAt, durationMin] = useWatch({
    control,
    name: ['startAt', 'durationMin'],
  });
  const draft = { id, startAt, durationMin };
  const [first, ...more] = useStoreQuery(['overlaps', draft], ({ view }) =>
    view
      .listBookingsInSpan(spanOf(draft))
      .filter(({ booking }) => hasConflict(draft, booking)),
  );
  if (!first) return null;

  const text = t('booking.overlap', {
    time: formats.formatTimeSpan(spanOf(first.booking)),
    name: first.client.name,
  });
  return (
    <Notice
      text={
        more.length > 0
          ? text + t('booking.moreOverlaps', { count: more.length })
          : text
      }
    />
  );
}
