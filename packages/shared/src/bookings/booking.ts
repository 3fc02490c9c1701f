import { z } from 'zod';

import {
  atMost,
  idSchema,
  instantSchema,
  storableText,
  type RowIdentity,
} from '../fields.ts';
import { DURATION_MIN, TEXT_LIMITS } from '../limits.ts';
import { fillChangedAt, versionShape } from '../sync/versions.ts';
import { priceSchema } from './price.ts';

export const BOOKING_STATUSES = [
  'booked',
  'completed',
  'cancelled',
  'no_show',
] as const;

export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** Fields that change together, under the key that dates them. */
export const BOOKING_GROUPS = {
  client: ['clientId'],
  time: ['startAt', 'durationMin'],
  menu: ['menu'],
  price: ['priceYen'],
  note: ['note'],
  status: ['status', 'statusChangedAt'],
} as const;

export const bookingFieldsSchema = z.object({
  clientId: idSchema,
  startAt: instantSchema,
  durationMin: z
    .int('bad_duration')
    .min(DURATION_MIN.least, 'bad_duration')
    .max(DURATION_MIN.most, 'bad_duration')
    .multipleOf(DURATION_MIN.step, 'bad_duration'),
  menu: storableText.trim().check(atMost(TEXT_LIMITS.menu)),
  priceYen: priceSchema,
  note: storableText.check(atMost(TEXT_LIMITS.note)),
  status: z.enum(BOOKING_STATUSES, 'bad_choice'),
});

export const bookingBodySchema = bookingFieldsSchema
  .extend({ statusChangedAt: instantSchema, ...versionShape(BOOKING_GROUPS) })
  .transform((body) => ({ ...body, ...fillChangedAt(BOOKING_GROUPS, body) }));

export type BookingFields = z.output<typeof bookingFieldsSchema>;
export type BookingBody = z.output<typeof bookingBodySchema>;
export type Booking = BookingBody & RowIdentity;
