import { spanOf } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/DetailRow';
import { MemoText } from '../../components/MemoText';
import { useFormats } from '../../i18n/useFormats';
import type { TypedRow } from '../../offline/store/rows';
import { PhotoTile } from '../photos/PhotoTile';

/** Shows every field of a failed change as selectable text. */
export function FailedChangeContent({ type, row }: TypedRow): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();

  switch (type) {
    case 'client':
      return (
        <>
          <DetailRow label={t('client.kana')} value={row.kana} />
          <DetailRow label={t('client.phone')} value={row.phone} />
          <DetailRow
            label={t('birthday.title')}
            value={formats.formatBirthday(row)}
          />
          <MemoText text={row.memo} />
        </>
      );
    case 'booking':
      return (
        <>
          <DetailRow
            label={t('booking.date')}
            value={`${formats.formatDate(spanOf(row).start)}\n${formats.formatTimeSpan(spanOf(row))}`}
          />
          <DetailRow
            label={t('booking.status')}
            value={t(`status.${row.status}`)}
          />
          <DetailRow label={t('booking.menu')} value={row.menu} />
          <DetailRow
            label={t('booking.price')}
            value={formats.formatYen(row.priceYen)}
          />
          <MemoText text={row.note} />
        </>
      );
    case 'photo':
      return <PhotoTile photo={{ ...row, uploadState: 'failed' }} />;
    case 'profile':
      return (
        <DetailRow
          label={t('language.title')}
          value={t(`language.${row.locale}`)}
        />
      );
  }
}
