import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, formatPlainAmount, MAX_AMOUNT, parseAmount } from '../src/money.js';

for (const [text, currency, expected] of [
  ['1,024.35', 'INR', 102435],
  ['₹ 1,20,000', 'INR', 12000000],
  ['Rs. 2500/-', 'INR', 250000],
  ['Rs.2500', 'INR', 250000],
  ['500 rupees', 'INR', 50000],
  ['¥3,000', 'JPY', 3000],
  ['1.5', 'KWD', 1500],
  ['1500', 'PKR', 150000],
]) {
  test(`parses "${text}" as ${expected} minor units of ${currency}`, () => {
    assert.equal(parseAmount(text, currency), expected);
  });
}

for (const text of ['', 'free', '-5', '12,50', '1.234', '2k', '1e5', '500-800', '.5', '1.2.3']) {
  test(`refuses "${text}" as an amount of rupees`, () => {
    assert.equal(parseAmount(text, 'INR'), null);
  });
}

test('groups rupees in lakhs and omits a zero fraction', () => {
  assert.equal(formatMoney(12000000, 'INR'), '₹1,20,000');
});

for (const formatAmount of [formatMoney, formatPlainAmount]) {
  test(`parseAmount inverts ${formatAmount.name}`, () => {
    const property = fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT }),
      fc.constantFrom('INR', 'USD', 'JPY', 'KWD', 'IDR', 'CAD'),
      (amount, currency) => parseAmount(formatAmount(amount, currency), currency) === amount,
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
}
