import fc from 'fast-check';

import {
  romanizeReading,
  simulateFlickInput,
  simulateRomajiInput,
} from '../dev/keyboards.ts';
import { generatePeople } from '../dev/sampleSalon.ts';
import { SCRIPT_CONVERTERS, toHalfWidth, toHiragana } from '../dev/scripts.ts';
import { SeededRandom } from '../dev/SeededRandom.ts';
import {
  createClientSearch,
  createHighlighter,
  toKanaKey,
} from '../src/index.ts';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const SYLLABLES = [
  ...'アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワヲ',
  ...'ガギグゲゴザジズゼゾダヂヅデドバビブベボパピプペポヴ',
  ...'キョ シュ ショ ジュ チャ ニュ ヒョ ピョ リョ ティ ファ ヴィ'.split(' '),
];
const syllable = fc.constantFrom(...SYLLABLES);
const laterSyllable = fc.oneof(
  syllable,
  fc.constantFrom(
    'ン',
    'リー',
    'コー',
    'ウ',
    'イ',
    'ット',
    'ッシ',
    'ッチ',
    'ッペ',
  ),
);
const word = fc
  .tuple(syllable, fc.string({ unit: laterSyllable, maxLength: 4 }))
  .map((parts) => parts.join(''));
const script = fc.constantFrom(...SCRIPT_CONVERTERS);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(
      ...'さとｳﾞ゛゜ゝヾー・ 　\0\nns\\^$.*+?()[]{}|-佐々𠮷İß09',
      '\ud800',
    ),
  }),
);

const people = generatePeople(300, new SeededRandom(1));
const search = createClientSearch(people);
const storedSubstring = fc
  .tuple(
    fc.constantFrom(...people.flatMap(({ name, kana }) => [name, kana])),
    fc.nat(5),
    fc.nat(5),
  )
  .map(([text, start, length]) => text.slice(start, start + length + 1));

const listIds = (matches) => matches.map(({ client }) => client.id);
const buildClient = (kana, id = '1') => ({ id, name: '名', kana, phone: '' });

function toSpecKey(text) {
  return [...text.normalize('NFKC')]
    .map((character) =>
      character >= 'ぁ' && character <= 'ゖ'
        ? String.fromCodePoint(character.codePointAt(0) + 0x60)
        : character,
    )
    .filter((character) => character.trim() !== '' && character !== '・')
    .join('');
}

test('toKanaKey equals the reference normalization', () => {
  fc.assert(
    fc.property(anyText, (text) =>
      expect(toKanaKey(text)).toBe(toSpecKey(text)),
    ),
  );
});

test('hiragana, katakana and half-width queries find the same clients', () => {
  const katakana = fc.oneof(word, storedSubstring.map(toKanaKey));
  fc.assert(
    fc.property(katakana, (query) => {
      const expected = listIds(search.find(query)).sort();
      expect(listIds(search.find(toHiragana(query))).sort()).toEqual(expected);
      expect(listIds(search.find(toHalfWidth(query))).sort()).toEqual(expected);
    }),
  );
});

test('the exact matches are the substring matches, and come first', () => {
  fc.assert(
    fc.property(fc.oneof(storedSubstring, anyText), (query) => {
      const expected = people.filter(
        ({ kana, name }) =>
          toSpecKey(kana).includes(toSpecKey(query)) ||
          name.toLowerCase().includes(query.toLowerCase()),
      );
      const matches = search.find(query);
      const exactMatches = matches.filter(({ kind }) => kind === 'exact');
      expect(listIds(exactMatches).sort()).toEqual(
        expected.map(({ id }) => id).sort(),
      );
      expect(matches.slice(0, expected.length)).toEqual(exactMatches);
    }),
  );
});

test.each([
  ['flick', simulateFlickInput],
  ['Hepburn', (reading) => simulateRomajiInput(reading, 'hepburn')],
  ['Kunrei', (reading) => simulateRomajiInput(reading, 'kunrei')],
])(
  'a reading matches after every key press of %s input',
  (_name, simulateInput) => {
    fc.assert(
      fc.property(word, word, script, (surname, givenName, convert) => {
        const singleSearch = createClientSearch([
          buildClient(convert(`${surname} ${givenName}`)),
        ]);
        const queries = [surname + givenName, givenName]
          .map(toHiragana)
          .flatMap(simulateInput);
        const missed = queries.filter(
          (query) =>
            !['exact', 'typing'].includes(singleSearch.find(query)[0]?.kind),
        );
        expect(missed).toEqual([]);
      }),
    );
  },
);

test.each(['hepburn', 'kunrei'])(
  'a reading matches every prefix of its %s spelling',
  (system) => {
    fc.assert(
      fc.property(word, (reading) => {
        // ヴア is treated as ヴァ written with a large kana, so it is spelled `va`, not `vua`.
        fc.pre(!/ヴ[アイエオ]/.test(reading));
        const singleSearch = createClientSearch([buildClient(reading)]);
        const romaji = romanizeReading(toHiragana(reading), system);
        const prefixes = [...romaji].map((_, index) =>
          romaji.slice(0, index + 1),
        );
        expect(
          prefixes.filter((prefix) => singleSearch.find(prefix).length === 0),
        ).toEqual([]);
      }),
    );
  },
);

test('kana readings sort like Intl.Collator("ja")', () => {
  const { compare } = new Intl.Collator('ja');
  const nearDuplicate = fc.string({
    unit: fc.constantFrom(
      ...'ハバパツッヅアァヤャウヴ',
      'ハー',
      'パー',
      'ハヽ',
      'ハヾ',
    ),
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(
      fc.array(fc.oneof(word, nearDuplicate), { minLength: 30, maxLength: 60 }),
      (readings) => {
        const sorted = createClientSearch(
          readings.map((kana) => buildClient(kana)),
        )
          .find('')
          .map(({ client }) => client.kana);
        expect(sorted).toEqual([...sorted].sort(compare));
      },
    ),
  );
});

test('any reading finds itself', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (name, kana, phone) => {
      expect(
        createClientSearch([{ id: '1', name, kana, phone }]).find(kana),
      ).toHaveLength(1);
    }),
  );
});

test('highlighting never changes the text', () => {
  const joinRuns = (runs) => runs.map(({ text }) => text).join('');
  fc.assert(
    fc.property(anyText, anyText, anyText, (query, name, kana) => {
      const highlights = createHighlighter(query)({ name, kana });
      expect([joinRuns(highlights.name), joinRuns(highlights.reading)]).toEqual(
        [name, kana.normalize('NFKC')],
      );
    }),
  );
});

test('whole surnames return at most 1.5 times their exact matches', () => {
  const clients = generatePeople(1000, new SeededRandom(2));
  const largeSearch = createClientSearch(clients);
  const surnames = new Set(
    clients.map(({ kana }) => toKanaKey(kana.split(' ')[0])),
  );
  const matches = [...surnames]
    .filter((surname) => surname.length >= 3)
    .flatMap((surname) => largeSearch.find(surname));
  expect(matches.length).toBeLessThanOrEqual(
    1.5 * matches.filter(({ kind }) => kind === 'exact').length,
  );
});
