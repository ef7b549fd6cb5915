import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOARDS, EXAMS, SUBCATEGORIES } from '../src/catalogue.js';
import { getDistanceKm } from '../src/geo.js';
import { completeAddress } from '../src/listings/address.js';
import { rescaleFeePlans } from '../src/listings/feePlans.js';
import { describeOfferings, groupTimings, summarizeListing } from '../src/listings/format.js';
import { listInvalidFields, planSave } from '../src/listings/formChanges.js';
import { BLANK_TIMING, toFormValues, toListingFields } from '../src/listings/formValues.js';
import { toggleGrade } from '../src/listings/offerings.js';
import { roundToGrid } from '../src/listings/privacy.js';

const EMPTY_FORM = toFormValues();

test('no name in the catalogue means two things', () => {
  const names = [...SUBCATEGORIES, ...BOARDS, ...EXAMS].flatMap(({ key, label, aliases }) => [
    ...new Set([key, label.toLowerCase(), ...aliases]),
  ]);
  assert.deepEqual(
    names.filter((name, index) => names.indexOf(name) !== index),
    [],
  );
});

test('offerings with the same scope read as one line', () => {
  const offerings = [
    { subject: 'mathematics', gradeFrom: 8, gradeTo: 10, boards: ['cbse', 'icse'] },
    { subject: 'science', gradeFrom: 8, gradeTo: 10, boards: ['icse', 'cbse'] },
  ];
  assert.deepEqual(describeOfferings(offerings), ['Maths, Science · Classes 8–10 · CBSE, ICSE']);
});

test('a summary states no classes when its subjects have different ones', () => {
  const offerings = [
    { subject: 'english', gradeFrom: 10, gradeTo: 10 },
    { subject: 'mathematics', gradeFrom: 5, gradeTo: 5 },
  ];
  assert.equal(summarizeListing({ offerings }), 'English, Maths');
});

test('timings with the same hours are grouped, with Sunday last', () => {
  const timings = [0, 3, 1].map((dayOfWeek) => ({ dayOfWeek, start: '16:00', end: '18:00' }));
  assert.deepEqual(groupTimings(timings), [
    { days: [1, 3, 0], start: '16:00', end: '18:00', label: '' },
  ]);
});

test('neighbouring houses round to the same point', () => {
  assert.deepEqual(
    roundToGrid({ lat: 12.9352, lng: 77.6245 }),
    roundToGrid({ lat: 12.9358, lng: 77.6246 }),
  );
});

test('rounding moves a point by at most half a cell’s diagonal, anywhere on Earth', () => {
  for (const lat of [-90, -33.8688, 0.00134, 12.9352, 69.6492, 89.9999]) {
    for (const lng of [-180, -0.1276, 77.6245, 179.9999]) {
      assert.ok(getDistanceKm({ lat, lng }, roundToGrid({ lat, lng })) < 0.213, `${lat}, ${lng}`);
    }
  }
});

for (const [grades, expected] of [
  [
    [8, 10],
    [8, 10],
  ],
  [
    [8, 9, 10],
    [8, 10],
  ],
  [
    [10, 8, 10],
    [8, 9],
  ],
  [
    [6, 10, 8],
    [8, 8],
  ],
  [
    [8, 8],
    [null, null],
  ],
]) {
  test(`tapping the grades ${grades} selects the range ${JSON.stringify(expected)}`, () => {
    const { gradeFrom, gradeTo } = grades.reduce(toggleGrade, { gradeFrom: null, gradeTo: null });
    assert.deepEqual([gradeFrom, gradeTo], expected);
  });
}

test('a chosen place completes a half-typed address and keeps the house number', () => {
  assert.equal(
    completeAddress('12, koram', 'Koramangala, Bengaluru'),
    '12, Koramangala, Bengaluru',
  );
});

test('a chosen place leaves a whole address as typed', () => {
  const address = '5th Block, Koramangala, Bengaluru 560095';
  assert.equal(completeAddress(address, 'Koramangala, Bengaluru'), address);
});

test('₹3,000 becomes ¥3,000 when the currency changes', () => {
  assert.deepEqual(rescaleFeePlans([{ amount: 300000 }], 'INR', 'JPY'), [{ amount: 3000 }]);
});

test('a save sends the valid edits and holds back the invalid ones', () => {
  const { changes } = planSave({ ...EMPTY_FORM, name: 'Ab', about: 'Small batches' }, EMPTY_FORM);
  assert.deepEqual(changes, { about: 'Small batches' });
});

test('an edited address is sent with its unchanged pin', () => {
  const savedValues = { ...EMPTY_FORM, address: 'Koramangala', lat: 12.9, lng: 77.6 };
  const { changes } = planSave({ ...savedValues, address: '12, Koramangala' }, savedValues);
  assert.deepEqual([changes.lat, changes.lng], [12.9, 77.6]);
});

test('a blank row is no change', () => {
  assert.equal(
    planSave({ ...EMPTY_FORM, timings: [BLANK_TIMING, BLANK_TIMING] }, EMPTY_FORM).changes,
    null,
  );
});

test('a timing with hours and no day is invalid', () => {
  const values = { ...EMPTY_FORM, timings: [{ ...BLANK_TIMING, start: '09:00' }] };
  assert.deepEqual(listInvalidFields(values), [
    { field: 'timings', message: 'Choose at least one day' },
  ]);
});

test('a detail that the form no longer shows is not saved', () => {
  const fields = toListingFields({ ...EMPTY_FORM, type: 'institute', tutorGender: 'female' });
  assert.equal(fields.tutorGender, null);
});

test('an invalid detail that the form no longer shows blocks nothing', () => {
  assert.deepEqual(listInvalidFields({ ...EMPTY_FORM, modes: ['online'], travelKm: 900 }), []);
});
