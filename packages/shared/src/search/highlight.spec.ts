import { createHighlighter } from './highlight.ts';

const formatRuns = (runs) =>
  runs.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test.each([
  ['', '後藤 翔子', 'ゴトウ ショウコ'],
  ['ごとう', '後藤 翔子', '[ゴトウ] ショウコ'],
  ['ｼｮｳ', '後藤 翔子', 'ゴトウ [ショウ]コ'],
  ['とうし', '後藤 翔子', 'ゴ[トウ シ]ョウコ'],
  ['ごt', '後藤 翔子', '[ゴト]ウ ショウコ'],
  ['goto', '後藤 翔子', '[ゴトウ] ショウコ'],
  ['翔', '後藤 [翔]子', 'ゴトウ ショウコ'],
  ['後藤様', '[後藤] 翔子', 'ゴトウ ショウコ'],
  ['後藤 しょう', '[後藤] 翔子', 'ゴトウ [ショウ]コ'],
])('%j highlights %s / %s', (query, expectedName, expectedReading) => {
  const { name, reading } = createHighlighter(query)({
    name: '後藤 翔子',
    kana: 'ｺﾞﾄｳ ｼｮｳｺ',
  });
  expect([formatRuns(name), formatRuns(reading)]).toEqual([
    expectedName,
    expectedReading,
  ]);
});

test('keeps a surrogate pair in one run', () => {
  const { name } = createHighlighter('吉')({
    name: '𠮷田 舞',
    kana: 'ヨシダ マイ',
  });
  expect(formatRuns(name)).toBe('[𠮷]田 舞');
});
