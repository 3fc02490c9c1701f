import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';

import { createHttpBackend } from '../api/createHttpBackend';
import { createNetInfoConnectivity } from './connectivity';
import { asyncKeyValueStore } from './keyValueStore';
import { createPhotoFiles, deleteTempFile } from './photoFiles';
import { sendFile } from './sendFile';
import type { Services } from './Services';
import { secureTokenStore } from './tokenStore';

export function createPhoneServices(apiUrl: string): Services {
  return {
    backend: createHttpBackend(apiUrl, sendFile),
    storage: asyncKeyValueStore,
    tokens: secureTokenStore,
    documentFiles: createPhotoFiles(Paths.document),
    cachedFiles: createPhotoFiles(Paths.cache),
    connectivity: createNetInfoConnectivity(apiUrl),
    deleteTempFile,
    openSettings,
    generateId: randomUUID,
    now: () => Date.now(),
  };
}
