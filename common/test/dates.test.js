import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatDate,
  formatDays,
  formatTimeRange,
  getDateAtOffset,
  getMonthRange,
  getMovedEnd,
  listDates,
} from '../src/dates.js';

test('the date in Kolkata is ahead of UTC before dawn', () => {
  assert.equal(getDateAtOffset(330, new Date('2027-01-10T23:45:00Z')), '2027-01-11');
});

test('a month range ends on the leap day', () => {
  assert.deepEqual(getMonthRange('2028-02'), { from: '2028-02-01', to: '2028-02-29' });
});

test('a date list includes both ends across a year boundary', () => {
  assert.deepEqual(listDates('2026-12-31', '2027-01-01'), ['2026-12-31', '2027-01-01']);
});

test('a date is formatted with its weekday', () => {
  assert.equal(formatDate('2027-01-11'), 'Mon, 11 Jan');
});

test('a time range repeats the period only across noon', () => {
  assert.equal(formatTimeRange('16:30', '18:00'), '4:30 – 6:00 pm');
  assert.equal(formatTimeRange('11:00', '13:00'), '11:00 am – 1:00 pm');
});

test('only consecutive days collapse into a range', () => {
  assert.equal(formatDays([5, 6, 0]), 'Fri–Sun');
  assert.equal(formatDays([1, 3, 5]), 'Mon, Wed, Fri');
});

test('a moved time range keeps its length', () => {
  assert.equal(getMovedEnd({ start: '16:00', end: '17:30' }, '06:45'), '08:15');
});

test('a moved time range ends on the same day', () => {
  assert.equal(getMovedEnd({ start: '16:00', end: '18:00' }, '23:00'), '23:59');
});
