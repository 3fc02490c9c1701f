import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

/** Returns the ISO timestamp `seconds` after 2025-01-01T00:00Z. */
export const toTimestamp = (seconds) =>
  new Date(Date.UTC(2025, 0, 1, 0, 0, seconds)).toISOString();

const INITIAL_TIME = toTimestamp(0);

export const buildClient = (fields = {}) => ({
  id: randomUUID(),
  name: '佐藤 花',
  kana: 'サトウ ハナ',
  phone: '',
  memo: '',
  birthYear: null,
  birthMonth: null,
  birthDay: null,
  createdAt: INITIAL_TIME,
  updatedAt: INITIAL_TIME,
  ...fields,
});

export const buildBooking = (client, fields = {}) => ({
  id: randomUUID(),
  clientId: client.id,
  startAt: '2025-05-03T05:00:00.000Z',
  durationMin: 90,
  menu: 'ワンカラー',
  priceYen: null,
  note: '',
  status: 'booked',
  statusChangedAt: INITIAL_TIME,
  createdAt: INITIAL_TIME,
  updatedAt: INITIAL_TIME,
  ...fields,
});

export const buildPhoto = (booking, fileId, fields = {}) => ({
  id: randomUUID(),
  bookingId: booking.id,
  kind: 'result',
  fileId,
  takenAt: INITIAL_TIME,
  updatedAt: INITIAL_TIME,
  ...fields,
});

export const createImage = (width = 64, height = 48, background = '#9C5C74') =>
  sharp({ create: { width, height, channels: 3, background } });

export const createJpeg = (...args) =>
  createImage(...args)
    .jpeg()
    .toBuffer();
