import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBranchName, getListingLabel } from '../src/listings/labels.js';

const BRANCH = { name: 'Vidya', locality: 'Jayanagar, Bengaluru', category: 'tuition' };

const listLabels = (overrides) =>
  overrides
    .map((fields, id) => ({ ...BRANCH, ...fields, id }))
    .map((listing, _index, listings) => getListingLabel(listing, listings));

test('listings with different names are labelled by name', () => {
  assert.deepEqual(listLabels([{}, { name: 'Raga' }]), ['Vidya', 'Raga']);
});

test('branches with one name are labelled by area', () => {
  assert.deepEqual(listLabels([{}, { locality: 'Hebbal, Bengaluru' }, { locality: null }]), [
    'Jayanagar',
    'Hebbal',
    'No address yet',
  ]);
});

test('listings with one name in one area still get distinct labels', () => {
  const labels = listLabels([{}, {}, { category: 'hobby' }, { name: 'Raga' }]);
  assert.equal(new Set(labels).size, 4);
});

test('branches whose names end with their area are labelled by area', () => {
  const labels = listLabels([
    { name: 'Vidya, Jayanagar' },
    { name: 'Vidya Hebbal', locality: 'Hebbal, Bengaluru' },
  ]);
  assert.deepEqual(labels, ['Jayanagar', 'Hebbal']);
});

test('a branch’s name holds its area once', () => {
  assert.equal(getBranchName(BRANCH), 'Vidya, Jayanagar');
  assert.equal(getBranchName({ ...BRANCH, name: 'Vidya – Jayanagar' }), 'Vidya, Jayanagar');
});
