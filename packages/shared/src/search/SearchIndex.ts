import { convertBatch } from './convertBatch.ts';
import { sortIndexesByGojuon } from './gojuon.ts';
import { JoinedText } from './JoinedText.ts';
import { removeSpaces, toSpacedKey } from './kanaKey.ts';
import { foldVariants, NEEDS_FOLDING, toLooseKey } from './looseKey.ts';
import { toNationalDigits } from './phoneDigits.ts';
import { WordPrefixIndex } from './WordPrefixIndex.ts';

export type Searchable = {
  id: string;
  name: string;
  kana: string;
  phone: string;
};

/** Every field is in gojūon order, so one client index addresses them all. */
export type SearchIndex<Client = Searchable> = {
  clients: Client[];
  keys: JoinedText;
  keyWords: WordPrefixIndex;
  /** The folded form of each reading that has variants. `keyWords` covers the others. */
  foldedWords: WordPrefixIndex;
  /** The loose key of each single-word reading; empty for the other readings. */
  singleWordKeys: JoinedText;
  lowerCaseNames: JoinedText;
  looseNames: JoinedText;
  /** Built on first use, because most searches contain no digits. */
  getPhones: () => JoinedText;
};

export function buildIndex<Client extends Searchable>(
  unsorted: readonly Client[],
): SearchIndex<Client> {
  const unsortedSpacedKeys = convertBatch(
    unsorted.map(({ kana }) => kana),
    toSpacedKey,
  );
  const unsortedKeys = convertBatch(unsortedSpacedKeys, removeSpaces);
  const order = sortIndexesByGojuon(
    unsortedKeys,
    unsorted.map(({ id }) => id),
  );

  const clients = order.map((index) => unsorted[index]);
  const spacedKeys = order.map((index) => unsortedSpacedKeys[index]);
  const foldedKeys = convertBatch(
    spacedKeys.map((key) => (NEEDS_FOLDING.test(key) ? key : '')),
    foldVariants,
  );
  const toSingleWordKey = (key: string, index: number): string =>
    key.includes(' ') ? '' : foldedKeys[index] || key;
  const names = clients.map(({ name }) => name);
  let phones: JoinedText | undefined;

  return {
    clients,
    keys: new JoinedText(order.map((index) => unsortedKeys[index])),
    keyWords: new WordPrefixIndex(spacedKeys),
    foldedWords: new WordPrefixIndex(foldedKeys),
    singleWordKeys: new JoinedText(spacedKeys.map(toSingleWordKey)),
    lowerCaseNames: new JoinedText(
      convertBatch(names, (name) => name.toLowerCase()),
    ),
    looseNames: new JoinedText(convertBatch(names, toLooseKey)),
    getPhones: () =>
      (phones ??= new JoinedText(
        convertBatch(
          clients.map(({ phone }) => phone),
          toNationalDigits,
        ),
      )),
  };
}
