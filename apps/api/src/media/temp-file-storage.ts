import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import type { StorageEngine } from 'multer';

/** The route handler must close `handle`. */
export type TempFile = { handle: FileHandle; size: number };

async function writeTempFile(stream: Readable): Promise<TempFile> {
  const path = join(tmpdir(), `tsuyanote-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);
  try {
    // Unlinked while open, so that not even a crash leaves a photo behind.
    await unlink(path);
    await writeFile(handle, stream);
    return { handle, size: (await handle.stat()).size };
  } catch (error) {
    await handle.close();
    throw error;
  }
}

export async function readTempFile({
  handle,
  size,
}: TempFile): Promise<Buffer> {
  const { buffer } = await handle.read(Buffer.alloc(size), 0, size, 0);
  return buffer;
}

/** Keeps uploads out of memory while they wait to be decoded. */
export const tempFileStorage: StorageEngine = {
  _handleFile(_request, { stream }, callback): void {
    writeTempFile(stream).then((file) => callback(null, file), callback);
  },
  _removeFile(
    _request,
    file: Express.Multer.File & Partial<TempFile>,
    callback,
  ): void {
    Promise.resolve(file.handle?.close()).then(() => callback(null), callback);
  },
};
