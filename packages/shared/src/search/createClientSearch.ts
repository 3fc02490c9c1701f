import { parseQuery } from './parseQuery.ts';
import { RANK, rankClients } from './rankClients.ts';
import { buildIndex, type Searchable } from './SearchIndex.ts';
import { findSectionStarts, type SectionStart } from './sections.ts';

export type { Searchable };

export type MatchKind = 'exact' | 'typing' | 'similar' | 'phone';
export type ClientMatch<Client> = {
  readonly client: Client;
  readonly kind: MatchKind;
};

export type ClientSearch<Client> = {
  /** Best rank first, in gojūon order within a rank. A blank `query` returns every client. */
  find(query: string): ClientMatch<Client>[];
  /** The non-empty sections of the list that a blank query returns. */
  getSections(): SectionStart[];
};

const INEXACT_KINDS: Record<number, MatchKind | undefined> = {
  [RANK.typing]: 'typing',
  [RANK.similar]: 'similar',
  [RANK.phone]: 'phone',
};

export function createClientSearch<Client extends Searchable>(
  clients: readonly Client[],
): ClientSearch<Client> {
  const index = buildIndex(clients);
  const exactMatches = index.clients.map((client): ClientMatch<Client> => ({
    client,
    kind: 'exact',
  }));

  function collectMatches(ranks: Uint8Array): ClientMatch<Client>[] {
    const matches: ClientMatch<Client>[] = [];
    for (const rank of Object.values(RANK)) {
      const kind = INEXACT_KINDS[rank];
      let clientIndex = ranks.indexOf(rank);
      while (clientIndex !== -1) {
        const exactMatch = exactMatches[clientIndex];
        matches.push(kind ? { client: exactMatch.client, kind } : exactMatch);
        clientIndex = ranks.indexOf(rank, clientIndex + 1);
      }
    }
    return matches;
  }

  return {
    find(text) {
      const query = parseQuery(text);
      return query.key === ''
        ? exactMatches.slice()
        : collectMatches(rankClients(index, query));
    },
    getSections: () => findSectionStarts(index.keys.texts),
  };
}
