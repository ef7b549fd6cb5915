import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listSearchChips,
  readSearchState,
  replaceSearchText,
  summarizeSearch,
  toSearchParams,
} from '../src/search/searchState.js';

const DEFAULT_PARAMS = { radius: '10', sort: 'distance' };

const listChipLabels = (search) => listSearchChips(search).map(({ label }) => label);

const removeChip = (params, label) =>
  toSearchParams(
    listSearchChips(readSearchState(params)).find((chip) => chip.label === label).searchWithout,
  );

test('typed text becomes one chip per filter, and one for the other words', () => {
  const search = readSearchState({ q: '10th cbse maths sharma' });
  assert.deepEqual(listChipLabels(search), ['Class 10', 'CBSE', 'Maths', '“sharma”']);
});

test('typed text is sent unchanged while its filters stand', () => {
  const search = { ...readSearchState({ q: 'Maths Magic' }), verified: true };
  assert.deepEqual(toSearchParams(search), {
    ...DEFAULT_PARAMS,
    q: 'Maths Magic',
    verified: 'true',
  });
});

test('removing a typed filter rewrites the text without it', () => {
  assert.deepEqual(removeChip({ q: '10th cbse maths' }, 'CBSE'), {
    ...DEFAULT_PARAMS,
    q: 'Class 10 Maths',
  });
});

test('removing the words keeps the typed filters', () => {
  assert.equal(removeChip({ q: 'guitar sharma' }, '“sharma”').q, 'Guitar');
});

test('a chosen filter replaces the typed one of the same name', () => {
  const params = toSearchParams({ ...readSearchState({ q: '10th maths' }), grade: 9 });
  assert.deepEqual(params, { ...DEFAULT_PARAMS, q: 'Maths', grade: '9' });
});

test('typing a new subject replaces the topic and keeps the other filters', () => {
  const search = readSearchState({ category: 'tuition', grade: '10', verified: 'true' });
  assert.deepEqual(listChipLabels(replaceSearchText(search, 'guitar')), ['Guitar', 'Verified']);
});

test('typing only a board narrows the chosen category', () => {
  const search = replaceSearchText(readSearchState({ category: 'tuition' }), 'cbse');
  assert.deepEqual(listChipLabels(search), ['CBSE', 'Tuition']);
});

test('removing the fee chip removes its period and currency too', () => {
  const params = { feeMin: '0', feeMax: '300000', feePeriod: 'month', currency: 'INR' };
  assert.deepEqual(removeChip(params, '₹0 – ₹3,000 / month'), DEFAULT_PARAMS);
});

test('invalid params of a link are ignored', () => {
  const search = readSearchState({
    radius: '900',
    category: 'magic',
    grade: 'x',
    feeMax: '100',
    board: 'cbse',
  });
  assert.deepEqual(toSearchParams(search), { ...DEFAULT_PARAMS, board: 'cbse' });
});

test('the summary for an enquiry names the topic and the mode', () => {
  const search = readSearchState({
    q: '10th cbse maths sharma',
    mode: 'home_visit',
    verified: 'true',
  });
  assert.equal(summarizeSearch(search), 'Class 10 CBSE Maths, at home');
});
