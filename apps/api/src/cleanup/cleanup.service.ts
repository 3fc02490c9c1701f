import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { toInstant } from '@tsuyanote/shared';
import { and, eq, isNull, lt, not } from 'drizzle-orm';

import { IDLE_LIMIT_MS } from '../auth/tokens.service.ts';
import {
  rateLimits,
  signIns,
  users,
  verificationCodes,
} from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import { mediaFiles, photos } from '../database/salon.tables.ts';
import { MediaService } from '../media/media.service.ts';

// Long enough for an upload to get its photo row, or for an expired code to be resent.
const RETENTION_MS = 24 * 3_600_000;

@Injectable()
export class CleanupService {
  constructor(
    private readonly database: Database,
    private readonly media: MediaService,
  ) {}

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredRows(): Promise<void> {
    const { orm } = this.database;
    const now = Date.now();
    await orm
      .delete(verificationCodes)
      .where(lt(verificationCodes.expiresAt, toInstant(now - RETENTION_MS)));
    await orm
      .delete(signIns)
      .where(lt(signIns.lastUsedAt, toInstant(now - IDLE_LIMIT_MS)));
    await orm.delete(rateLimits).where(lt(rateLimits.expire, now));
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteOrphanedFiles(): Promise<void> {
    const orphans = await this.database.orm
      .select({ ownerId: mediaFiles.ownerId, id: mediaFiles.id })
      .from(mediaFiles)
      .innerJoin(
        users,
        and(eq(users.id, mediaFiles.ownerId), not(users.isDeleting)),
      )
      .leftJoin(
        photos,
        and(
          eq(photos.ownerId, mediaFiles.ownerId),
          eq(photos.fileId, mediaFiles.id),
        ),
      )
      .where(
        and(
          isNull(photos.fileId),
          lt(mediaFiles.createdAt, toInstant(Date.now() - RETENTION_MS)),
        ),
      );
    for (const { ownerId, id } of orphans)
      await this.media.discardUnused(ownerId, [id]);
  }
}
