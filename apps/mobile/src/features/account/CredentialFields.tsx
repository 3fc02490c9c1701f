import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type FieldBinding } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../theme';

type Props<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> & { onSubmitEditing?: () => void };

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('account.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { label: string; isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
          color={colors.softInk}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('account.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}
