import { z } from 'zod';

import { countCodePoints, storableText } from '../fields.ts';
import { CODE_LIMITS, PASSWORD_LIMITS } from '../limits.ts';

// Dots may fall anywhere in the local part, as in old carrier addresses.
const EMAIL = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export const emailSchema = z
  .string('required')
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'bad_email')
  .regex(EMAIL, 'bad_email');

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** NFKC makes a password typed in full width equal to its half-width form. */
export const passwordSchema = storableText.normalize('NFKC');

export const newPasswordSchema = passwordSchema
  .refine(
    (text) => countCodePoints(text) >= PASSWORD_LIMITS.leastCharacters,
    'password_short',
  )
  .refine(
    (text) => countUtf8Bytes(text) <= PASSWORD_LIMITS.mostBytes,
    'password_long',
  );

export const codeSchema = z
  .string('required')
  .normalize('NFKC')
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LIMITS.digits}}$`), 'bad_code');
