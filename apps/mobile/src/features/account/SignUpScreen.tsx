import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema, type SignUpRequest } from '@tsuyanote/shared';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../providers/LanguageProvider';
import { useServices } from '../../providers/services';
import { useAction } from '../../providers/useAction';
import { AccountStep } from './AccountStep';
import { EmailField, PasswordField } from './CredentialFields';
import { VerifyStep } from './VerifyStep';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { locale } = useLanguage();
  const [pending, setPending] = useState<{ email: string; signupId: string }>();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });

  const signUp = useAction(async (request: SignUpRequest) => {
    const { signupId } = await backend.signUp({ ...request, locale });
    setPending({ email: request.email, signupId });
  });
  const submitForm = (): void => void handleSubmit(signUp.run)();

  if (pending)
    return <VerifyStep {...pending} onBack={() => setPending(undefined)} />;
  return (
    <AccountStep
      title={t('account.signUp')}
      message={t('account.signUpMessage')}
      submitLabel={t('account.sendCode')}
      action={signUp}
      onSubmit={submitForm}
    >
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        isNew
        onSubmitEditing={submitForm}
      />
    </AccountStep>
  );
}
