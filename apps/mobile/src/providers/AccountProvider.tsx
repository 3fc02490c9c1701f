import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  use,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import {
  SessionManager,
  type AccountState,
  type Session,
} from '../offline/SessionManager';
import { useServices } from './services';

type Account = AccountState & { manager: SessionManager };

const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account)
    throw new Error('useAccount must be used within <AccountProvider>.');
  return account;
}

export function useSession(): Session {
  const { session } = useAccount();
  if (!session)
    throw new Error('useSession requires a signed-in user; session is null.');
  return session;
}

type Props = { children: ReactNode };

/** Renders nothing until the stored session is restored. */
export function AccountProvider({ children }: Props): ReactNode {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const state = useSyncExternalStore(
    manager.changed.subscribe,
    () => manager.state,
  );
  const account = useMemo(() => ({ ...state, manager }), [state, manager]);

  const { isSuccess } = useQuery({
    queryKey: ['resume'],
    queryFn: () => manager.restoreSession().then(() => null),
    staleTime: 'static',
    throwOnError: true,
  });

  return (
    isSuccess && <AccountContext value={account}>{children}</AccountContext>
  );
}

/** Unmounts `children` in the same render that ends the session. */
export function WhileSignedIn({ children }: Props): ReactNode {
  return useAccount().session && children;
}
