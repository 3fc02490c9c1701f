import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema, type AddressRequest } from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';
import { AccountStep } from './AccountStep';
import { EmailField } from './CredentialFields';
import { NewPasswordStep } from './NewPasswordStep';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: { email: '' },
  });

  const request = useAction(async ({ email }: AddressRequest) => {
    await backend.requestReset({ email });
    setSentTo(email);
  });
  const submitForm = (): void => void handleSubmit(request.run)();

  if (sentTo)
    return (
      <NewPasswordStep email={sentTo} onBack={() => setSentTo(undefined)} />
    );
  return (
    <AccountStep
      title={t('account.reset')}
      message={t('account.resetMessage')}
      submitLabel={t('account.sendCode')}
      action={request}
      onSubmit={submitForm}
    >
      <EmailField control={control} name="email" onSubmitEditing={submitForm} />
    </AccountStep>
  );
}
