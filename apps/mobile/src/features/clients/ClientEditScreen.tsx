import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { goBack } from '../../components/goBack';
import { useLocalStore } from '../../providers/localStore';
import { DeletedRowScreen } from '../sync/DeletedRowScreen';
import { ClientForm } from './ClientForm';
import { createClientFields, useClientForm } from './useClientForm';

type Props = { id?: string; query?: string };

export function ClientEditScreen({ id, query }: Props): ReactNode {
  const { view } = useLocalStore();
  // Read once, so that a pull never overwrites the form's values.
  const [original] = useState(() => (id ? view.getClient(id) : undefined));
  const form = useClientForm(original ?? createClientFields(query));
  const disableGuard = useLeaveGuard(form.formState.isDirty);

  const showDetail = (clientId: string): void => {
    disableGuard();
    if (original) goBack();
    else router.replace(`/client/${clientId}`);
  };

  if (id && !original) return <DeletedRowScreen row="client" />;
  return <ClientForm form={form} original={original} onSaved={showDetail} />;
}
