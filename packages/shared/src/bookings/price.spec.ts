import { typedPriceSchema } from './price.ts';

test.each([
  ['８，８００', 8800],
  ['¥8,800', 8800],
  ['￥８８００', 8800],
  [' 8800円', 8800],
  ['0', 0],
  ['1000000', 1_000_000],
  ['', null],
  ['　', null],
])('parses %j as %j', (input, expected) => {
  expect(typedPriceSchema.parse(input)).toBe(expected);
});

test.each(['88.5', '-1', '1000001', '1e3', '円'])('rejects %j', (input) => {
  expect(typedPriceSchema.safeParse(input).error.issues[0].message).toBe(
    'bad_price',
  );
});
