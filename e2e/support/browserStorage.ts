/** Lists every key in the page's localStorage and IndexedDB databases. */
export function listStoredKeys(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(
          ...(await waitForResult(
            database.transaction(store).objectStore(store).getAllKeys(),
          )),
        );
    }
    return keys;
  });
}

/** While `isFull` is true, every IndexedDB write throws. */
export function setDiskFull(page, isFull) {
  return page.evaluate((shouldThrow) => {
    globalThis.originalPut ??= IDBObjectStore.prototype.put;
    const throwQuotaError = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = shouldThrow
      ? throwQuotaError
      : globalThis.originalPut;
  }, isFull);
}
