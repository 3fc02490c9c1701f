import {
  BOOKING_STATUSES,
  PHOTO_KINDS,
  ROW_TYPES,
  type Booking,
  type Client,
} from '@tsuyanote/shared';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './account.tables.ts';
import { instant } from './instant.ts';

// Every key includes the owner, so no row can point at another owner's.
const identity = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

export const clients = pgTable(
  'clients',
  {
    ...identity,
    name: text().notNull(),
    kana: text().notNull(),
    kanaKey: text().notNull(),
    phone: text().notNull(),
    birthYear: integer(),
    birthMonth: integer(),
    birthDay: integer(),
    memo: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    changedAt: jsonb().$type<Client['changedAt']>().notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('clients_by_sync').on(table.ownerId, table.syncedAt),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    ...identity,
    clientId: uuid().notNull(),
    startAt: instant().notNull(),
    durationMin: integer().notNull(),
    menu: text().notNull(),
    priceYen: integer(),
    note: text().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    statusChangedAt: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    changedAt: jsonb().$type<Booking['changedAt']>().notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    foreignKey({
      columns: [table.ownerId, table.clientId],
      foreignColumns: [clients.ownerId, clients.id],
    }).onDelete('cascade'),
    index('bookings_by_client').on(table.ownerId, table.clientId),
    index('bookings_by_sync').on(table.ownerId, table.syncedAt),
  ],
);

export const mediaFiles = pgTable(
  'media_files',
  {
    ...identity,
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);

export const photos = pgTable(
  'photos',
  {
    ...identity,
    bookingId: uuid().notNull(),
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    fileId: uuid().notNull(),
    path: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: instant().notNull(),
    updatedAt: instant().notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    foreignKey({
      columns: [table.ownerId, table.bookingId],
      foreignColumns: [bookings.ownerId, bookings.id],
    }).onDelete('cascade'),
    foreignKey({
      columns: [table.ownerId, table.fileId],
      foreignColumns: [mediaFiles.ownerId, mediaFiles.id],
    }),
    unique('photos_one_per_slot').on(
      table.ownerId,
      table.bookingId,
      table.kind,
    ),
    index('photos_by_file').on(table.ownerId, table.fileId),
    index('photos_by_sync').on(table.ownerId, table.syncedAt),
  ],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...identity,
    type: text({ enum: ROW_TYPES }).notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.type] }),
    index('tombstones_by_sync').on(table.ownerId, table.syncedAt),
  ],
);
