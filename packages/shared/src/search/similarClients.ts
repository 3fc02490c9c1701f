import type { Term } from './parseQuery.ts';
import type { SearchIndex } from './SearchIndex.ts';

/** The word index of a term that matches the name, or more than one word of the reading. */
const ANY_WORD = -1;

type WordIndexByClient = Map<number, number>;

function forEachTermMatch(
  index: SearchIndex,
  term: Term,
  onMatch: (clientIndex: number, wordIndex: number) => void,
): void {
  index.keyWords.forEachMatch(term.phoneticPattern, onMatch);
  index.foldedWords.forEachMatch(term.phoneticPattern, onMatch);
  index.looseNames.forEachOccurrence(term.text, (clientIndex) =>
    onMatch(clientIndex, ANY_WORD),
  );
}

function matchTerm(
  index: SearchIndex,
  term: Term,
  candidates?: WordIndexByClient,
): WordIndexByClient {
  const matches: WordIndexByClient = new Map();
  const addMatch = (clientIndex: number, wordIndex: number): void => {
    if (candidates && !candidates.has(clientIndex)) return;
    const isSameWord = (matches.get(clientIndex) ?? wordIndex) === wordIndex;
    matches.set(clientIndex, isSameWord ? wordIndex : ANY_WORD);
  };
  forEachTermMatch(index, term, addMatch);
  // A reading without spaces has no known word boundary, so the term may match anywhere.
  index.singleWordKeys.forEachOccurrence(term.text, (clientIndex) =>
    addMatch(clientIndex, ANY_WORD),
  );
  return matches;
}

/** Calls `onMatch` for each client that all `terms` match, each on a different word. */
export function forEachSimilarClient(
  index: SearchIndex,
  terms: readonly Term[],
  onMatch: (clientIndex: number) => void,
): void {
  if (terms.length === 1) return forEachTermMatch(index, terms[0], onMatch);

  const termMatches: WordIndexByClient[] = [];
  let candidates: WordIndexByClient | undefined;
  for (const term of terms) {
    candidates = matchTerm(index, term, candidates);
    if (candidates.size === 0) return;
    termMatches.push(candidates);
  }

  for (const clientIndex of candidates?.keys() ?? []) {
    const wordIndexes = termMatches
      .map((matches) => matches.get(clientIndex))
      .filter((wordIndex) => wordIndex !== ANY_WORD);
    if (new Set(wordIndexes).size === wordIndexes.length) onMatch(clientIndex);
  }
}
