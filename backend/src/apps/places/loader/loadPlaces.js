import { isCurrency } from '@chalklane/common/money';
import countryToCurrency from 'country-to-currency';
import { getCell } from '../geometry.js';
import { buildIndianPlaces } from './indianPlaces.js';
import { readStateNames } from './sources.js';
import { buildTowns } from './towns.js';
import { buildZipCodes } from './zipCodes.js';

/**
 * @typedef {object} SourcePlace
 * @property {string} name
 * @property {string[]} keys the search key of its name or postcode, then those of its aliases
 * @property {'locality' | 'postcode' | 'town'} precision
 * @property {number} lat
 * @property {number} lng
 * @property {number} prominence
 * @property {string} country
 * @property {string} stateCode
 * @property {string} timeZone
 * @property {string} [parentName] its town or district
 * @property {string} [postcode]
 * @property {boolean} namesSurroundings true if a point near it may be labelled with its name
 */

const ROWS_PER_INSERT = 100_000;
// For a country whose currency is newer than the app's ISO 4217 table.
const FALLBACK_CURRENCY = 'USD';

/** Sets `regionId` on each of `places`, and returns the rows of `place_regions`. */
const assignRegions = (places, stateNames) => {
  const regions = new Map();
  for (const place of places) {
    const { country, stateCode, timeZone } = place;
    const regionKey = `${country}.${stateCode}.${timeZone}`;
    if (!regions.has(regionKey)) {
      const currency = countryToCurrency[country];
      regions.set(regionKey, {
        id: regions.size,
        code: stateCode,
        name: stateNames.get(`${country}.${stateCode}`) ?? '',
        timeZone,
        currency: isCurrency(currency) ? currency : FALLBACK_CURRENCY,
      });
    }
    place.regionId = regions.get(regionKey).id;
  }
  return [...regions.values()];
};

// In a row literal, quotes and backslashes are escaped as in JSON, and an empty field is null.
const quoteText = (text) => (text ? JSON.stringify(text) : '');

/** Lists a PostgreSQL row literal for each name of `place`, in the column order of `place_names`. */
const listRowLiterals = (place, placeIndex) =>
  [...new Set(place.keys)]
    .filter(Boolean)
    .map((key, keyIndex) =>
      [
        `(${quoteText(key)}`,
        keyIndex > 0,
        place.regionId,
        placeIndex + 1,
        place.lat,
        place.lng,
        Math.round(place.prominence * 100) / 100,
        place.namesSurroundings && keyIndex === 0 ? getCell(place) : '',
        place.precision,
        place.country,
        quoteText(place.name),
        quoteText(place.parentName),
        `${place.postcode ?? ''})`,
      ].join(),
    );

// One text parameter is sent and parsed several times faster than a parameter for each value.
const insertRows = (db, rowLiterals) =>
  db.raw(
    `insert into place_names select * from unnest(string_to_array(?, E'\\n')::place_names[])`,
    [rowLiterals.join('\n')],
  );

/** Fills the empty place tables from the bundled data, in the transaction `db`. */
export const loadPlaces = async (db, reportProgress) => {
  reportProgress('Loading places (first start only): reading towns');
  const stateNames = readStateNames();
  const towns = buildTowns();
  reportProgress('Loading places: reading localities and postcodes');
  const places = towns.concat(buildIndianPlaces(towns, stateNames), buildZipCodes(towns));

  await db('placeRegions').insert(assignRegions(places, stateNames));
  // The key is the first column, so this sorts by key.
  const rows = places.flatMap(listRowLiterals).sort();
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    reportProgress(`Loading places: ${Math.round((100 * offset) / rows.length)}% stored`);
    await insertRows(db, rows.slice(offset, offset + ROWS_PER_INSERT));
  }
  reportProgress(`Loaded ${places.length.toLocaleString('en')} places`);
};
