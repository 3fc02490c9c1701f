import { randomUUID } from 'expo-crypto';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

import { createHttpBackend } from '../../src/api/createHttpBackend';
import type {
  Connectivity,
  KeyValueStore,
  Services,
  TokenStore,
} from '../../src/services/Services';
import { sendBlob } from '../sendBlob';
import { createBlobFiles } from './createBlobFiles';

const TOKEN_KEY = 'tsuyanote-stand-in-token';

// AsyncStorage uses localStorage in a browser, which is limited to 5 MB.
function createIndexedDbStore(): KeyValueStore {
  const store = createStore('tsuyanote-stand-in-storage', 'values');
  return {
    keys: () => keys<string>(store),
    getMany: async (keyList) =>
      (await getMany<string>([...keyList], store)).map(
        (value) => value ?? null,
      ),
    set: (key, value) => set(key, value, store),
    removeMany: (keyList) => delMany([...keyList], store),
  };
}

const tokens: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

// NetInfo's web build ignores these two events in Chromium.
const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    for (const event of ['online', 'offline'])
      addEventListener(event, notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

/** Browser stand-ins for the native services, with the real HTTP backend. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    backend: createHttpBackend(apiUrl, sendBlob),
    storage: createIndexedDbStore(),
    tokens,
    documentFiles: createBlobFiles('tsuyanote-stand-in-kept'),
    cachedFiles: createBlobFiles('tsuyanote-stand-in-cached'),
    connectivity,
    deleteTempFile: (uri) => URL.revokeObjectURL(uri),
    openSettings: async () =>
      alert('Allow the camera in this site’s settings, by the address bar.'),
    generateId: randomUUID,
    now: () => Date.now(),
  };
}
