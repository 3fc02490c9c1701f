import { zodResolver } from '@hookform/resolvers/zod';
import { shouldOfferRebooking, type BookingFields } from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SaveBar } from '../../components/form/SaveBar';
import { TextField } from '../../components/form/TextField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { goBack } from '../../components/goBack';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useConfirm } from '../../components/ConfirmProvider';
import { useLocalStore } from '../../providers/localStore';
import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';
import { DeletedRowNotice } from '../sync/DeletedRowNotice';
import { DeletedRowScreen } from '../sync/DeletedRowScreen';
import { createDraft, bookingFormSchema, toDraft } from './bookingForm';
import { ClientField } from './ClientField';
import { OverlapWarning } from './OverlapWarning';
import { TimingFields } from './TimingFields';

type Props = { id?: string; clientId?: string; startAt?: string };

export function BookingEditScreen({
  id: existingId,
  ...prefill
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { view, rows } = useLocalStore();
  const { generateId, now } = useServices();
  const [id] = useState(() => existingId ?? generateId());
  // Read once, so that a pull never overwrites the form's values.
  const [original] = useState(() => view.getBooking(id));
  const [defaultValues] = useState(() =>
    original ? toDraft(original) : createDraft(prefill, now()),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues,
  });
  const disableGuard = useLeaveGuard(formState.isDirty);

  const save = useAction(
    async (fields: BookingFields) => {
      await (original
        ? rows.changeBooking(original, fields)
        : rows.addBooking(id, fields));
      disableGuard();
      goBack();
    },
    { once: true },
  );

  const confirmAndSave = async (fields: BookingFields): Promise<void> => {
    if (!original || !shouldOfferRebooking(original, fields))
      return save.run(fields);
    const rebook = await confirm({
      title: t('booking.rebookTitle'),
      message: t('booking.rebookMessage', {
        status: t(`status.${original.status}`),
      }),
      confirmLabel: t('setStatus.booked'),
      denyLabel: t('booking.keepStatus'),
    });
    if (rebook !== null)
      save.run(rebook ? { ...fields, status: 'booked' } : fields);
  };

  if (existingId && !original) return <DeletedRowScreen row="booking" />;
  return (
    <Page
      header={t(original ? 'booking.edit' : 'booking.new')}
      footer={
        <SaveBar
          fieldErrors={formState.errors}
          error={save.error}
          busy={save.busy}
          onSave={handleSubmit(confirmAndSave)}
        />
      }
    >
      {original && <DeletedRowNotice row="booking" id={id} />}
      <Panel>
        <ClientField control={control} />
        <TimingFields control={control} />
        <OverlapWarning control={control} id={id} />
      </Panel>
      <Panel>
        <TextField
          control={control}
          name="menu"
          label={t('booking.menu')}
          autoComplete="off"
        />
        <TextField
          control={control}
          name="priceYen"
          label={t('booking.priceInYen')}
          inputMode="numeric"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="note"
          label={t('booking.note')}
          multiline
        />
      </Panel>
    </Page>
  );
}
