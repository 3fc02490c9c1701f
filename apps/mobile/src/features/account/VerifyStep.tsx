import { zodResolver } from '@hookform/resolvers/zod';
import { verifySchema } from '@tsuyanote/shared';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services';
import { AccountStep } from './AccountStep';
import { CodeField } from './CredentialFields';
import { ResendButton } from './ResendButton';
import { useAuthenticate } from './useAuthenticate';

type Props = { email: string; signupId: string; onBack: () => void };

export function VerifyStep({ email, signupId, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verifySchema),
    defaultValues: { email, signupId, code: '' },
  });
  const verify = useAuthenticate(backend.verify);
  const submitForm = (): void => void handleSubmit(verify.run)();

  return (
    <AccountStep
      title={t('account.codeTitle')}
      message={t('account.codeMessage', { email })}
      submitLabel={t('account.verify')}
      action={verify}
      onSubmit={submitForm}
      onBack={onBack}
      footer={<ResendButton send={() => backend.resendCode({ email })} />}
    >
      <CodeField control={control} name="code" onSubmitEditing={submitForm} />
    </AccountStep>
  );
}
