import { API_ERRORS, type ApiErrorCode } from '@tsuyanote/shared';

/** Thrown to answer with one of the protocol's errors. */
export class Refusal extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields?: Record<string, string>,
  ) {
    super(API_ERRORS[code].message);
  }
}
