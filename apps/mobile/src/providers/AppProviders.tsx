import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { AccountProvider } from './AccountProvider';
import { LanguageProvider } from './LanguageProvider';

// Queries and mutations use the local store, so they must not pause when offline.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, gcTime: 0 },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

type Props = { children: ReactNode };

export function AppProviders({ children }: Props): ReactNode {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return (
    <QueryClientProvider client={queryClient}>
      <AccountProvider>
        <LanguageProvider>{children}</LanguageProvider>
      </AccountProvider>
    </QueryClientProvider>
  );
}
