import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './Services';

const PHOTO_DIRECTORY = 'photos';

function deleteIfExists(item: File | Directory): void {
  if (item.exists) item.delete();
}

export function createPhotoFiles(root: Directory): PhotoFiles {
  const getFile = (path: string): File => new File(root, PHOTO_DIRECTORY, path);

  // Writes to a temporary file and renames it, so that a crash leaves no partial photo.
  async function writeAtomically(
    path: string,
    writeContent: (tempFile: File) => Promise<void> | void,
  ): Promise<void> {
    const tempFile = getFile(`${path}.part`);
    tempFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await writeContent(tempFile);
    await tempFile.move(getFile(path), { overwrite: true });
  }

  return {
    importFile: (uri, path) =>
      writeAtomically(path, (tempFile) =>
        new File(uri).copy(tempFile, { overwrite: true }),
      ),
    write: (path, bytes) =>
      writeAtomically(path, (tempFile) => tempFile.write(bytes)),
    async getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    remove: async (path) => deleteIfExists(getFile(path)),
    removeDirectory: async (path) =>
      deleteIfExists(new Directory(root, PHOTO_DIRECTORY, path)),
  };
}

export function deleteTempFile(uri: string): void {
  // A URI outside the cache directory may be the user's original.
  if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
}
