import { randomUUID } from 'node:crypto';

import type { INestApplication } from '@nestjs/common';
import { PHOTO_KINDS, toInstant, type Booking } from '@tsuyanote/shared';
import { eq } from 'drizzle-orm';

import { DEMO_LOGIN } from '../../../packages/shared/dev/demoLogin.ts';
import { generateDemoSalon } from '../../../packages/shared/dev/sampleSalon.ts';
import { hashPassword } from '../src/auth/passwords.ts';
import { users } from '../src/database/account.tables.ts';
import { Database } from '../src/database/database.ts';
import { BookingsService } from '../src/bookings/bookings.service.ts';
import { ClientsService } from '../src/clients/clients.service.ts';
import { MediaService } from '../src/media/media.service.ts';
import { PhotosService } from '../src/photos/photos.service.ts';
import { renderNailImage } from './nail-image.ts';

async function seedPhotos(
  app: INestApplication,
  booking: Booking,
  designIndex: number,
): Promise<void> {
  const {
    ownerId,
    id: bookingId,
    startAt: takenAt,
    updatedAt,
    status,
  } = booking;
  for (const kind of status === 'completed'
    ? PHOTO_KINDS
    : PHOTO_KINDS.slice(0, 1)) {
    const { fileId } = await app
      .get(MediaService)
      .addFile(ownerId, () => renderNailImage(designIndex, kind === 'result'));
    await app.get(PhotosService).put({
      ownerId,
      id: randomUUID(),
      bookingId,
      kind,
      fileId,
      takenAt,
      updatedAt,
    });
  }
}

export async function seedDemoSalon(app: INestApplication): Promise<void> {
  if (process.env.NODE_ENV === 'production')
    throw new Error('Cannot seed the sample salon: NODE_ENV is production.');
  const { orm } = app.get(Database);
  if (await orm.$count(users, eq(users.email, DEMO_LOGIN.email))) return;

  // The demo e-mail is set last, so that an interrupted seed runs again.
  const now = toInstant(Date.now());
  const passwordHash = await hashPassword(DEMO_LOGIN.password);
  const [{ id }] = await orm
    .insert(users)
    .values({
      email: randomUUID(),
      passwordHash,
      locale: 'ja',
      createdAt: now,
      updatedAt: now,
      syncedAt: now,
      lastSyncedAt: now,
    })
    .returning();

  const { clients, bookings } = generateDemoSalon(id);
  for (const client of clients) await app.get(ClientsService).putClient(client);
  for (const booking of bookings)
    await app.get(BookingsService).putBooking(booking);
  await Promise.all(
    bookings
      .slice(36, 130)
      .map((booking, designIndex) => seedPhotos(app, booking, designIndex)),
  );
  await orm
    .update(users)
    .set({ email: DEMO_LOGIN.email })
    .where(eq(users.id, id));
}
