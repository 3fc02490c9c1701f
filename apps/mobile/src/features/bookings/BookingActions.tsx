import {
  isEarlyCompletion,
  getNextStatuses,
  type Booking,
  type BookingStatus,
} from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../../components/FailureNotice';
import { goBack } from '../../components/goBack';
import { PillButton } from '../../components/PillButton';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirm } from '../../components/ConfirmProvider';
import { useLocalStore } from '../../providers/localStore';
import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';

type Props = { booking: Booking };

export function BookingActions({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { now } = useServices();
  const { rows } = useLocalStore();

  const statusChange = useAction(async (status: BookingStatus) => {
    const prompt = {
      title: t('booking.earlyTitle'),
      message: t('booking.earlyMessage'),
      confirmLabel: t('booking.earlyYes'),
    };
    if (isEarlyCompletion(booking, status, now()) && !(await confirm(prompt)))
      return;
    await rows.changeBooking(booking, { status });
  });

  const deletion = useAction(async () => {
    const prompt = {
      title: t('booking.deleteTitle'),
      message: t('booking.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(prompt))) return;
    await rows.deleteBooking(booking);
    goBack();
  });

  const [primaryButton, ...secondaryButtons] = getNextStatuses(
    booking.status,
  ).map((status) => (
    <PillButton
      key={status}
      variant={status === 'completed' ? 'solid' : 'outline'}
      label={t(`setStatus.${status}`)}
      onPress={() => statusChange.run(status)}
    />
  ));

  return (
    <>
      <FailureNotice error={statusChange.error ?? deletion.error} />
      {primaryButton}
      {secondaryButtons.length > 0 && <ButtonRow>{secondaryButtons}</ButtonRow>}
      <PillButton
        variant="dangerLink"
        label={t('booking.delete')}
        onPress={deletion.run}
      />
    </>
  );
}
