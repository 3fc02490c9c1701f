/** Implements `PhotoFiles` over `contents`. Each file's content doubles as its URI. */
export function createMemoryFiles(
  contents = new Map(),
  beforeWrite = () => undefined,
) {
  const writeFile = async (path, content) => {
    beforeWrite();
    contents.set(path, content);
  };
  const removeByPrefix = async (prefix) => {
    beforeWrite();
    for (const path of contents.keys())
      if (path.startsWith(prefix)) contents.delete(path);
  };

  return {
    importFile: (uri, path) => writeFile(path, uri),
    write: (path, bytes) => writeFile(path, Buffer.from(bytes).toString()),
    getUri: async (path) => contents.get(path) ?? null,
    remove: removeByPrefix,
    removeDirectory: removeByPrefix,
  };
}
