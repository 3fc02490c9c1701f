import {
  access,
  constants,
  mkdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { PhotoSize } from '@tsuyanote/shared';

import type { Settings } from '../config/settings.ts';
import type { MediaStore, Renditions } from './media-store.ts';

/** The thumbnail is written last and removed first, so it vouches for both files. */
@Injectable()
export class DiskMediaStore implements MediaStore, OnModuleInit {
  private readonly root: string;

  constructor(config: ConfigService<Settings, true>) {
    this.root = config.get('MEDIA_DIR');
  }

  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.root, { recursive: true, mode: 0o700 });
      await access(this.root, constants.W_OK);
    } catch (cause) {
      throw new Error(`MEDIA_DIR ${this.root} is not writable.`, { cause });
    }
  }

  async save(
    ownerId: string,
    fileId: string,
    { full, thumb }: Renditions,
  ): Promise<void> {
    const options = { flush: true, mode: 0o600 };
    await mkdir(join(this.root, ownerId), { recursive: true, mode: 0o700 });
    await writeFile(this.pathOf(ownerId, fileId, 'full'), full, options);
    await writeFile(this.pathOf(ownerId, fileId, 'thumb'), thumb, options);
  }

  async read(
    ownerId: string,
    fileId: string,
    size: PhotoSize,
  ): Promise<Buffer | null> {
    try {
      return await readFile(this.pathOf(ownerId, fileId, size));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async remove(ownerId: string, fileId: string): Promise<void> {
    await rm(this.pathOf(ownerId, fileId, 'thumb'), { force: true });
    await rm(this.pathOf(ownerId, fileId, 'full'), { force: true });
  }

  async removeOwner(ownerId: string): Promise<void> {
    await rm(join(this.root, ownerId), { recursive: true, force: true });
  }

  private pathOf(ownerId: string, fileId: string, size: PhotoSize): string {
    return join(this.root, ownerId, `${fileId}.${size}.jpg`);
  }
}
