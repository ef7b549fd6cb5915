import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeFeeStatus, formatCompactAmount } from '../src/fees/format.js';
import { adjustFeeList, sumTotalsByCurrency } from '../src/fees/lists.js';
import { applyFeeChange, buildFee } from '../src/fees/record.js';

const TIME = { now: '2027-01-11T06:00:00.000Z', today: '2027-01-11' };

const buildTestFee = (dueDate = TIME.today) =>
  buildFee(
    { id: dueDate, studentName: 'Diya', amount: 2000, currency: 'INR', dueDate },
    TIME.today,
  );

test('a discount of the whole balance makes a record paid', () => {
  const fee = applyFeeChange(buildTestFee(), { type: 'discount', id: 'a', amount: 2000 }, TIME);
  assert.deepEqual([fee.status, fee.paidAmount], ['paid', 0]);
});

test('raising the amount of a paid record makes the difference due', () => {
  const paidFee = applyFeeChange(buildTestFee(), { type: 'pay', id: 'a', amount: 2000 }, TIME);
  const fee = applyFeeChange(paidFee, { type: 'correct', amount: 2500 }, TIME);
  assert.deepEqual([fee.status, fee.balance], ['due', 500]);
});

test('totals are added within a currency and never across currencies', () => {
  const sums = sumTotalsByCurrency([
    { currency: 'INR', collected: 100 },
    { currency: 'USD', collected: 20 },
    { currency: 'INR', collected: 3 },
  ]);
  assert.deepEqual(
    sums.map(({ collected, currency }) => `${collected} ${currency}`),
    ['103 INR', '20 USD'],
  );
});

test('a new record that sorts after the loaded pages is left to a later page', () => {
  const list = { items: [buildTestFee('2027-01-20')], nextCursor: 'more', totals: [] };
  const transitions = ['2027-01-15', '2027-01-25'].map((dueDate) => ({
    before: null,
    after: buildTestFee(dueDate),
  }));
  assert.deepEqual(
    adjustFeeList(list, transitions, { status: 'unpaid' }).items.map(({ dueDate }) => dueDate),
    ['2027-01-15', '2027-01-20'],
  );
});

test('a status is described relative to today', () => {
  assert.deepEqual(
    ['2027-01-10', '2027-01-11', '2027-01-12'].map((dueDate) =>
      describeFeeStatus(buildTestFee(dueDate), TIME.today),
    ),
    ['1 day overdue', 'Due today', 'Due Tue, 12 Jan'],
  );
});

test('a compact amount uses lakh and crore for rupees only', () => {
  assert.deepEqual(
    [0, 85000, 4820000, 9999900, 12000000, 2500000000].map((amount) =>
      formatCompactAmount(amount, 'INR'),
    ),
    ['0', '850', '48K', '1L', '1.2L', '2.5Cr'],
  );
  assert.equal(formatCompactAmount(1200000, 'JPY'), '1.2M');
});
