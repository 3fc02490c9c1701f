import { CALENDAR_VIEWS, LOCALES } from '@tsuyanote/shared';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './instant.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  calendarView: text({ enum: CALENDAR_VIEWS }).notNull().default('day'),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  syncedAt: instant().notNull(),
  /** The newest `syncedAt` of any row of hers. */
  lastSyncedAt: instant().notNull(),
});

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sign_ins_by_user').on(table.userId)],
);

export const pendingSignUps = pgTable('pending_sign_ups', {
  email: text().primaryKey(),
  id: uuid().notNull(),
  passwordHash: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
