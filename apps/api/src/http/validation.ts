import { Param, Query, StandardSchemaValidationPipe } from '@nestjs/common';
import {
  idSchema,
  instantSchema,
  toFieldErrors,
  type RowIdentity,
} from '@tsuyanote/shared';

import { ApiError } from './api-error.ts';

export const schemaPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) =>
    new ApiError('invalid_input', toFieldErrors(issues)),
});

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}

export function InstantQuery(name: string): ParameterDecorator {
  return Query(name, { schema: instantSchema.optional() });
}

/** Gives a body the identity that the token and the address name. */
export function claimRow<Body extends Partial<RowIdentity>>(
  body: Body,
  ownerId: string,
  id: string,
): Body & RowIdentity {
  if ((body.ownerId ?? ownerId) !== ownerId) throw new ApiError('forbidden');
  if ((body.id ?? id) !== id)
    throw new ApiError('invalid_input', { id: 'bad_id' });
  return { ...body, ownerId, id };
}
