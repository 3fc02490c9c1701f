import { zodResolver } from '@hookform/resolvers/zod';
import { resetSchema } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services';
import { AccountStep } from './AccountStep';
import { CodeField, PasswordField } from './CredentialFields';
import { ResendButton } from './ResendButton';
import { useAuthenticate } from './useAuthenticate';

type Props = { email: string; onBack: () => void };

export function NewPasswordStep({ email, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const reset = useAuthenticate(backend.confirmReset);
  const submitForm = (): void => void handleSubmit(reset.run)();

  return (
    <AccountStep
      title={t('account.codeTitle')}
      message={t('account.codeMessage', { email })}
      submitLabel={t('account.resetAndSignIn')}
      action={reset}
      onSubmit={submitForm}
      onBack={onBack}
      footer={<ResendButton send={() => backend.requestReset({ email })} />}
    >
      <CodeField
        control={control}
        name="code"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
    </AccountStep>
  );
}
