import type { PhotoSize } from '@tsuyanote/shared';

import type { MediaCalls } from '../../api/Backend';
import type { PhotoFiles, Services } from '../../services/Services';
import type { WriteGuard } from '../support/WriteGuard';
import type { LocalPhoto } from './rows';

type Files = Pick<Services, 'documentFiles' | 'cachedFiles'>;

/** `pending` holds the only copy of an unsent photo. The other directories cache server files. */
export type PhotoDirectory = 'pending' | PhotoSize;

function getFileStore(files: Files, directory: PhotoDirectory): PhotoFiles {
  return directory === 'full' ? files.cachedFiles : files.documentFiles;
}

export function deletePhotoDirectory(
  files: Files,
  userId: string,
  directory: PhotoDirectory,
): Promise<void> {
  return getFileStore(files, directory).removeDirectory(
    `${userId}/${directory}`,
  );
}

/** One user's local photo files, named by photo id. */
export class PhotoStore {
  constructor(
    private readonly files: Files,
    private readonly userId: string,
    private readonly media: MediaCalls,
    private readonly writeGuard: WriteGuard,
  ) {}

  savePending(photoId: string, uri: string): Promise<void> {
    return this.modifyFile('pending', photoId, (files, path) =>
      files.importFile(uri, path),
    );
  }

  /** Moves an uploaded photo to the cache, so that it stays viewable offline. */
  async movePendingToCache(photoId: string): Promise<void> {
    const uri = await this.findUri('pending', photoId);
    if (uri)
      await this.modifyFile('full', photoId, (files, path) =>
        files.importFile(uri, path),
      );
    await this.deletePending(photoId);
  }

  deletePending(photoId: string): Promise<void> {
    return this.modifyFile('pending', photoId, (files, path) =>
      files.remove(path),
    );
  }

  async deleteCached(photoId: string): Promise<void> {
    await this.modifyFile('thumb', photoId, (files, path) =>
      files.remove(path),
    );
    await this.modifyFile('full', photoId, (files, path) => files.remove(path));
  }

  findUri(directory: PhotoDirectory, photoId: string): Promise<string | null> {
    return getFileStore(this.files, directory).getUri(
      this.getPath(directory, photoId),
    );
  }

  /** Downloads the photo on a cache miss. Falls back to the other size when offline. */
  async resolveUri(
    { id, fileId }: LocalPhoto,
    size: PhotoSize,
  ): Promise<string> {
    const uri =
      (await this.findUri(size, id)) ??
      (await this.findUri('pending', id)) ??
      (fileId &&
        (await this.downloadPhoto(id, fileId, size).catch(() => null))) ??
      (await this.findUri(size === 'full' ? 'thumb' : 'full', id));
    if (!uri)
      throw new Error(
        `Photo ${id} is not cached, and file ${fileId} could not be downloaded.`,
      );
    return uri;
  }

  private async downloadPhoto(
    photoId: string,
    fileId: string,
    size: PhotoSize,
  ): Promise<string | null> {
    const bytes = await this.media.downloadMedia(fileId, size);
    await this.modifyFile(size, photoId, (files, path) =>
      files.write(path, bytes),
    );
    return this.findUri(size, photoId);
  }

  private modifyFile(
    directory: PhotoDirectory,
    photoId: string,
    task: (files: PhotoFiles, path: string) => Promise<void>,
  ): Promise<void> {
    return this.writeGuard.runWrite(() =>
      task(
        getFileStore(this.files, directory),
        this.getPath(directory, photoId),
      ),
    );
  }

  private getPath(directory: PhotoDirectory, photoId: string): string {
    return `${this.userId}/${directory}/${photoId}.jpg`;
  }
}
