import { convertBatch } from './convertBatch.ts';
import {
  getKanaForms,
  getLaterKanaForms,
  getVowel,
  SMALL_KANA,
} from './kanaChart.ts';
import { foldKana } from './looseKey.ts';
import { keepShortestPrefixes, parseRomaji } from './romaji.ts';
import {
  buildAlternation,
  buildCharacterClass,
  buildLiteral,
  buildSequence,
  type WordPattern,
} from './WordPattern.ts';

// Ignoring voicing in a shorter term returns too many false positives.
const MIN_LENGTH_TO_IGNORE_VOICING = 3;

/** The characters that lengthen each vowel. */
const VOWEL_EXTENDERS: Record<string, string> = {
  ア: 'アー',
  イ: 'イー',
  ウ: 'ウー',
  エ: 'エイー',
  オ: 'オウー',
};

// Not folded in the loose key, where ツ would then match ズ through ヅ.
const HOMOPHONE_PAIRS: Record<string, string> = {
  ジ: 'ヂ',
  ヂ: 'ジ',
  ズ: 'ヅ',
  ヅ: 'ズ',
};

/** A romaji syllable, a consonant cluster without a vowel, or any other single character. */
const SYLLABLES = /[b-df-hj-np-tv-z]*[aiueo]|[a-z][b-df-hj-np-tv-z]*|[^]/g;

const FOLDED_INITIAL = new RegExp(`^[ヲヰヱ${SMALL_KANA}]`);

type SyllableContext = {
  /** The characters that lengthen the preceding vowel. */
  extenders: string;
  ignoreVoicing: boolean;
  isFirst: boolean;
  isLast: boolean;
};

function buildKanaPattern(
  kana: string,
  { extenders, ignoreVoicing, isLast }: SyllableContext,
): WordPattern {
  if (extenders.includes(kana)) return buildCharacterClass(extenders);
  const forms = ignoreVoicing
    ? getKanaForms(kana)
    : kana + (isLast ? getLaterKanaForms(kana) : '');
  return buildCharacterClass(
    forms.replace(/[ジヂズヅ]/g, (form) => form + HOMOPHONE_PAIRS[form]),
  );
}

function listFoldedParses(
  cluster: string,
  { isFirst, isLast }: SyllableContext,
): string[] {
  const parses = parseRomaji(cluster, isLast);
  const folded = convertBatch(parses, foldKana);
  if (/[aiueo]/.test(cluster)) return folded;
  // Folding must not widen a leading consonant: `w` (ヲ) is not オ, and `k` (ッカ) is not ツカ.
  return keepShortestPrefixes(
    isFirst
      ? folded.filter((_, index) => !FOLDED_INITIAL.test(parses[index]))
      : folded,
  );
}

function buildRomajiPattern(
  cluster: string,
  context: SyllableContext,
): WordPattern {
  const toKanaPattern = (kana: string, index: number): WordPattern =>
    buildKanaPattern(kana, {
      ...context,
      isLast: false,
      extenders: index === 0 ? context.extenders : '',
    });

  return buildAlternation(
    listFoldedParses(cluster, context).map((parse) =>
      buildSequence([...parse].map(toKanaPattern)),
    ),
  );
}

/** Matches the loose readings that are pronounced like `term`, which is kana, romaji or both. */
export function buildPhoneticPattern(term: string): WordPattern {
  const syllables = term.match(SYLLABLES) ?? [];
  const ignoreVoicing = syllables.length >= MIN_LENGTH_TO_IGNORE_VOICING;
  const parts: WordPattern[] = [];
  let extenders = '';

  for (const [index, syllable] of syllables.entries()) {
    const context = {
      extenders,
      ignoreVoicing,
      isFirst: index === 0,
      isLast: index === syllables.length - 1,
    };
    const isRomaji = /[a-z]/.test(syllable);
    parts.push(
      isRomaji
        ? buildRomajiPattern(syllable, context)
        : buildKanaPattern(syllable, context),
    );

    const kana = isRomaji
      ? (parseRomaji(syllable, false)[0] ?? syllable)
      : syllable;
    // A run of one vowel gets a single optional extender; one each would backtrack exponentially.
    if (extenders.includes(kana)) continue;
    extenders = VOWEL_EXTENDERS[getVowel(kana.slice(-1)) ?? ''] ?? '';
    // Romaji usually omits vowel length: Sato is サトウ.
    if (isRomaji && extenders)
      parts.push({ source: `[${extenders}]?`, initials: '' });
  }

  const phonetic = buildSequence(parts);
  // The stored reading may itself be in Latin letters.
  return /[a-z]/.test(term)
    ? buildAlternation([phonetic, buildLiteral(term)])
    : phonetic;
}
