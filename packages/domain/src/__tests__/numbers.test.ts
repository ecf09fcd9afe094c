import fc from 'fast-check';

import { forAll, inEachTimeZone } from '../../../../test/support/property';
import { formatNumber, readNumber } from '..';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['0,05', 0.05],
  ['0.125', 0.125],
  [',5', 0.5],
  ['2,', 2],
  ["2'5", 2.5],
  [' 12 ', 12],
  ['1,500', 1.5],
  ['1234.567', 1234.567],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234,5', 1234.5],
  ['1\u00a0500', 1500],
  ['1.500.000', 1_500_000],
  ['−3,5', -3.5],
  ['-0', 0],
])('%p reads as %p', (typed, value) => {
  expect(readNumber(typed)).toEqual({ kind: 'number', value });
});

test('1.500 is queried, with both readings', () => {
  expect(readNumber('1.500')).toEqual({ kind: 'ambiguous', asDecimal: 1.5, asThousands: 1500 });
});

test.each([
  '',
  ',',
  '-',
  '2 kg',
  '1,2,3',
  '1.2.3',
  '1 5',
  '12.34,5',
  '1e3',
  '0x10',
  'Infinity',
  '9'.repeat(400),
])('%p is no number', (typed) => {
  expect(readNumber(typed)).toEqual({ kind: 'unreadable' });
});

test('display has a decimal comma, no exponent and no float noise', () => {
  expect([formatNumber(1500), formatNumber(1.5e-7), formatNumber(0.1 + 0.2, 4)]).toEqual([
    '1500',
    '0,00000015',
    '0,3',
  ]);
});

inEachTimeZone(() => {
  test('what the app displays, it reads back', () => {
    forAll(fc.integer(), fc.nat(9), (digits, decimals) => {
      const value = digits / 10 ** decimals;
      expect(readNumber(formatNumber(value))).toEqual({ kind: 'number', value });
    });
  });
});
