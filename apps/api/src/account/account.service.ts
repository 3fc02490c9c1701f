import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { RateLimitsService } from '../auth/rate-limits.service.ts';
import {
  deletedUsers,
  users,
  verificationCodes,
} from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import {
  clients,
  mediaFiles,
  photos,
  tombstones,
} from '../database/salon.tables.ts';
import { MediaStore } from '../media/media-store.ts';

/** The three deletion steps. Each is idempotent and repeats the steps before it. */
@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly mediaStore: MediaStore,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async deleteMedia(ownerId: string): Promise<void> {
    const { orm } = this.database;
    // This update waits for the row lock of `OwnerLock`, which then rejects every later write.
    await orm
      .update(users)
      .set({ isDeleting: true })
      .where(eq(users.id, ownerId));
    await orm.delete(photos).where(eq(photos.ownerId, ownerId));
    await this.mediaStore.removeOwner(ownerId);
    await orm.delete(mediaFiles).where(eq(mediaFiles.ownerId, ownerId));
  }

  async deleteData(ownerId: string): Promise<void> {
    await this.deleteMedia(ownerId);
    const { orm } = this.database;
    await orm.delete(clients).where(eq(clients.ownerId, ownerId));
    await orm.delete(tombstones).where(eq(tombstones.ownerId, ownerId));
  }

  async deleteAccount(ownerId: string): Promise<void> {
    await this.deleteData(ownerId);
    await this.database.runTransaction(async (tx) => {
      const [user] = await tx
        .delete(users)
        .where(eq(users.id, ownerId))
        .returning();
      if (!user) return;
      await tx
        .delete(verificationCodes)
        .where(eq(verificationCodes.email, user.email));
      await this.rateLimits.deleteCounters(tx, user.email);
      await tx.insert(deletedUsers).values({ id: ownerId });
    });
  }
}
