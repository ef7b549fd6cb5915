/** Which optional details suit a listing, and which of them would make it stronger. */

const MIN_ABOUT_LENGTH = 80;
const MIN_PHOTO_COUNT = 3;

const isSchool = ({ category }) => category === 'preschool';

const DETAIL_CONDITIONS = {
  modes: (listing) => !isSchool(listing),
  classFormats: (listing) => !isSchool(listing),
  ageGroups: ({ category }) => ['hobby', 'fitness', 'language'].includes(category),
  tutorGender: (listing) => listing.type === 'tutor' && !isSchool(listing),
  travelKm: ({ modes }) => modes.includes('home_visit'),
};

/** `field` is a key of DETAIL_CONDITIONS. */
export const isDetailRelevant = (listing, field) => DETAIL_CONDITIONS[field](listing);

const HINTS = [
  {
    field: 'photos',
    title: `Add ${MIN_PHOTO_COUNT} photos or more`,
    reason: 'Show where you teach',
    isMet: ({ photos }) => photos.length >= MIN_PHOTO_COUNT,
  },
  {
    field: 'about',
    title: 'Describe your classes',
    reason: 'A few lines on how you teach',
    isMet: ({ about }) => about.trim().length >= MIN_ABOUT_LENGTH,
  },
  {
    field: 'address',
    title: 'Place your pin exactly',
    reason: 'Learners see only a rough distance for now',
    isMet: ({ locationApproximate }) => !locationApproximate,
  },
  {
    field: 'qualifications',
    title: 'Add your qualifications',
    reason: 'Parents look for them',
    isMet: ({ qualifications }) => qualifications.trim() !== '',
  },
  {
    field: 'facilities',
    title: 'List your facilities',
    reason: 'Learners compare them',
    isMet: ({ facilities }) => facilities.length > 0,
  },
];

/** @returns {{field: string, title: string, reason: string}[]} most valuable first */
export const listHints = (listing) =>
  HINTS.filter(({ isMet }) => !isMet(listing)).map(({ isMet, ...hint }) => hint);
