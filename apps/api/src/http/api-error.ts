import { API_ERRORS, type ApiErrorCode } from '@tsuyanote/shared';

/** Responds with the status and message of `code` in `API_ERRORS`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields?: Record<string, string>,
    options?: ErrorOptions,
  ) {
    super(API_ERRORS[code].message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('too_many_tries');
  }
}
