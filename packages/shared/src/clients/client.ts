import { z } from 'zod';

import { atMost, storableText, type RowIdentity } from '../fields.ts';
import { EARLIEST_BIRTH_YEAR, TEXT_LIMITS } from '../limits.ts';
import { toKanaKey } from '../search/kanaKey.ts';
import { fillChangedAt, versionShape } from '../sync/versions.ts';
import { validateBirthday } from './birthday.ts';
import { phoneSchema } from './phone.ts';
import { readingSchema } from './reading.ts';

/** Fields that change together, under the key that dates them. */
export const CLIENT_GROUPS = {
  name: ['name', 'kana', 'kanaKey'],
  phone: ['phone'],
  birthday: ['birthYear', 'birthMonth', 'birthDay'],
  memo: ['memo'],
} as const;

function birthPart(least: number, most: number): z.ZodNullable<z.ZodInt> {
  return z
    .int('bad_date')
    .min(least, 'bad_date')
    .max(most, 'bad_date')
    .nullable();
}

export const clientFieldsSchema = z
  .object({
    name: storableText
      .trim()
      .min(1, 'required')
      .check(atMost(TEXT_LIMITS.name)),
    kana: readingSchema,
    phone: phoneSchema,
    birthYear: birthPart(EARLIEST_BIRTH_YEAR, 9999),
    birthMonth: birthPart(1, 12),
    birthDay: birthPart(1, 31),
    memo: storableText.check(atMost(TEXT_LIMITS.memo)),
  })
  .superRefine((birthday, context) => {
    const message = validateBirthday(birthday);
    if (message)
      context.addIssue({ code: 'custom', message, path: ['birthDay'] });
  });

export const clientBodySchema = clientFieldsSchema
  .safeExtend(versionShape(CLIENT_GROUPS))
  .transform((body) => ({
    ...body,
    ...fillChangedAt(CLIENT_GROUPS, body),
    kanaKey: toKanaKey(body.kana),
  }));

export type ClientFields = z.output<typeof clientFieldsSchema>;
export type ClientBody = z.output<typeof clientBodySchema>;
export type Client = ClientBody & RowIdentity;
