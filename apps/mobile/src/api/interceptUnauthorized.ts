import type { SessionCalls } from './Backend';
import { BackendError } from './BackendError';

type Call = (...args: never[]) => Promise<unknown>;

/** Wraps `calls` so that `onUnauthorized` runs whenever one of them gets a 401. */
export function interceptUnauthorized(
  calls: SessionCalls,
  onUnauthorized: (error: BackendError) => void,
): SessionCalls {
  const wrapCall =
    (call: Call): Call =>
    (...args) =>
      call(...args).catch((error: unknown) => {
        if (error instanceof BackendError && error.status === 401)
          onUnauthorized(error);
        throw error;
      });
  return Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, wrapCall(call)]),
  ) as SessionCalls;
}
