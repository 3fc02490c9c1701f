import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { tones } from '../../theme';
import { UnreadablePhotoError } from './toJpeg';

type Props = { error: unknown };

export function PhotoFailure({ error }: Props): ReactNode {
  const { t } = useTranslation();
  return error instanceof UnreadablePhotoError ? (
    <Notice tone={tones.red} text={t('photo.unreadable')} />
  ) : (
    <FailureNotice error={error} />
  );
}
