import { CALENDAR_VIEWS, LOCALES } from '@tsuyanote/shared';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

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
  isDeleting: boolean().notNull().default(false),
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

/** Lets a deleted account's tokens get `account_deleted` instead of `unauthorized`. */
export const deletedUsers = pgTable('deleted_users', {
  id: uuid().primaryKey(),
});

export type CodePurpose = 'signup' | 'reset';

export const verificationCodes = pgTable(
  'verification_codes',
  {
    email: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    locale: text({ enum: LOCALES }).notNull(),
    /** The pending account of a `signup` code. */
    signUp: jsonb().$type<{ id: string; passwordHash: string }>(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
