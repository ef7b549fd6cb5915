export const UNPLACED_ADDRESS_MESSAGE =
  'We couldn’t place this address. Add its locality, town and PIN code';

const REQUIREMENTS = [
  { field: 'name', message: 'Enter a name', isMet: ({ name }) => name.trim() !== '' },
  { field: 'category', message: 'Choose a category', isMet: ({ category }) => category !== null },
  {
    field: 'subcategories',
    message: 'Choose at least one subject or activity',
    isMet: ({ subcategories }) => subcategories.length > 0,
  },
  { field: 'address', message: 'Enter an address', isMet: ({ address }) => address.trim() !== '' },
  {
    field: 'address',
    message: UNPLACED_ADDRESS_MESSAGE,
    isMet: ({ address, lat }) => address.trim() === '' || lat !== null,
  },
  {
    field: 'timings',
    message: 'Add at least one timing',
    isMet: ({ timings }) => timings.length > 0,
  },
  {
    field: 'feePlans',
    message: 'Add at least one fee plan',
    isMet: ({ feePlans }) => feePlans.length > 0,
  },
];

/** @returns {{field: string, message: string}[]} all that `listing` lacks to be published */
export const listMissingFields = (listing) =>
  REQUIREMENTS.filter(({ isMet }) => !isMet(listing)).map(({ field, message }) => ({
    field,
    message,
  }));
