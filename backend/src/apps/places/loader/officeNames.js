const ORDINALS = {
  I: '1st',
  II: '2nd',
  III: '3rd',
  IV: '4th',
  V: '5th',
  VI: '6th',
  VII: '7th',
  VIII: '8th',
  IX: '9th',
};

// "S.O", "B.O", "H.O" or "G.P.O", and the district that may follow it.
const OFFICE_TYPE = /[\s.]+(G\.? ?P|[SBHP])\.? ?O\b.*$/i;

// Parcel and delivery centres, which are named after a place that has an office of its own.
const SORTING_CENTRE = /\b(NDC|NSH|IDC|MBC|BPC|parcel|delivery cent(re|er))\b/i;

const INSTITUTION =
  /\b(academy|airport|bank|bhawan|bhavan|board|buildings?|campus|college|complex|court|factory|hospital|house|institute|lines|mills?|offices?|project|r\.?s|school|secretariat|station|university)\b/i;

const SUBDIVISION = /\b(block|phase|stage)\b/i;

export const toTitleCase = (text) =>
  text.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** Converts "Koramangala VI Bk S.O" to "Koramangala 6th Block". */
export const getLocalityName = (officeName) => {
  const name = officeName
    .replace(/\((east|west|north|south)\)/i, ' $1')
    .replace(/\(.*?(\)|$)/g, ' ')
    .replace(OFFICE_TYPE, '')
    .replace(/\bBl?k\b/i, 'Block')
    .replace(/\bSec(?:tor)?[-. ]*(?=\d)0?/i, 'Sector ')
    .replace(
      /\b(I{1,3}|IV|VI{0,3}|IX) (block|phase|stage)\b/i,
      (_, numeral, noun) => `${ORDINALS[numeral.toUpperCase()]} ${toTitleCase(noun)}`,
    )
    .replace(/\s+/g, ' ')
    .trim();
  const hasMixedCase = /[a-z]/.test(name) && /[A-Z]/.test(name);
  return hasMixedCase ? name : toTitleCase(name);
};

export const isSortingCentre = (officeName) => SORTING_CENTRE.test(officeName);

/** False for an office that is named after a building, an acronym or one block of a neighbourhood. */
export const isNeighbourhoodName = (name) =>
  /[a-z]{2}/.test(name) && !INSTITUTION.test(name) && !SUBDIVISION.test(name);
