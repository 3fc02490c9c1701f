/** Every error the API answers with. The app translates by code. */
export const API_ERRORS = {
  invalid_input: { status: 400, message: 'The request is not valid.' },
  invalid_image: { status: 400, message: 'The file is not a whole JPEG.' },
  invalid_code: { status: 400, message: 'The code is wrong or has expired.' },
  wrong_password: { status: 401, message: 'Wrong e-mail address or password.' },
  unauthorized: { status: 401, message: 'Sign in first.' },
  account_deleted: { status: 401, message: 'This account was deleted.' },
  forbidden: { status: 403, message: 'The row names another owner.' },
  not_found: { status: 404, message: 'Not found.' },
  changed_since: {
    status: 409,
    message: 'The row changed after this delete was made.',
  },
  superseded: { status: 409, message: 'A newer photo holds this slot.' },
  file_missing: { status: 409, message: 'The file is not on the server.' },
  file_in_use: { status: 409, message: 'A photo still names this file.' },
  account_deleting: { status: 409, message: 'This account is being deleted.' },
  too_large: { status: 413, message: 'The request is too large.' },
  too_many_tries: {
    status: 429,
    message: 'Too many tries. Wait and try again.',
  },
  server_error: { status: 500, message: 'The server failed. Try again.' },
  unavailable: {
    status: 503,
    message: 'The service is unavailable. Try again.',
  },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export type ApiErrorBody = {
  error: {
    code: ApiErrorCode;
    message: string;
    /** For each refused field, the code of its problem. */
    fields?: Record<string, string>;
  };
};

/** Maps each invalid field to the code of its first issue. */
export function toFieldErrors(
  issues: readonly { path?: readonly unknown[]; message: string }[],
): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues)
    fields[String(path?.[0] ?? 'request')] ??= message;
  return fields;
}
