import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/form/PickerField';
import { describeFieldError } from '../../i18n/messages';
import { useStoreQuery } from '../../providers/localStore';
import type { BookingControl } from './bookingForm';
import { ClientPicker } from './ClientPicker';

type Props = { control: BookingControl };

export function ClientField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'clientId' });
  const name = useStoreQuery(
    ['clientName', field.value],
    ({ view }) => view.getClient(field.value)?.name ?? '',
  );

  return (
    <PickerField
      label={t('booking.client')}
      value={name}
      placeholder={t('booking.chooseClient')}
      errorMessage={describeFieldError(t, field.name, fieldState.error)}
    >
      {(close) => (
        <ClientPicker
          onClose={close}
          onPick={(clientId) => {
            field.onChange(clientId);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
