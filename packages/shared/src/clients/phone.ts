import { atMost, storableText } from '../fields.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { DASHES, INVISIBLES } from '../search/characters.ts';

const DASHES_AND_DOTS = new RegExp(`[${DASHES}.・]`, 'g');

function normalizePhone(input: string): string {
  return input
    .normalize('NFKC')
    .replace(INVISIBLES, '')
    .replace(DASHES_AND_DOTS, '-')
    .replace(/[\s()]+/g, ' ')
    .replace(/ ?- ?/g, '-')
    .trim();
}

export const phoneSchema = storableText
  .overwrite(normalizePhone)
  .regex(/^[\d+\- ]*$/, 'bad_phone')
  .check(atMost(TEXT_LIMITS.phone));
