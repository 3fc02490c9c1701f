import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { LocalStore } from '../offline/openLocalStore';
import { useSession } from './AccountProvider';

export const STORE_QUERY_KEY = 'store';

export function useLocalStore(): LocalStore {
  return useSession().store;
}

/** Runs `select` synchronously, and again after each store change. `key` must list its dependencies. */
export function useStoreQuery<Data>(
  key: readonly unknown[],
  select: (store: LocalStore) => Data,
): Data {
  const store = useLocalStore();
  // Wrapped in a tuple, because a query function must not return undefined.
  const selectTuple = (): [Data] => [select(store)];
  const { data } = useQuery({
    queryKey: [STORE_QUERY_KEY, store.userId, ...key],
    queryFn: selectTuple,
    initialData: selectTuple,
    staleTime: Infinity,
  });
  return data[0];
}

/** Like `useStoreQuery` for a primitive, without creating a query each time a list row is recycled. */
export function useStoreValue<Value extends number | boolean | null>(
  select: (store: LocalStore) => Value,
): Value {
  const store = useLocalStore();
  return useSyncExternalStore(store.changed.subscribe, () => select(store));
}
