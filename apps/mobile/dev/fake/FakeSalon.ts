import {
  BOOKING_GROUPS,
  bookingBodySchema,
  CLIENT_GROUPS,
  clientBodySchema,
  mediaPath,
  mergeNewer,
  photoBodySchema,
  profileBodySchema,
  SYNC_PAGE_SIZE,
  toInstant,
  type Booking,
  type Client,
  type MediaFile,
  type Photo,
  type Profile,
  type RowIdentity,
  type RowOf,
  type RowRef,
  type RowType,
  type SyncPage,
} from '@tsuyanote/shared';
import type { z } from 'zod';

import { BackendError } from '../../src/api/BackendError';
import { parseRequest } from './parseRequest';

export type FakeImage = {
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
};

type ChangeLogEntry = {
  type: RowType | 'profile';
  id: string;
  syncedAt: string;
};

/** One owner's rows and files in memory, following the server's sync rules. */
export class FakeSalon {
  readonly rows: { [Type in RowType]: Map<string, RowOf[Type]> } = {
    client: new Map(),
    booking: new Map(),
    photo: new Map(),
  };
  readonly files = new Map<string, FakeImage>();
  pageSize = SYNC_PAGE_SIZE;

  /** The latest change per row, oldest first. An entry without a row is a tombstone. */
  private readonly log = new Map<string, ChangeLogEntry>();
  private lastSyncedAt = 0;
  private isDeleting = false;

  constructor(
    public profile: Profile,
    private readonly now: () => number,
  ) {
    this.logChange('profile', profile.id);
  }

  pull(since: string | null): SyncPage {
    const newer = [...this.log.values()].filter(
      ({ syncedAt }) => syncedAt > (since ?? ''),
    );
    const changes = newer.slice(0, this.pageSize);
    const listChangedRows = <Type extends RowType>(type: Type): RowOf[Type][] =>
      changes.flatMap(
        (change) =>
          (change.type === type && this.rows[type].get(change.id)) || [],
      );

    return {
      clients: listChangedRows('client'),
      bookings: listChangedRows('booking'),
      photos: listChangedRows('photo'),
      profile: changes.some(({ type }) => type === 'profile')
        ? this.profile
        : null,
      deleted: changes.flatMap(({ type, id }) =>
        type === 'profile' || this.rows[type].has(id) ? [] : { type, id },
      ),
      next: changes.at(-1)?.syncedAt ?? toInstant(this.lastSyncedAt),
      hasMore: newer.length > changes.length,
    };
  }

  putProfile(body: object): Profile {
    const { locale, calendarView, updatedAt } = parseRequest(
      profileBodySchema,
      body,
    );
    this.assertWritable();
    if (updatedAt > this.profile.updatedAt) {
      this.profile = { ...this.profile, locale, calendarView, updatedAt };
      this.logChange('profile', this.profile.id);
    }
    return this.profile;
  }

  putClient(body: { id: string }): Client {
    const incoming = this.parseRow('client', clientBodySchema, body);
    return this.saveRow(
      'client',
      mergeNewer(CLIENT_GROUPS, this.rows.client.get(body.id), incoming),
    );
  }

  putBooking(body: { id: string }): Booking {
    const incoming = this.parseRow('booking', bookingBodySchema, body);
    const merged = mergeNewer(
      BOOKING_GROUPS,
      this.rows.booking.get(body.id),
      incoming,
    );
    if (!this.rows.client.has(merged.clientId))
      throw new BackendError('not_found');
    return this.saveRow('booking', merged);
  }

  putPhoto(body: { id: string }): Photo {
    const incoming = this.parseRow('photo', photoBodySchema, body);
    const { id, bookingId, kind, fileId, updatedAt } = incoming;
    const stored = this.rows.photo.get(id);
    if (stored && stored.updatedAt >= updatedAt) return stored;
    if (!this.rows.booking.has(bookingId)) throw new BackendError('not_found');
    const file = this.describeFile(fileId);
    const existing = this.listPhotos(bookingId).find(
      (photo) => photo.kind === kind && photo.id !== id,
    );
    if (existing && existing.updatedAt >= updatedAt)
      throw new BackendError('superseded');

    if (existing) this.writeTombstone({ type: 'photo', id: existing.id });
    const photo = this.saveRow('photo', { ...incoming, ...file });
    this.deleteUnusedFiles([stored, existing]);
    return photo;
  }

  deleteRow(ref: RowRef, at?: string): void {
    this.assertWritable();
    const refs = this.listSubtree(ref);
    const rows = refs.map(({ type, id }) => this.rows[type].get(id));
    if (at && rows.some((row) => row && row.updatedAt > at))
      throw new BackendError('changed_since');
    for (const row of refs) if (!this.isDeleted(row)) this.writeTombstone(row);
    this.deleteUnusedFiles(rows);
  }

  addFile(fileId: string, image: FakeImage): MediaFile {
    this.assertWritable();
    this.files.set(fileId, image);
    return this.describeFile(fileId);
  }

  deleteFile(fileId: string): void {
    this.assertWritable();
    if (this.isInUse(fileId)) throw new BackendError('file_in_use');
    this.files.delete(fileId);
  }

  deleteAllRows(types: readonly RowType[]): void {
    this.isDeleting = true;
    this.files.clear();
    for (const type of types) this.rows[type].clear();
    for (const [key, { type }] of this.log)
      if (type !== 'profile' && types.includes(type)) this.log.delete(key);
  }

  isDeleted({ type, id }: RowRef): boolean {
    return this.log.has(`${type} ${id}`) && !this.rows[type].has(id);
  }

  private parseRow<Body extends Partial<RowIdentity>>(
    type: RowType,
    schema: z.ZodType<Body>,
    sent: { id: string },
  ): Body & RowIdentity {
    const body = parseRequest(schema, sent);
    const ownerId = this.profile.id;
    if ((body.ownerId ?? ownerId) !== ownerId)
      throw new BackendError('forbidden');
    this.assertWritable();
    if (this.isDeleted({ type, id: sent.id }))
      throw new BackendError('not_found');
    return { ...body, id: sent.id, ownerId };
  }

  private saveRow<Type extends RowType>(
    type: Type,
    row: RowOf[Type],
  ): RowOf[Type] {
    if (this.rows[type].get(row.id) !== row) this.logChange(type, row.id);
    this.rows[type].set(row.id, row);
    return row;
  }

  private writeTombstone({ type, id }: RowRef): void {
    this.rows[type].delete(id);
    this.logChange(type, id);
  }

  private logChange(type: ChangeLogEntry['type'], id: string): void {
    this.lastSyncedAt = Math.max(this.lastSyncedAt + 1, this.now());
    this.log.delete(`${type} ${id}`);
    this.log.set(`${type} ${id}`, {
      type,
      id,
      syncedAt: toInstant(this.lastSyncedAt),
    });
  }

  private listSubtree(ref: RowRef): RowRef[] {
    if (ref.type === 'photo') return [ref];
    if (ref.type === 'booking')
      return [
        ref,
        ...this.listPhotos(ref.id).map(({ id }): RowRef => ({
          type: 'photo',
          id,
        })),
      ];
    const bookings = [...this.rows.booking.values()].filter(
      ({ clientId }) => clientId === ref.id,
    );
    return [
      ref,
      ...bookings.flatMap(({ id }) =>
        this.listSubtree({ type: 'booking', id }),
      ),
    ];
  }

  private listPhotos(bookingId: string): Photo[] {
    return [...this.rows.photo.values()].filter(
      (photo) => photo.bookingId === bookingId,
    );
  }

  private describeFile(fileId: string): MediaFile {
    const image = this.files.get(fileId);
    if (!image) throw new BackendError('file_missing');
    return {
      fileId,
      path: mediaPath(fileId),
      width: image.width,
      height: image.height,
    };
  }

  private isInUse(fileId: string): boolean {
    return [...this.rows.photo.values()].some(
      (photo) => photo.fileId === fileId,
    );
  }

  private deleteUnusedFiles(
    rows: readonly (RowOf[RowType] | undefined)[],
  ): void {
    for (const row of rows)
      if (row && 'fileId' in row && !this.isInUse(row.fileId))
        this.files.delete(row.fileId);
  }

  private assertWritable(): void {
    if (this.isDeleting) throw new BackendError('account_deleting');
  }
}
