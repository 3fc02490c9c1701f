import type { BookingStatus } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag';
import { STATUS_STYLES } from './statusStyles';

type Props = { status: BookingStatus };

export function StatusTag({ status }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone={STATUS_STYLES[status].tone} label={t(`status.${status}`)} />
  );
}
