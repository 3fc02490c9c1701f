import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackendError } from '../api/BackendError';
import { describeFailure } from '../i18n/messages';
import { tones } from '../theme';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

type Props = { error: unknown; onRetry?: () => void };

/** Describes `error`, and offers `onRetry` if the error is transient. */
export function FailureNotice({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isTransient = error instanceof BackendError && error.isTransient;
  return (
    <>
      <Notice tone={tones.red} text={describeFailure(t, error)} />
      {isTransient && onRetry && (
        <PillButton
          variant="link"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </>
  );
}
