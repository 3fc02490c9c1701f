// Properties of katakana characters.

export const SMALL_KANA = 'ァィゥェォッャュョヮヵヶ';
const LARGE_KANA = 'アイウエオツヤユヨワカケ';
const SMALL_KANA_PATTERN = new RegExp(`[${SMALL_KANA}]`, 'g');

const DAKUTEN = '\u3099';
const HANDAKUTEN = '\u309a';

const VOWEL_COLUMNS = [
  'アァカヵガサザタダナハバパマヤャラワヮヷ',
  'イィキギシジチヂニヒビピミリヰヸ',
  'ウゥヴクグスズツッヅヌフブプムユュル',
  'エェケヶゲセゼテデネヘベペメレヱヹ',
  'オォコゴソゾトドノホボポモヨョロヲヺ',
];

const VOWEL_BY_KANA = new Map(
  VOWEL_COLUMNS.flatMap((column) =>
    [...column].map((kana) => [kana, column[0]]),
  ),
);

export function getVowel(kana: string): string | undefined {
  return VOWEL_BY_KANA.get(kana);
}

export function toLargeKana(text: string): string {
  return text.replace(
    SMALL_KANA_PATTERN,
    (small) => LARGE_KANA[SMALL_KANA.indexOf(small)],
  );
}

export function removeVoicing(text: string): string {
  return text.normalize('NFD').replace(/\u3099|\u309a/g, '');
}

/** Returns '' if `kana` cannot take `mark`. */
function applyVoicingMark(kana: string, mark: string): string {
  const composed = (removeVoicing(kana) + mark).normalize('NFC');
  return composed.length === 1 ? composed : '';
}

/** Returns the kana that `mark` (ヽ or ヾ) represents after `previous`. */
export function expandIterationMark(previous: string, mark: string): string {
  return (
    (mark === 'ヾ' && applyVoicingMark(previous, DAKUTEN)) ||
    removeVoicing(previous)
  );
}

/** Returns the forms of `kana` in the order that a flick keyboard's ゛゜小 key cycles through them. */
export function getKanaForms(kana: string): string {
  if (!VOWEL_BY_KANA.has(kana)) return kana;
  const base = toLargeKana(removeVoicing(kana));
  const small = SMALL_KANA[LARGE_KANA.indexOf(base)] ?? '';
  return (
    base +
    small +
    applyVoicingMark(base, DAKUTEN) +
    applyVoicingMark(base, HANDAKUTEN)
  );
}

/** Returns the forms after `kana` in that cycle: ッヅ for ツ, and パ for バ. */
export function getLaterKanaForms(kana: string): string {
  const forms = getKanaForms(kana);
  return forms.slice(forms.indexOf(kana) + 1);
}
