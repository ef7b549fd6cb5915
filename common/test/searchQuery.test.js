import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUBCATEGORIES } from '../src/catalogue.js';
import { formatSearchQuery } from '../src/search/formatQuery.js';
import { parseSearchQuery } from '../src/search/parseQuery.js';
import { suggestSearches } from '../src/search/suggest.js';

for (const [text, filters, words = []] of [
  ['10th cbse maths', { grade: 10, board: 'cbse', subcategory: 'mathematics' }],
  ['class X math tuition', { grade: 10, subcategory: 'mathematics' }],
  ['C.B.S.E. std-8', { board: 'cbse', grade: 8 }],
  ['chemestry 12', { subcategory: 'chemistry', grade: 12 }],
  ['phisics neet', { subcategory: 'physics', exam: 'neet' }],
  ['spoken english', { subcategory: 'spoken-english' }],
  ['english medium science', { medium: 'english', subcategory: 'science' }],
  ['guitar classes near me', { subcategory: 'guitar' }],
  ['gutiar tuition', { subcategory: 'guitar' }],
  ['dance academy', { group: 'dance' }],
  ['kathak dance', { subcategory: 'kathak' }],
  ['home tuition', { category: 'tuition', mode: 'home_visit' }],
  ['lady yoga teacher online', { gender: 'female', subcategory: 'yoga', mode: 'online' }],
  ['i need a maths tutor', { subcategory: 'mathematics' }],
  ['गणित', { subcategory: 'mathematics' }],
  ['tutors near me', {}],
  ['Anil Sharma', {}, ['anil', 'sharma']],
  ['Sharma Maths Academy', { subcategory: 'mathematics' }, ['sharma', 'academy']],
  ['Little Stars', {}, ['little', 'stars']],
  ['First Steps Playschool', { category: 'preschool' }, ['first', 'steps']],
  ['constructor __proto__', {}, ['constructor', 'proto']],
]) {
  test(`parses "${text}"`, () => {
    assert.deepEqual(parseSearchQuery(text), { filters, words });
  });
}

test('a formatted query parses back to its filters, for every subject', () => {
  const otherFilters = {
    grade: 10,
    board: 'state',
    exam: 'cet',
    medium: 'hindi',
    mode: 'home_visit',
    gender: 'female',
    freeDemo: true,
    verified: true,
  };
  for (const { key } of SUBCATEGORIES) {
    const query = { filters: { ...otherFilters, subcategory: key }, words: ['sharma'] };
    assert.deepEqual(parseSearchQuery(formatSearchQuery(query)), query);
  }
});

const listSuggestedTexts = (text) => suggestSearches(text).map((suggestion) => suggestion.text);

for (const [text, expected] of [
  ['10th cbse ma', 'Class 10 CBSE Maths'],
  ['spoken e', 'Spoken English'],
  ['bharatn', 'Bharatanatyam'],
  ['phisics', 'Physics'],
]) {
  test(`the first suggestion for "${text}" is "${expected}"`, () => {
    assert.equal(listSuggestedTexts(text)[0], expected);
  });
}

test('no class or exam is suggested for a hobby', () => {
  assert.deepEqual(listSuggestedTexts('guitar cl'), ['Guitar']);
});

test('a provider’s name gets no suggestion from the catalogue', () => {
  assert.deepEqual(listSuggestedTexts('sharma ma'), []);
});
