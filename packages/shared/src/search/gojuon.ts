import { convertBatch, SEPARATOR } from './convertBatch.ts';
import {
  expandIterationMark,
  getVowel,
  removeVoicing,
  SMALL_KANA,
  toLargeKana,
} from './kanaChart.ts';
import { toPlainLatin } from './latin.ts';

// Control characters, which sort before every letter.
const [WEIGHT_1, WEIGHT_2, WEIGHT_3] = '\x01\x02\x03';

/** Large kana only: ー becomes the preceding vowel, and ヽ the preceding kana. */
function toVoicedSortKey(kanaKey: string): string {
  return toLargeKana(toPlainLatin(kanaKey)).replace(
    /[ーヽヾ]/g,
    (mark, offset: number, text: string) => {
      const previous = text[offset - 1] ?? '';
      if (mark === 'ー') return getVowel(previous) ?? WEIGHT_1;
      return /[ア-ヺ]/.test(previous)
        ? expandIterationMark(previous, mark)
        : WEIGHT_2;
    },
  );
}

const SIZE_MARKS = new RegExp(`[ーヽヾ${SMALL_KANA}]`, 'g');

/** Orders otherwise equal keys: ー, then small kana, then ヽ, then large kana. */
function toSizeSortKey(kanaKey: string): string {
  return kanaKey.replace(SIZE_MARKS, (mark) => {
    if (mark === 'ー') return WEIGHT_1;
    return SMALL_KANA.includes(mark) ? WEIGHT_2 : WEIGHT_3;
  });
}

/** Makes Latin keys sort after kana, and all other keys after Latin. */
function addScriptPrefix(primaryKey: string): string {
  const initial = primaryKey[0];
  if (initial >= 'ア' && initial <= 'ン') return primaryKey;
  return (initial >= 'a' && initial <= 'z' ? '\ufffe' : '\uffff') + primaryKey;
}

export function toPrimarySortKey(kanaKey: string): string {
  return removeVoicing(toVoicedSortKey(kanaKey));
}

/** Groups `indexes` by sort key, in key order. The native string sort needs no comparator calls. */
function groupBySortKey(
  indexes: readonly number[],
  getSortKey: (index: number) => string,
): number[][] {
  const groups = new Map<string, number[]>();
  indexes.forEach((index) => {
    const sortKey = getSortKey(index);
    const group = groups.get(sortKey);
    if (group) group.push(index);
    else groups.set(sortKey, [index]);
  });
  return [...groups.keys()].sort().map((sortKey) => groups.get(sortKey) ?? []);
}

/**
 * Returns the indexes of `kanaKeys` ordered by base kana, voicing, kana size and id.
 * Uses binary sort keys, because `localeCompare` is very slow on Hermes.
 */
export function sortIndexesByGojuon(
  kanaKeys: readonly string[],
  ids: readonly string[],
): number[] {
  const primaryKeys = convertBatch(kanaKeys, toPrimarySortKey);
  const getTieBreakKey = (index: number): string =>
    [
      toVoicedSortKey(kanaKeys[index]),
      toSizeSortKey(kanaKeys[index]),
      ids[index],
    ].join(SEPARATOR);

  return groupBySortKey([...kanaKeys.keys()], (index) =>
    addScriptPrefix(primaryKeys[index]),
  ).flatMap((ties) =>
    ties.length === 1 ? ties[0] : groupBySortKey(ties, getTieBreakKey).flat(),
  );
}
