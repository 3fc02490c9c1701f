import { clientBodySchema, CLIENT_GROUPS } from '../clients/client.ts';
import { mergeNewer } from './merge.ts';

const at = (minute) => `2027-01-07T10:0${minute}:00.000Z`;
const client = (fields = {}) =>
  clientBodySchema.parse({
    name: '佐藤 花',
    kana: 'サトウ ハナ',
    phone: '',
    memo: '',
    birthYear: null,
    birthMonth: null,
    birthDay: null,
    createdAt: at(0),
    updatedAt: at(0),
    ...fields,
  });

test('edits to different fields both survive, in either order', () => {
  const memo = client({ memo: 'HEMA', changedAt: { memo: at(1) } });
  const phone = client({ phone: '090', changedAt: { phone: at(2) } });
  const merged = mergeNewer(CLIENT_GROUPS, memo, phone);

  expect(merged).toMatchObject({
    memo: 'HEMA',
    phone: '090',
    updatedAt: at(2),
  });
  expect(mergeNewer(CLIENT_GROUPS, phone, memo)).toEqual(merged);
});

test('a tie keeps what is stored', () => {
  const stored = client({ memo: 'first' });
  expect(mergeNewer(CLIENT_GROUPS, stored, client({ memo: 'second' }))).toBe(
    stored,
  );
});

test('a newer row with no changedAt replaces every field', () => {
  const newer = client({
    name: '鈴木 花',
    kana: 'すずき はな',
    updatedAt: at(1),
  });
  expect(mergeNewer(CLIENT_GROUPS, client({ memo: 'old' }), newer)).toEqual(
    newer,
  );
});
