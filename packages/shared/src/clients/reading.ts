import { atMost, storableText } from '../fields.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { hasKanji } from '../search/characters.ts';
import { toLooseKey } from '../search/looseKey.ts';

/** Stored as entered, in any kana script or in Latin letters. */
export const readingSchema = storableText
  .trim()
  .min(1, 'required')
  .check(atMost(TEXT_LIMITS.kana))
  .refine((reading) => !hasKanji(reading), 'kana_has_kanji')
  .refine(
    (reading) => /[a-zァ-ヺ]/.test(toLooseKey(reading)),
    'kana_unsearchable',
  );
