import { applyNameChange, getComposedReading } from './composedReading.ts';

test.each([
  [
    'two conversions',
    [
      'さ',
      'さと',
      'さとう',
      '佐藤',
      '佐藤 ',
      '佐藤 は',
      '佐藤 はな',
      '佐藤 花',
    ],
    'さとう はな',
  ],
  [
    'cycling through candidates',
    ['さいとう', '斎藤', '斉藤', '齋藤'],
    'さいとう',
  ],
  ['romaji ending in n', ['r', 'り', 'りn', '凛'], 'りん'],
  ['a corrected typo', ['さた', 'さ', 'さとう', '佐藤'], 'さとう'],
  ['a kana given name', ['いとう', '伊藤', '伊藤 さくら'], 'いとう さくら'],
  ['pasted kanji', ['佐藤 花'], null],
  ['a partly deleted word', ['さとう', '佐藤', '佐'], null],
  ['a cleared field', ['さとう', '佐藤', ''], null],
])('the composed reading after %s', (_name, values, expected) => {
  expect(getComposedReading(values.reduce(applyNameChange, []))).toBe(expected);
});
