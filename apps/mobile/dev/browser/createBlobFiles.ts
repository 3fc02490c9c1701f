import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from '../../src/services/Services';

/** Stores photo files as IndexedDB blobs. */
export function createBlobFiles(database: string): PhotoFiles {
  const store = createStore(database, 'files');
  const urls = new Map<string, string>();

  function removeFiles(paths: string[]): Promise<void> {
    // Object URLs are not revoked, because a mounted image may still be loading one.
    for (const path of paths) urls.delete(path);
    return delMany(paths, store);
  }

  return {
    importFile: async (uri, path) =>
      set(path, await (await fetch(uri)).blob(), store),
    write: (path, bytes) =>
      set(path, new Blob([bytes], { type: 'image/jpeg' }), store),
    async getUri(path) {
      const blob = !urls.has(path) && (await get<Blob>(path, store));
      if (blob) urls.set(path, URL.createObjectURL(blob));
      return urls.get(path) ?? null;
    },
    remove: (path) => removeFiles([path]),
    removeDirectory: async (directory) =>
      removeFiles(
        (await keys<string>(store)).filter((path) =>
          path.startsWith(`${directory}/`),
        ),
      ),
  };
}
