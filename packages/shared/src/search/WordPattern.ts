import { escapeRegExp } from './characters.ts';

/** A pattern anchored at the start of a word of a reading. */
export type WordPattern = {
  /** Regular expression source. */
  source: string;
  /** Every character that a match can start with. */
  initials: string;
};

export function buildLiteral(text: string): WordPattern {
  return { source: escapeRegExp(text), initials: text.slice(0, 1) };
}

export function buildCharacterClass(characters: string): WordPattern {
  return { source: `[${escapeRegExp(characters)}]`, initials: characters };
}

/** Matches nothing when `patterns` is empty. */
export function buildAlternation(
  patterns: readonly WordPattern[],
): WordPattern {
  if (patterns.length === 0) return buildCharacterClass('');
  return {
    source: `(?:${[...new Set(patterns.map(({ source }) => source))].join('|')})`,
    initials: patterns.map(({ initials }) => initials).join(''),
  };
}

export function buildSequence(patterns: readonly WordPattern[]): WordPattern {
  return {
    source: patterns.map(({ source }) => source).join(''),
    initials: patterns.find(({ source }) => source)?.initials ?? '',
  };
}
