import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useStoreQuery } from '../../providers/localStore';
import { tones } from '../../theme';

type Props = { row: 'client' | 'booking'; id: string };

/** A notice for a form whose row was deleted. The form stays open, so its input is kept. */
export function DeletedRowNotice({ row, id }: Props): ReactNode {
  const { t } = useTranslation();
  const isDeleted = useStoreQuery(
    ['isDeleted', row, id],
    ({ view }) => !view.getRow(row, id),
  );
  return (
    isDeleted && <Notice tone={tones.red} text={t('form.deletedElsewhere')} />
  );
}
