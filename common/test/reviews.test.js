import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatRating, formatReviewerName } from '../src/reviews.js';

const REVIEWER_NAMES = {
  'Priya Nair': 'Priya N.',
  'Dr. Priya S. Nair': 'Priya N.',
  'R.K. Lakshmi': 'Lakshmi',
  'Deepa K': 'Deepa K.',
  Kabir: 'Kabir',
  'प्रिया शर्मा': 'प्रिया श.',
};

for (const [fullName, expected] of Object.entries(REVIEWER_NAMES)) {
  test(`the reviewer "${fullName}" is shown as "${expected}"`, () => {
    assert.equal(formatReviewerName(fullName), expected);
  });
}

test('a rating is rounded to one decimal, halves up', () => {
  assert.deepEqual([87 / 20, 13 / 3, 5].map(formatRating), ['4.4', '4.3', '5.0']);
});
