import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '../../components/form/FullScreenModal';
import { PillButton } from '../../components/PillButton';
import { ClientForm } from '../clients/ClientForm';
import { createClientFields, useClientForm } from '../clients/useClientForm';
import { ClientSearchView } from '../search/ClientSearchView';

type Props = { onPick: (clientId: string) => void; onClose: () => void };

/** Selects or creates a client in a modal over the booking form. */
export function ClientPicker({ onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const form = useClientForm(createClientFields());
  const { isDirty } = form.formState;

  const openClientForm = (query?: string): void => {
    form.reset(createClientFields(query));
    setAdding(true);
  };

  return (
    <FullScreenModal
      title={t('booking.chooseClient')}
      hasChanges={isAdding && isDirty}
      onClose={isAdding ? () => setAdding(false) : onClose}
    >
      {(requestClose) =>
        isAdding ? (
          <ClientForm form={form} onSaved={onPick} onBack={requestClose} />
        ) : (
          <ClientSearchView
            title={t('booking.chooseClient')}
            onBack={requestClose}
            onPick={onPick}
            onAdd={openClientForm}
          >
            <PillButton
              variant="link"
              icon="person-add-outline"
              label={t('client.new')}
              onPress={openClientForm}
            />
          </ClientSearchView>
        )
      }
    </FullScreenModal>
  );
}
