import type { PhotoSize } from '@tsuyanote/shared';

export type Renditions = Record<PhotoSize, Buffer>;

/** Where the JPEGs live. Removing what is absent is not an error. */
export abstract class MediaStore {
  /** Resolves once the files would survive a power cut. */
  abstract save(
    ownerId: string,
    fileId: string,
    renditions: Renditions,
  ): Promise<void>;
  abstract read(
    ownerId: string,
    fileId: string,
    size: PhotoSize,
  ): Promise<Buffer | null>;
  abstract remove(ownerId: string, fileId: string): Promise<void>;
  abstract removeOwner(ownerId: string): Promise<void>;
}
