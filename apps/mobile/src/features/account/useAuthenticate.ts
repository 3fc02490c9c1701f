import type { AddressRequest, Grant } from '@tsuyanote/shared';

import { useAccount } from '../../providers/AccountProvider';
import { useAction, type Action } from '../../providers/useAction';

/** Runs `call` and starts a session with the token that it returns. */
export function useAuthenticate<Request extends AddressRequest>(
  call: (request: Request) => Promise<Grant>,
): Action<Request> {
  const { manager } = useAccount();
  return useAction(
    async (request: Request) =>
      manager.startSession(await call(request), request.email),
    { once: true },
  );
}
