import { z } from 'zod';

// A schema's messages are codes such as `too_long`, which the app translates.

// Under the `u` flag the range matches only surrogates that lack their pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export const storableText = z
  .string('required')
  .refine((text) => !UNSTORABLE.test(text), 'bad_characters');

export function atMost(codePoints: number): z.core.$ZodCheck<string> {
  return z.refine<string>(
    (text) => countCodePoints(text) <= codePoints,
    'too_long',
  );
}

export const idSchema = z.guid('bad_id').toLowerCase();

const END_OF_TIME = Date.UTC(9999, 0, 1);

/** Comes out as UTC to the millisecond, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'bad_time' })
  .transform((text) => Date.parse(text))
  .refine((ms) => ms >= 0 && ms < END_OF_TIME, 'bad_time')
  .transform((ms) => toInstant(ms));

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}

export function latestOf(instants: readonly string[]): string {
  return instants.reduce((a, b) => (b > a ? b : a), toInstant(0));
}

/** The address and the token say whose row it is; a body may only agree. */
export const rowIdentityShape = {
  id: idSchema.optional(),
  ownerId: z.string('bad_id').optional(),
};

export type RowIdentity = { id: string; ownerId: string };
