import { phoneSchema, readingSchema } from '@tsuyanote/shared';

/** Returns the client form field to prefill with `query`. */
export function getFieldForQuery(query: string): 'kana' | 'phone' | 'name' {
  if (readingSchema.safeParse(query).success) return 'kana';
  return phoneSchema.safeParse(query).success ? 'phone' : 'name';
}
