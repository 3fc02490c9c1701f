import type { Entry } from '../store/Outbox';

export const UPLOAD_RETRY_DELAYS_MS = [5000, 30_000, 120_000];

export function hasExhaustedRetries({
  uploadFailureCount = 0,
}: Entry): boolean {
  return uploadFailureCount > UPLOAD_RETRY_DELAYS_MS.length;
}
