import {
  focusManager,
  onlineManager,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { SyncStatus } from '../offline/sync/SyncLoop';
import { STORE_QUERY_KEY, useLocalStore, useStoreQuery } from './localStore';
import { useServices } from './services';

const WORKER_QUERY_KEY = 'queue';

type Worker = { run(): Promise<void>; getNextRunDelayMs(): number | null };

function useWorker(name: string, worker: Worker): void {
  useQuery({
    queryKey: [WORKER_QUERY_KEY, useLocalStore().userId, name],
    queryFn: () => worker.run().then(() => null),
    // With initial data, an invalidation during the first run starts a new run instead of joining it.
    initialData: null,
    refetchInterval: () => worker.getNextRunDelayMs() ?? false,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  });
}

/** Schedules the sync workers on save, reconnect, foreground and interval, and invalidates store queries. */
export function SyncScheduler(): null {
  const { connectivity } = useServices();
  const store = useLocalStore();
  const queryClient = useQueryClient();

  useEffect(() => {
    const createInvalidator = (key: string) => (): void =>
      void queryClient.invalidateQueries({ queryKey: [key] });
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribers = [
      store.changed.subscribe(createInvalidator(STORE_QUERY_KEY)),
      store.queued.subscribe(createInvalidator(WORKER_QUERY_KEY)),
      connectivity.subscribe((online) => onlineManager.setOnline(online)),
      () => appState.remove(),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [store, connectivity, queryClient]);

  useWorker('rows', store.sync);
  useWorker('uploads', store.uploader);
  return null;
}

export function useSyncStatus(): SyncStatus {
  const status = useStoreQuery(['status'], ({ sync }) => sync.getStatus());
  const online = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  return online ? status : { ...status, errorKind: 'connection' };
}
