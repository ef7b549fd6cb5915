import * as queries from './queries.js';
import { updateAndIndex } from './records.js';
import { listOwnerReplies } from './replies.js';

// The row outlives its owner because learners' threads refer to it.
const STRIPPED_COLUMNS = {
  published: false,
  verification: 'none',
  name: 'Closed listing',
  about: '',
  qualifications: '',
  experienceYears: 0,
  facilities: [],
  tutorGender: null,
  contactPhone: null,
  address: '',
  locality: null,
  placeId: null,
  pinLat: null,
  pinLng: null,
  lat: null,
  lng: null,
  feeFrom: null,
  feePeriod: null,
};

const NO_CHILDREN = { timings: [], feePlans: [], offerings: [], photoIds: [] };

export const exportPersonalData = async (context, user) => ({
  listings: await listOwnerReplies(context, user),
});

export const countPersonalData = async ({ db }, user) => [
  { count: (await queries.listOwnedListings(db, user.id)).length, singular: 'listing' },
];

export const deletePersonalData = async (context, user) => {
  const listings = await updateAndIndex(context, { ownerId: user.id }, STRIPPED_COLUMNS);
  for (const { id } of listings) await queries.replaceChildren(context.db, id, NO_CHILDREN);
};
