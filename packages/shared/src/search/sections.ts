import { toPrimarySortKey } from './gojuon.ts';

export const SECTIONS = [
  'あ',
  'か',
  'さ',
  'た',
  'な',
  'は',
  'ま',
  'や',
  'ら',
  'わ',
  'A',
  '#',
] as const;

export type Section = (typeof SECTIONS)[number];
export type SectionStart = { section: Section; start: number };

const LAST_KANA_BY_ROW = [...'オコソトノホモヨロン'];

function getSection(kanaKey: string): Section {
  const initial = toPrimarySortKey(kanaKey.slice(0, 1));
  if (/^[a-z]/.test(initial)) return 'A';
  if (!/^[ア-ン]/.test(initial)) return '#';
  return SECTIONS[
    LAST_KANA_BY_ROW.findIndex((lastKana) => initial <= lastKana)
  ];
}

/** Binary search for the first key in `sectionIndex` or a later section. */
function findLowerBound(
  sortedKeys: readonly string[],
  sectionIndex: number,
): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (SECTIONS.indexOf(getSection(sortedKeys[middle])) < sectionIndex)
      low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findSectionStarts(
  sortedKeys: readonly string[],
): SectionStart[] {
  return SECTIONS.map((section, index) => ({
    section,
    start: findLowerBound(sortedKeys, index),
  })).filter(
    ({ start }, index) => start < findLowerBound(sortedKeys, index + 1),
  );
}
