import { toKanaKey } from './kanaKey.ts';

export type Searchable = {
  id: string;
  name: string;
  kana: string;
  phone: string;
};
export type MatchKind = 'exact' | 'typing' | 'similar' | 'phone';
export type ClientMatch<C> = { client: C; kind: MatchKind };
export type ClientSearch<C> = { find(query: string): ClientMatch<C>[] };

export function createClientSearch<C extends Searchable>(
  clients: readonly C[],
): ClientSearch<C> {
  const sorted = clients
    .map((client) => ({ client, key: toKanaKey(client.kana) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  return {
    find(query) {
      const queryKey = toKanaKey(query);
      const lowered = query.toLowerCase();
      return sorted
        .filter(
          ({ client, key }) =>
            key.includes(queryKey) ||
            client.name.toLowerCase().includes(lowered),
        )
        .map(({ client }) => ({ client, kind: 'exact' }));
    },
  };
}
