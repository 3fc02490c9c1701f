import { forEachSimilarClient } from './similarClients.ts';
import { WORD_SEPARATOR } from './kanaKey.ts';
import type { ParsedQuery } from './parseQuery.ts';
import type { SearchIndex } from './SearchIndex.ts';

/** Higher is better; 0 means no match. */
export const RANK = {
  surname: 6,
  givenName: 5,
  anywhere: 4,
  typing: 3,
  similar: 2,
  phone: 1,
} as const;

/** Returns each client's best `RANK`, by client index. */
export function rankClients(
  index: SearchIndex,
  query: ParsedQuery,
): Uint8Array {
  const { surname, givenName, anywhere } = RANK;
  const ranks = new Uint8Array(index.clients.length);
  const assignRank =
    (rank: number) =>
    (clientIndex: number): void => {
      ranks[clientIndex] = rank;
    };

  // The rules run in ascending rank, so a later rule overwrites an earlier one.
  for (const digits of query.phoneDigits)
    index.getPhones().forEachOccurrence(digits, assignRank(RANK.phone));
  for (const terms of query.tokenizations)
    forEachSimilarClient(index, terms, assignRank(RANK.similar));
  index.keyWords.forEachMatch(query.typingPattern, assignRank(RANK.typing));
  index.keyWords.forEachMatch(query.exactPattern, assignRank(givenName));

  index.keys.forEachOccurrence(query.key, (clientIndex, offset) => {
    if (offset === 0) ranks[clientIndex] = surname;
    else if (ranks[clientIndex] < anywhere) ranks[clientIndex] = anywhere;
  });
  index.lowerCaseNames.forEachOccurrence(
    query.lowerCaseText,
    (clientIndex, offset) => {
      const isWordStart = WORD_SEPARATOR.test(
        index.lowerCaseNames.texts[clientIndex].charAt(offset - 1),
      );
      ranks[clientIndex] =
        offset === 0
          ? surname
          : Math.max(ranks[clientIndex], isWordStart ? givenName : anywhere);
    },
  );
  return ranks;
}
