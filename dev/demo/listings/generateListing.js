import { FACILITIES } from '@chalklane/common/catalogue';
import { FAMILY_NAMES, FEMALE_NAMES, MALE_NAMES } from '../names.js';

/**
 * @typedef {object} Profile A kind of provider, from which many listings are generated.
 * @property {string} category
 * @property {string[]} titles the end of a tutor's name, then of an institute's
 * @property {string[]} [subjects] subcategory keys
 * @property {object[]} [groups] offering groups
 * @property {string[]} scenes
 * @property {number} monthlyFee in rupees
 * @property {string} qualification
 * @property {string[]} openings first sentences of the description
 */

const splitNames = (text) => text.trim().split(/,\s+/);

const BRANDS = splitNames(`
  Aarohan, Akshara, Amber Leaf, Banyan, Blue Kite, Chinar, Copper Bell, Deodar, Disha, Eastwind,
  Gulmohar, Jacaranda, Kadamba, Kaveri, Lantern, Mango Tree, Meridian, Monsoon, Neem Lane, Nilgiri,
  Parijat, Peepal, Prerana, Red Oxide, Sampige, Sankalp, Silver Oak, Tamarind, Tarang, Udaan`);

const PRESCHOOL_BRANDS = splitNames(`
  Busy Sparrows, Chikoo Tree, Dandelion, Firefly, Gubbi Goodu, Little Banyan, Little Mynah,
  Marigold, Paper Kite, Pebble Path, Puddle Jump, Sunbird, Tiny Tamarind, Titli`);

const CLOSINGS = [
  'Batches are small, so nobody sits at the back.',
  'A missed class can be made up in the same month.',
  'New batches start in the first week of every month.',
  'There is no admission fee.',
  'Send a message to ask about other timings.',
  'You get a short note on progress each month.',
  'Siblings and friends who join together pay less.',
];

const SCHOOL_CLOSINGS = [
  'Visit on any weekday morning to see a class.',
  'Admissions are open through the year.',
  'Parents meet the teachers once a month.',
];

const SCHEDULES = {
  evening: [
    [{ days: [1, 3, 5], start: '16:30', end: '18:00' }],
    [{ days: [1, 2, 3, 4, 5], start: '17:00', end: '19:00' }],
    [
      { days: [2, 4], start: '18:00', end: '19:30' },
      { days: [6], start: '10:00', end: '12:00' },
    ],
    [
      { days: [1, 3], start: '17:30', end: '19:00', label: 'Weekday batch' },
      { days: [6, 0], start: '09:30', end: '11:30', label: 'Weekend batch' },
    ],
  ],
  fitness: [
    [
      { days: [1, 2, 3, 4, 5], start: '06:00', end: '07:00', label: 'Morning' },
      { days: [1, 3, 5], start: '18:30', end: '19:30', label: 'Evening' },
    ],
    [{ days: [1, 2, 3, 4, 5, 6], start: '06:30', end: '09:30' }],
  ],
  preschool: [
    [
      { days: [1, 2, 3, 4, 5], start: '09:00', end: '12:30', label: 'Half day' },
      { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:30', label: 'Full day' },
    ],
    [{ days: [1, 2, 3, 4, 5], start: '08:30', end: '15:30' }],
  ],
};

const MAX_OFFSET_DEGREES = 0.009;

const generateFeePlans = (random, profile, { feeRate }) => {
  const monthlyFee = Math.round((profile.monthlyFee * random.getInteger(70, 140)) / 10_000) * 100;
  const toAmount = (rupees) => Math.round(Math.round(rupees / 50) * 50 * feeRate) * 100;
  const hasSessions = profile.category !== 'preschool' && random.getBoolean(0.25);
  return [
    { title: 'Monthly fee', amount: toAmount(monthlyFee), period: 'month' },
    hasSessions && { title: 'Single class', amount: toAmount(monthlyFee / 6), period: 'session' },
    random.getBoolean(0.4) && {
      title: 'Three months',
      amount: toAmount(monthlyFee * 2.5),
      period: 'term',
    },
  ].filter(Boolean);
};

const generateAddress = (random, { city, label, postcode }) => {
  const street =
    city === 'Bengaluru'
      ? `${random.getInteger(4, 19)}th ${random.pickOne(['Main', 'Cross'])}`
      : random.pickOne(['Park Road', 'Station Road', 'Market Street', 'School Lane']);
  return `${random.getInteger(2, 480)}, ${street}, ${label} ${postcode}`.trim();
};

const generateTeachingDetails = (random, category, isTutor) => {
  if (category === 'preschool') return { modes: ['at_center'] };
  const visitsHomes = isTutor && random.getBoolean(0.55);
  return {
    modes: [
      'at_center',
      visitsHomes && 'home_visit',
      category !== 'hobby' && random.getBoolean(0.4) && 'online',
    ].filter(Boolean),
    travelKm: visitsHomes ? random.pickOne([3, 5, 8, 10]) : null,
    classFormats: isTutor ? ['one_to_one', 'group'] : ['group'],
    ageGroups: { hobby: ['children', 'teens', 'adults'], tuition: [] }[category] ?? [
      'teens',
      'adults',
    ],
  };
};

/** Generates a listing of `profile` near the centre of `locality`, with the name of its owner. */
export const generateListing = (random, profile, locality) => {
  const { category, titles } = profile;
  const isSchool = category === 'preschool';
  const isTutor = !isSchool && random.getBoolean(0.55);
  const gender = random.pickOne(['female', 'male']);
  const givenName = random.pickOne(gender === 'female' ? FEMALE_NAMES : MALE_NAMES);
  const ownerName = `${givenName} ${random.pickOne(FAMILY_NAMES)}`;
  const facilities = FACILITIES.filter(({ categories }) => categories.includes(category));
  const organisationType = ['tuition', 'language'].includes(category) ? 'institute' : 'center';
  const getOffset = () => (random.getFloat() * 2 - 1) * MAX_OFFSET_DEGREES;

  return {
    ownerName,
    locality,
    category,
    type: isTutor ? 'tutor' : organisationType,
    name: isTutor
      ? random.pickOne([
          `${givenName}’s ${titles[0]}`,
          `${titles[0]} with ${ownerName}`,
          `${ownerName} ${titles[0]}`,
        ])
      : `${random.pickOne(isSchool ? PRESCHOOL_BRANDS : BRANDS)} ${titles.at(-1)}`,
    about: [
      random.pickOne(profile.openings),
      ...random.pickMany(isSchool ? SCHOOL_CLOSINGS : CLOSINGS, 2),
    ].join(' '),
    subjects: profile.subjects,
    groups: profile.groups,
    ...generateTeachingDetails(random, category, isTutor),
    tutorGender: isTutor ? gender : null,
    experienceYears: random.getInteger(2, 22),
    qualifications: random.getBoolean(0.8) ? profile.qualification : '',
    freeDemo: random.getBoolean(0.45),
    facilities: random
      .pickMany(facilities, isTutor ? 3 : random.getInteger(4, 7))
      .map(({ key }) => key),
    address: generateAddress(random, locality),
    pin: { lat: locality.lat + getOffset(), lng: locality.lng + getOffset() },
    schedule: random.pickOne(SCHEDULES[category] ?? SCHEDULES.evening),
    feePlans: generateFeePlans(random, profile, locality),
    scenes: random.getBoolean(0.85) ? random.pickMany(profile.scenes, 3) : [],
  };
};
