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
    reason: 'Show where you teach and what students make',
    isMet: ({ photos }) => photos.length >= MIN_PHOTO_COUNT,
  },
  {
    field: 'about',
    title: 'Write a few lines about your classes',
    reason: 'Say how you teach and whom it suits',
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
    title: 'Add qualifications and experience',
    reason: 'Parents compare them before they enquire',
    isMet: ({ qualifications }) => qualifications.trim() !== '',
  },
  {
    field: 'facilities',
    title: 'List your facilities',
    reason: 'They show when learners compare listings',
    isMet: ({ facilities }) => facilities.length > 0,
  },
];

/** @returns {{field: string, title: string, reason: string}[]} most valuable first */
export const listHints = (listing) =>
  HINTS.filter(({ isMet }) => !isMet(listing)).map(({ isMet, ...hint }) => hint);
