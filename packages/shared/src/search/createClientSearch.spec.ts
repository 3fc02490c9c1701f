import { createClientSearch } from './createClientSearch.ts';

const createSearch = (readings) =>
  createClientSearch(
    readings.map((kana, index) => ({
      id: String(index),
      name: '名',
      kana,
      phone: '',
    })),
  );
const listReadings = (matches) => matches.map(({ client }) => client.kana);

test('ranks surname, given name, anywhere, typing, then similar', () => {
  const search = createSearch([
    'ミヅタ アイ',
    'ミズダ アイ',
    'アイ シミズタ',
    'アベ ミズタ',
    'ミズタニ ユイ',
  ]);
  expect(
    search.find('みずた').map(({ client, kind }) => [client.kana, kind]),
  ).toEqual([
    ['ミズタニ ユイ', 'exact'],
    ['アベ ミズタ', 'exact'],
    ['アイ シミズタ', 'exact'],
    ['ミズダ アイ', 'typing'],
    ['ミヅタ アイ', 'similar'],
  ]);
});

test('ranks a phone match after a name match', () => {
  const search = createClientSearch([
    { id: '1', name: '青木', kana: 'アオキ', phone: '090-0123-5678' },
    { id: '2', name: '和田 123', kana: 'ワダ', phone: '' },
  ]);
  expect(search.find('123').map(({ kind }) => kind)).toEqual([
    'exact',
    'phone',
  ]);
});

test.each(['', ' ', '　・ ･'])(
  'the blank query %j returns every client',
  (query) => {
    expect(createSearch(['サトウ', 'アオキ']).find(query)).toHaveLength(2);
  },
);

test('sorts kana, then Latin, then other readings', () => {
  const expected = [
    'ヴィー',
    'ゴトウ',
    'こんどう',
    'ﾜﾀﾞ',
    'ンゴ',
    'Adam',
    'émilie',
    'Zoe',
    '3ちゃん',
  ];
  expect(listReadings(createSearch([...expected].reverse()).find(''))).toEqual(
    expected,
  );
});

test('puts voiced kana in the section of their base kana', () => {
  expect(
    createSearch([
      'ヴィー',
      'ゴトウ',
      'カトウ',
      'ンゴ',
      'Émilie',
      '3ちゃん',
    ]).getSections(),
  ).toEqual([
    { section: 'あ', start: 0 },
    { section: 'か', start: 1 },
    { section: 'わ', start: 3 },
    { section: 'A', start: 4 },
    { section: '#', start: 5 },
  ]);
});

test('an empty index has no matches', () => {
  expect(createSearch([]).find('さ')).toEqual([]);
});

test.each(['a', 'n', 'nna', 'さ ', 'oh'])(
  'a very long query of %j has no matches',
  (unit) => {
    const search = createSearch([
      'ア'.repeat(60),
      'ンナ'.repeat(30),
      'オ'.repeat(60),
    ]);
    expect(
      [70, 100_000].flatMap((count) => search.find(`${unit.repeat(count)}ke`)),
    ).toEqual([]);
  },
);

test.each(['さ さ', 'きょ きょ'])(
  'both terms of %j cannot match the same word',
  (query) => {
    expect(createSearch(['サトウ キョウコ']).find(query)).toEqual([]);
  },
);
