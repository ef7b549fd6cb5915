import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFeesOfSharedPeriods, markBestValues, markLowestFees } from '../src/compare.js';

const buildFee = (amount, period = 'month', currency = 'INR') => ({ amount, currency, period });

test('all values that tie for best are marked', () => {
  assert.deepEqual(markBestValues([2, 5, 2], Math.min), [true, false, true]);
});

test('nothing is marked unless two known values differ', () => {
  assert.deepEqual(markBestValues([4, null, 4], Math.max), [false, false, false]);
});

test('the lowest fee of one currency and period is marked', () => {
  assert.deepEqual(markLowestFees([buildFee(3000), buildFee(0)]), [false, true]);
});

test('fees of different periods are not compared', () => {
  assert.deepEqual(markLowestFees([buildFee(400, 'session'), buildFee(2500)]), [false, false]);
});

test('fees of different currencies are not compared', () => {
  assert.deepEqual(markLowestFees([buildFee(90, 'month', 'USD'), buildFee(2500)]), [false, false]);
});

test('a period that every listing offers gives the lowest plan of each', () => {
  const listings = [
    { currency: 'INR', feePlans: [buildFee(400, 'session'), buildFee(3500), buildFee(3000)] },
    { currency: 'INR', feePlans: [buildFee(2500), buildFee(9000, 'term')] },
  ];
  assert.deepEqual(listFeesOfSharedPeriods(listings), [[buildFee(3000), buildFee(2500)]]);
});
