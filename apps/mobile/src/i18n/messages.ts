import { MINUTE_MS, TEXT_LIMITS } from '@tsuyanote/shared';
import type { TFunction } from 'i18next';

import { BackendError } from '../api/BackendError';
import { ja } from './ja';

function isKeyOf<Table extends object>(
  table: Table,
  key: string,
): key is keyof Table & string {
  return key in table;
}

export function describeFieldError(
  t: TFunction,
  field: string,
  error?: { message?: string },
): string | undefined {
  if (!error) return undefined;
  const { message: code = '' } = error;
  const limit = isKeyOf(TEXT_LIMITS, field) ? TEXT_LIMITS[field] : undefined;
  return isKeyOf(ja.validation, code)
    ? t(`validation.${code}`, { limit })
    : t('failure.invalid_input');
}

/** Any error other than a `BackendError` is a local storage failure. */
export function describeFailure(t: TFunction, error: unknown): string {
  if (!(error instanceof BackendError)) return t('failure.storage');
  const { code, retryAfterMs } = error;
  if (code === 'too_many_tries' && retryAfterMs > 0) {
    return t('failure.wait', {
      wait: describeDuration(t, Math.ceil(retryAfterMs / MINUTE_MS)),
    });
  }
  return isKeyOf(ja.failure, code)
    ? t(`failure.${code}`)
    : t('failure.server_error');
}

export function describeDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('duration.minutes', { minutes });
  return minutes === 0
    ? t('duration.hours', { hours })
    : t('duration.both', { hours, minutes });
}
