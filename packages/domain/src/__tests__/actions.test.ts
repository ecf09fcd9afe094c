import { content, treatment } from '../../../../test/support/farm';
import {
  daysLeftToSubmit,
  harvestIntervalOf,
  hasConcern,
  inBatches,
  isDosedBySpray,
  productNeeded,
} from '..';

test.each([
  ['l_ha', 1.5, 3, 'l'],
  ['g_ha', 250, 0.5, 'kg'],
  ['ml_hl', 150, 1.8, 'l'],
  ['g_hl', 400, 4.8, 'kg'],
  ['percent', 0.2, 2.4, 'l · kg'],
])('on 2 ha at 600 l/ha, %s at %d needs %d %s', (doseUnit, dose, amount, unit) => {
  const values = { dose_2: dose, doseUnit_2: doseUnit, treatedAreaHa: 2, sprayVolume: 600 };
  expect(productNeeded(values, 2)).toEqual({
    kind: 'amount',
    amount: expect.closeTo(amount, 9),
    unit,
  });
  expect(productNeeded(values, 1)).toBeNull();
});

test('a concentration gives no total without the spray volume', () => {
  const { values } = treatment({ doseUnit: 'g_hl' });
  expect(productNeeded(values, 1)).toEqual({ kind: 'needs_spray_volume' });
  expect([values, treatment().values].map(isDosedBySpray)).toEqual([true, false]);
});

test("a mix's interval is that of its slowest product", () => {
  const mix = treatment(
    { safetyDays: 3, product_2: 'Xofremil', safetyDays_2: 14 },
    { date: '2026-08-01' }
  );
  expect(harvestIntervalOf(mix)).toEqual({
    treatedOn: '2026-08-01',
    product: 'Xofremil',
    safeFrom: '2026-08-15',
  });
  expect([treatment(), treatment({ safetyDays: 0 }), content()].map(harvestIntervalOf)).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([
  ['a draft', {}, 30, false],
  ['a draft of 23 days', { date: '2026-05-23' }, 7, true],
  ['a draft of 31 days', { date: '2026-05-15' }, -1, true],
  ['a submit still on the phone', { status: 'pending_validation', syncState: 'queued' }, 30, false],
  ['a submit that has arrived', { status: 'pending_validation' }, null, false],
  ['a pruning', { typeCode: 'pruning' }, null, false],
])('the deadline of %s', (_name, overrides, daysLeft, isDue) => {
  const action = {
    typeCode: 'treatment',
    date: '2026-06-15',
    status: 'draft',
    syncState: 'synced',
    conflictOf: null,
    ...overrides,
  };
  expect([daysLeftToSubmit(action, '2026-06-15'), hasConcern(action, 'due', '2026-06-15')]).toEqual(
    [daysLeft, isDue]
  );
});

test('batches are cut by count, and sooner by size', () => {
  const sizesOf = (notes) =>
    inBatches(Array(25).fill({ content: content({ notes }) }), 20).map(({ length }) => length);
  expect(sizesOf('')).toEqual([20, 5]);
  expect(sizesOf('x'.repeat(190_000))).toEqual([10, 10, 5]);
});
