import { Injectable } from '@nestjs/common';
import type { Preferences, Profile, RowIdentity } from '@tsuyanote/shared';
import { eq } from 'drizzle-orm';

import { users } from '../database/account.tables.ts';
import { OwnerLock } from '../database/owner-lock.ts';
import { profileColumns } from './profile.columns.ts';

@Injectable()
export class ProfileService {
  constructor(private readonly lock: OwnerLock) {}

  put({
    ownerId,
    locale,
    calendarView,
    updatedAt,
  }: Preferences & RowIdentity): Promise<Profile> {
    return this.lock.write(ownerId, async ({ tx, nextSyncedAt }) => {
      const [stored] = await tx
        .select(profileColumns)
        .from(users)
        .where(eq(users.id, ownerId));
      if (updatedAt <= stored.updatedAt) return stored;

      const chosen = { locale, calendarView, updatedAt };
      await tx
        .update(users)
        .set({ ...chosen, syncedAt: nextSyncedAt() })
        .where(eq(users.id, ownerId));
      return { ...stored, ...chosen };
    });
  }
}
