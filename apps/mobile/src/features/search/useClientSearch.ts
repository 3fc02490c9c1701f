import type { ClientSearch, Searchable } from '@tsuyanote/shared';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useLocalStore, useStoreQuery } from '../../providers/localStore';
import { getClientSearch } from './getClientSearch';

/** Rebuilds the index only while the screen is focused, so that a save never waits for it. */
export function useClientSearch(): ClientSearch<Searchable> {
  const { view } = useLocalStore();
  const isFocused = useIsFocused();
  const version = useStoreQuery(['directory'], () => view.clientListVersion);
  const [snapshot, setSnapshot] = useState(() => ({
    version,
    clients: view.listClients(),
  }));

  if (isFocused && snapshot.version !== version)
    setSnapshot({ version, clients: view.listClients() });
  return getClientSearch(snapshot.clients);
}
