import { getSyllables } from './romajiTable.ts';

const MAX_CLUSTER_LENGTH = 6;

/**
 * Returns every kana parse of `cluster`, a run of consonants and its vowel: `nya` is ニャ or ンヤ.
 * With `allowIncomplete`, a cluster without a vowel yields every syllable it could become.
 */
export function parseRomaji(
  cluster: string,
  allowIncomplete: boolean,
): string[] {
  if (cluster === '') return [''];
  if (cluster.length > MAX_CLUSTER_LENGTH) return [];

  const hasVowel = /[aiueo]$/.test(cluster);
  const syllables = hasVowel || allowIncomplete ? getSyllables(cluster) : [];
  const parses = [...syllables];
  const addParses = (firstKana: string, letterCount: number): void => {
    for (const rest of parseRomaji(cluster.slice(letterCount), allowIncomplete))
      parses.push(firstKana + rest);
  };

  if (/^(n|m([bmp]|$))/.test(cluster)) addParses('ン', 1);
  if (cluster.startsWith('nn')) addParses('ン', 2);
  if (/^(tc|([^n])\2)/.test(cluster)) addParses('ッ', 1);
  // A single consonant may be the first of a geminate pair.
  if (/^[^aiueon]$/.test(cluster))
    parses.push(...syllables.map((kana) => `ッ${kana}`));
  // Passport spelling marks a long vowel with `h`: Ohno.
  if (cluster.startsWith('h')) addParses('ー', 1);

  return parses;
}

/** Removes each parse that starts with another parse, which is redundant in a prefix match. */
export function keepShortestPrefixes(parses: string[]): string[] {
  const prefixes: string[] = [];
  for (const parse of parses.sort()) {
    if (
      prefixes.length === 0 ||
      !parse.startsWith(prefixes[prefixes.length - 1])
    )
      prefixes.push(parse);
  }
  return prefixes;
}
