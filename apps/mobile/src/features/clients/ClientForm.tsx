import type { Client, ClientFields } from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SaveBar } from '../../components/form/SaveBar';
import { TextField } from '../../components/form/TextField';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useLocalStore } from '../../providers/localStore';
import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';
import { DeletedRowNotice } from '../sync/DeletedRowNotice';
import { BirthdayField } from './BirthdayField';
import { NameFields } from './NameFields';
import { DuplicateClientNotice } from './DuplicateClientNotice';
import type { ClientFormState } from './useClientForm';

type Props = {
  form: ClientFormState;
  original?: Client;
  onSaved: (clientId: string) => void;
  onBack?: () => void;
};

export function ClientForm({
  form,
  original,
  onSaved,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { rows } = useLocalStore();
  const { generateId } = useServices();
  const [id] = useState(() => original?.id ?? generateId());
  const { control } = form;
  const { errors } = useFormState({ control });

  const save = useAction(
    async (fields: ClientFields) => {
      await (original
        ? rows.changeClient(original, fields)
        : rows.addClient(id, fields));
      onSaved(id);
    },
    { once: true },
  );

  return (
    <Page
      header={t(original ? 'client.edit' : 'client.new')}
      onBack={onBack}
      footer={
        <SaveBar
          fieldErrors={errors}
          error={save.error}
          busy={save.busy}
          onSave={form.handleSubmit(save.run)}
        />
      }
    >
      {original && <DeletedRowNotice row="client" id={id} />}
      <Panel>
        <NameFields form={form} />
        <DuplicateClientNotice control={control} field="kana" exceptId={id} />
        <TextField
          control={control}
          name="phone"
          label={t('client.phone')}
          inputMode="tel"
          autoComplete="off"
        />
        <DuplicateClientNotice control={control} field="phone" exceptId={id} />
        <BirthdayField form={form} />
        <TextField
          control={control}
          name="memo"
          label={t('client.memo')}
          hint={t('client.memoHint')}
          multiline
        />
      </Panel>
    </Page>
  );
}
