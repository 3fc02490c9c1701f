import { DASHES, INVISIBLES, KANJI } from './characters.ts';
import { expandIterationMark, toLargeKana } from './kanaChart.ts';
import { removeSpaces, toSpacedKey } from './kanaKey.ts';
import { toCanonicalKanji } from './kanjiVariants.ts';
import { toPlainLatin } from './latin.ts';

const LONG_VOWEL_MARKS = new RegExp(`[${DASHES}~〜]`, 'g');
const EMOJI_AND_QUOTES =
  /[©®〰〽、。「」『』【】\u2190-\u2bff\u{1f000}-\u{1faff}]|\u20e3/gu;
const REPEATED_KANJI = new RegExp(`([${KANJI}])々`, 'gu');

// prettier-ignore
const HOMOPHONES: Record<string, string> = {
  ヲ: 'オ', ヰ: 'イ', ヱ: 'エ',
  ヴァ: 'バ', ヴィ: 'ビ', ヴ: 'ブ', ヴェ: 'ベ', ヴォ: 'ボ', ヴュ: 'ビュ',
  ヴア: 'バ', ヴイ: 'ビ', ヴエ: 'ベ', ヴオ: 'ボ',
  ヷ: 'バ', ヸ: 'ビ', ヹ: 'ベ', ヺ: 'ボ',
};

function foldSymbols(text: string): string {
  return text
    .replace(INVISIBLES, '')
    .replace(LONG_VOWEL_MARKS, 'ー')
    .replace(EMOJI_AND_QUOTES, ' ');
}

function foldLatin(text: string): string {
  return toPlainLatin(text)
    .replace(/([a-z])['’ʼ`]/g, '$1')
    .replace(/([a-z])ー/g, '$1 ');
}

function expandMarks(text: string): string {
  // The patterns below are slow, because they are attempted at every kana or kanji.
  if (!/[\u3099-\u309eヽヾ々]/.test(text)) return text;
  return (
    text
      // NFKC turns a standalone ゛ into a space and a combining mark.
      .replace(
        /([ァ-ヺ]) ?(\u3099|\u309a)/g,
        (_, kana: string, mark: string) => (kana + mark).normalize('NFC')[0],
      )
      .replace(
        /([ァ-ヺ])([ゝゞヽヾ])/g,
        (_, kana: string, mark: string) =>
          kana + expandIterationMark(kana, mark === 'ゞ' ? 'ヾ' : mark),
      )
      .replace(REPEATED_KANJI, '$1$1')
  );
}

/** Maps homophones to one spelling, and enlarges small kana. */
export function foldKana(katakana: string): string {
  return toLargeKana(
    katakana.replace(
      /ヴ[ァィェォュアイエオ]?|[ヲヰヱヷ-ヺ]/g,
      (kana) => HOMOPHONES[kana],
    ),
  );
}

/** Matches anything but a space or an ordinary large katakana, which `foldVariants` never changes. */
export const NEEDS_FOLDING = /[^ アイウエオ-ヂツ-モヤユヨ-ロワン]/;

/** Maps every spelling variant of `spacedKey` to one canonical form. */
export function foldVariants(spacedKey: string): string {
  const expanded = expandMarks(foldLatin(foldSymbols(spacedKey)));
  return toCanonicalKanji(foldKana(expanded));
}

export function toLooseKey(text: string): string {
  return removeSpaces(foldVariants(toSpacedKey(text)));
}
