import {
  createClientSearch,
  type ClientSearch,
  type Searchable,
} from '@tsuyanote/shared';

const searches = new WeakMap<readonly Searchable[], ClientSearch<Searchable>>();

/** Builds the index lazily and caches it per `clients` array. */
export function getClientSearch(
  clients: readonly Searchable[],
): ClientSearch<Searchable> {
  const search = searches.get(clients) ?? createClientSearch(clients);
  searches.set(clients, search);
  return search;
}
