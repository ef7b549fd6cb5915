import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/durations.js';
import { formatInboxTime, formatMessageDay, formatWaitingTime } from '../src/leads/format.js';
import { buildQuickReplies, listPreferredTimes } from '../src/leads/replies.js';
import { describeReplyTime } from '../src/leads/replyTime.js';
import { newMessageSchema } from '../src/schemas/leads.js';

const NOW = new Date('2027-01-11T00:30');
const LEAD = { learnerName: 'Priya Nair' };
const LISTING = {
  currency: 'INR',
  feePlans: [{ title: 'Maths', amount: 250000, period: 'month' }],
  timings: [1, 3].map((dayOfWeek) => ({ dayOfWeek, start: '16:30', end: '18:00' })),
  freeDemo: false,
  modes: ['online'],
  address: '5th Block, Koramangala',
};

const repeatValue = (value, count) => Array(count).fill(value);

test('four replies support no reply time', () => {
  assert.equal(describeReplyTime(repeatValue(MINUTE_MS, 4)), null);
});

test('one slow reply does not change the usual reply time', () => {
  const delaysMs = [...repeatValue(10 * MINUTE_MS, 4), 9 * DAY_MS];
  assert.equal(describeReplyTime(delaysMs), 'Usually replies within 15 minutes');
});

test('a listing that ignores half of its enquiries has no reply time', () => {
  assert.equal(describeReplyTime([...repeatValue(MINUTE_MS, 5), ...repeatValue(null, 5)]), null);
});

test('a day separator follows the calendar, not the elapsed hours', () => {
  const times = ['2027-01-11T00:05', '2027-01-10T23:55', '2027-01-04T10:00', '2026-12-31T10:00'];
  assert.deepEqual(
    times.map((time) => formatMessageDay(time, NOW)),
    ['Today', 'Yesterday', 'Mon, 4 Jan', '31 Dec 2026'],
  );
});

test('an inbox names the weekday only within the last six days', () => {
  const times = ['2027-01-11T00:05', '2027-01-05T10:00', '2027-01-04T10:00'];
  assert.deepEqual(
    times.map((time) => formatInboxTime(time, NOW)),
    ['12:05 am', 'Tue', '4 Jan'],
  );
});

test('a waiting time uses its largest whole unit', () => {
  assert.deepEqual(
    [-MINUTE_MS, 59 * MINUTE_MS, HOUR_MS, 50 * HOUR_MS].map((ageMs) =>
      formatWaitingTime(new Date(NOW - ageMs), NOW),
    ),
    ['Just in', 'Waiting 59 min', 'Waiting 1 hour', 'Waiting 2 days'],
  );
});

test('preferred times merge the days that share their hours', () => {
  assert.deepEqual(listPreferredTimes(LISTING.timings), ['Mon, Wed · 4:30 – 6:00 pm']);
});

test('the fees reply quotes the listing’s plans', () => {
  const { text } = buildQuickReplies(LEAD, LISTING).find(({ title }) => title === 'Fees');
  assert.equal(text, 'Our fees:\n• Maths: ₹2,500 / month');
});

test('no reply offers a demo or a visit that the listing lacks', () => {
  assert.deepEqual(
    buildQuickReplies(LEAD, LISTING).map(({ title }) => title),
    ['Say hello', 'Fees', 'Timings', 'Suggest a call'],
  );
});

test('the fees reply of a listing with many long plans fits in one message', () => {
  const feePlans = repeatValue({ title: 'a'.repeat(80), amount: 1e11, period: 'session' }, 30);
  for (const { text } of buildQuickReplies(LEAD, { ...LISTING, feePlans })) {
    assert.ok(newMessageSchema.safeParse({ text }).success);
  }
});
