import { API_ERRORS, type ApiErrorCode } from '@tsuyanote/shared';

/** `unmarked` is a response without `X-Server-Time`, such as a captive portal's. */
export type FailureCode =
  ApiErrorCode | 'no_connection' | 'timeout' | 'unmarked';

type Details = {
  status?: number;
  fields?: Record<string, string>;
  retryAfterMs?: number;
};

export class BackendError extends Error {
  /** 0 if the API did not respond. */
  readonly status: number;
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number;

  constructor(
    readonly code: FailureCode,
    details: Details = {},
  ) {
    super(code);
    this.status =
      details.status ?? API_ERRORS[code as ApiErrorCode]?.status ?? 0;
    this.fields = details.fields ?? {};
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }

  /** Retrying the same request may succeed. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** The API rejected the payload, so retrying the same request cannot succeed. */
  get isPayloadRejected(): boolean {
    return (
      !this.isTransient &&
      this.status !== 401 &&
      this.status !== 429 &&
      this.code !== 'account_deleting'
    );
  }
}
