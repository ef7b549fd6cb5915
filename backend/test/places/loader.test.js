import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLocalityName } from '../../src/apps/places/loader/officeNames.js';
import { createPinLocator } from '../../src/apps/places/loader/pinPoints.js';
import { toPlaceKey } from '../../src/apps/places/placeKeys.js';

for (const [officeName, expectedName] of [
  ['Koramangala VI Bk S.O', 'Koramangala 6th Block'],
  ['Anna Nagar S.O (Chennai)', 'Anna Nagar'],
  ['Bandra(East) S.O', 'Bandra East'],
  ['Sec62 Noida SO', 'Sector 62 Noida'],
  ['MADHAPUR B.O', 'Madhapur'],
]) {
  test(`the office "${officeName}" names the locality "${expectedName}"`, () => {
    assert.equal(getLocalityName(officeName), expectedName);
  });
}

test('transliterations of one name share a key', () => {
  assert.equal(toPlaceKey('Thiru Vanmiyoor'), toPlaceKey('Tiruvānmiyur'));
});

const locatePin = (points) => {
  const offices = points.map(([lat, lng]) => ({ postcode: '999001', lat, lng }));
  return createPinLocator(offices, new Map())('999001', offices);
};

test('a PIN code lies where most of its offices agree', () => {
  const point = locatePin([
    [13.5, 77.6],
    [12.9, 77.6],
    [12.91, 77.6],
    [12.92, 77.6],
    [28.6, 77.2],
  ]);
  assert.equal(point.lat, 12.91);
});

test('a PIN code whose offices are all outside India has no point', () => {
  assert.equal(
    locatePin([
      [0, 0],
      [77.6, 12.9],
    ]),
    undefined,
  );
});
