import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { AppText } from '../AppText';
import { FailureNotice } from '../FailureNotice';
import { PillButton } from '../PillButton';

type Props = {
  fieldErrors: object;
  error: unknown;
  busy: boolean;
  onSave: () => void;
};

export function SaveBar({
  fieldErrors,
  error,
  busy,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {Object.keys(fieldErrors).length > 0 && (
        <AppText variant="small" color={colors.danger} centered>
          {t('form.checkFields')}
        </AppText>
      )}
      <FailureNotice error={error} />
      <PillButton label={t('common.save')} busy={busy} onPress={onSave} />
    </>
  );
}
