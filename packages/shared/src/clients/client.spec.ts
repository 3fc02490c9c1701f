import { toFieldErrors } from '../errors.ts';
import { NO_BIRTHDAY } from './birthday.ts';
import { clientFieldsSchema } from './client.ts';

const parseClient = (fields) =>
  clientFieldsSchema.safeParse({
    name: '佐藤 花',
    kana: 'サトウ ハナ',
    phone: '',
    memo: '',
    ...NO_BIRTHDAY,
    ...fields,
  });

test.each([
  ['０９０－０１２３－５６７８', '090-0123-5678'],
  ['090ー0123ー5678', '090-0123-5678'],
  ['090−0123‐5678', '090-0123-5678'],
  ['(03) 0123-5678', '03 0123-5678'],
  ['\u202a+81 90 0123 5678\u202c', '+81 90 0123 5678'],
])('normalizes the phone number %s', (phone, expected) => {
  expect(parseClient({ phone }).data.phone).toBe(expected);
});

test.each([
  { kana: 'さとう　はな' },
  { kana: 'ｻﾄｳ ﾊﾅ' },
  { kana: 'マリー・スミス' },
  { kana: 'Émilie Martin' },
  { name: '𠮷'.repeat(60) },
  { memo: 'あ'.repeat(2000) },
  { birthYear: null, birthMonth: 2, birthDay: 29 },
  { birthYear: 2000, birthMonth: 2, birthDay: 29 },
])('stores valid input %# as entered', (fields) => {
  expect(parseClient(fields).data).toMatchObject(fields);
});

test.each([
  [{ name: 'required' }, { name: '　' }],
  [{ name: 'too_long' }, { name: '𠮷'.repeat(61) }],
  [{ kana: 'kana_has_kanji' }, { kana: '佐藤 はな' }],
  [{ kana: 'kana_unsearchable' }, { kana: 'ー・' }],
  [{ phone: 'bad_phone' }, { phone: '090-abcd' }],
  [{ memo: 'bad_characters' }, { memo: 'a\0' }],
  [{ birthDay: 'bad_date' }, { birthYear: 2023, birthMonth: 2, birthDay: 29 }],
  [{ birthDay: 'bad_date' }, { birthMonth: 2, birthDay: 30 }],
  [{ birthDay: 'bad_date' }, { birthMonth: 4, birthDay: 31 }],
  [{ birthDay: 'half_date' }, { birthMonth: 4 }],
  [
    { birthDay: 'future_date' },
    { birthYear: 2999, birthMonth: 1, birthDay: 1 },
  ],
])('reports %j for invalid input %#', (expected, fields) => {
  expect(toFieldErrors(parseClient(fields).error.issues)).toEqual(expected);
});
