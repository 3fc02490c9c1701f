import {
  bookingFieldsSchema,
  DURATION_MIN,
  instantSchema,
  toInstant,
  typedPriceSchema,
  type Booking,
  type BookingFields,
} from '@tsuyanote/shared';
import { addHours, startOfHour } from 'date-fns';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const bookingFormSchema = bookingFieldsSchema.extend({
  clientId: z.guid('no_client'),
  priceYen: typedPriceSchema,
});

type BookingDraft = z.input<typeof bookingFormSchema>;

export type BookingControl = Control<BookingDraft, unknown, BookingFields>;

export function toDraft(booking: Booking): BookingDraft {
  return { ...booking, priceYen: String(booking.priceYen ?? '') };
}

export function createDraft(
  prefill: { clientId?: string; startAt?: string },
  now: number,
): BookingDraft {
  const nextHour = toInstant(startOfHour(addHours(now, 1)).getTime());
  return {
    clientId: prefill.clientId ?? '',
    startAt: instantSchema.safeParse(prefill.startAt).data ?? nextHour,
    durationMin: DURATION_MIN.usual,
    menu: '',
    priceYen: '',
    note: '',
    status: 'booked',
  };
}
