import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, type SignInRequest } from '@tsuyanote/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../../components/FailureNotice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { useServices } from '../../providers/services';
import { EmailField, PasswordField } from './CredentialFields';
import { useAuthenticate } from './useAuthenticate';

export function SignInPanel(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAuthenticate<SignInRequest>(useServices().backend.signIn);
  const submitForm = (): void => void handleSubmit(signIn.run)();

  return (
    <Panel>
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={submitForm}
      />
      <FailureNotice error={signIn.error} onRetry={submitForm} />
      <PillButton
        label={t('account.signIn')}
        busy={signIn.busy}
        onPress={submitForm}
      />
      <PillButton
        variant="link"
        label={t('account.forgot')}
        onPress={() => router.navigate('/reset-password')}
      />
    </Panel>
  );
}
