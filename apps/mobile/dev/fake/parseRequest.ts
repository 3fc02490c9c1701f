import { toFieldErrors } from '@tsuyanote/shared';
import type { z } from 'zod';

import { BackendError } from '../../src/api/BackendError';

export function parseRequest<Output>(
  schema: z.ZodType<Output>,
  body: unknown,
): Output {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new BackendError('invalid_input', {
    fields: toFieldErrors(result.error.issues),
  });
}
