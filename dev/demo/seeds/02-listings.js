import { randomUUID } from 'node:crypto';
import { indexListings } from '@chalklane/backend/apps/search/service';
import { savePreparedUpload } from '@chalklane/backend/apps/uploads/service';
import { DAY_MS } from '@chalklane/common/durations';
import { getLowestFee } from '@chalklane/common/listings/feePlans';
import { expandTimingGroups } from '@chalklane/common/listings/format';
import { expandOfferingGroups, listOfferedSubjects } from '@chalklane/common/listings/offerings';
import { getPublicPoint, isAddressPrivateByDefault } from '@chalklane/common/listings/privacy';
import { renderScene } from '../art/renderScene.js';
import { INSTITUTE_LISTINGS, TUTOR_LISTING } from '../listings/accountListings.js';
import { ACTIVITY_PROFILES } from '../listings/activityProfiles.js';
import { generateListing } from '../listings/generateListing.js';
import { LOCALITIES } from '../listings/localities.js';
import { TUITION_PROFILES } from '../listings/tuitionProfiles.js';
import { createRandom } from '../random.js';

const OLDEST_AGE_DAYS = 720;

// Tuition counts twice, since it is the largest category.
const INDIAN_PROFILES = [...TUITION_PROFILES, ...TUITION_PROFILES, ...ACTIVITY_PROFILES];

const generateListings = () => {
  const random = createRandom('listings');
  const listingsByName = new Map();
  for (const locality of LOCALITIES) {
    const profiles = locality.country === 'IN' ? INDIAN_PROFILES : ACTIVITY_PROFILES;
    for (const profile of random.pickMany(profiles, locality.listingCount)) {
      const listing = { ...generateListing(random, profile, locality), ownerId: randomUUID() };
      if (!listingsByName.has(listing.name)) listingsByName.set(listing.name, listing);
    }
  }
  return [...listingsByName.values()];
};

const buildOwnerRow = ({ ownerId, ownerName }, index) => {
  const email = `provider${index + 1}@chalklane.test`;
  return { id: ownerId, email, authSubject: `email:${email}`, role: 'provider', name: ownerName };
};

const buildListingRow = (listing, createdAt) => {
  const { ownerName, locality, pin, subjects, groups, schedule, feePlans, scenes, ...columns } =
    listing;
  const addressPrivate = isAddressPrivateByDefault(listing.type);
  return {
    ...columns,
    ...getPublicPoint(pin, addressPrivate),
    ...getLowestFee(feePlans),
    subcategories: subjects ?? listOfferedSubjects(expandOfferingGroups(groups)),
    addressPrivate,
    pinLat: pin.lat,
    pinLng: pin.lng,
    locality: locality.label,
    country: locality.country,
    timeZone: locality.timeZone,
    currency: locality.currency,
    published: true,
    firstPublishedAt: createdAt,
    createdAt,
  };
};

/** Stores each scene once, as an upload of the first listing's owner. Returns the ids by scene. */
const storeScenes = async (context, listings) => {
  const names = [...new Set(listings.flatMap(({ scenes }) => scenes))];
  const contents = await Promise.all(names.map(renderScene));
  const uploadIds = new Map();
  for (const [index, name] of names.entries()) {
    const { ownerId } = listings.find(({ scenes }) => scenes.includes(name));
    const upload = { ownerId, kind: 'photo', ...contents[index] };
    uploadIds.set(name, await savePreparedUpload(context, upload));
  }
  return uploadIds;
};

/** Adds `demo.listings` (all rows), `demo.tutorListing` and `demo.instituteListings`. */
export const seedRecords = async (context, { accounts }) => {
  const { db, clock } = context;
  const generatedListings = generateListings();
  const listings = [
    { ...TUTOR_LISTING, ownerId: accounts.tutor.id },
    ...INSTITUTE_LISTINGS.map((listing) => ({ ...listing, ownerId: accounts.institute.id })),
    ...generatedListings,
  ].map((listing) => ({ ...listing, id: randomUUID() }));

  const getCreatedAt = (index) => new Date(clock.now() - (OLDEST_AGE_DAYS - index) * DAY_MS);
  await db('users').insert(generatedListings.map(buildOwnerRow));
  const rows = await db('listings')
    .insert(listings.map((listing, index) => buildListingRow(listing, getCreatedAt(index))))
    .returning('*');

  const insertChildren = (table, listChildren) =>
    db(table).insert(
      listings.flatMap((listing) =>
        listChildren(listing).map((child, position) => ({
          ...child,
          listingId: listing.id,
          position,
        })),
      ),
    );
  const uploadIds = await storeScenes(context, listings);
  await insertChildren('timings', ({ schedule }) => expandTimingGroups(schedule));
  await insertChildren('feePlans', ({ feePlans }) => feePlans);
  await insertChildren('offerings', ({ groups = [] }) => expandOfferingGroups(groups));
  await insertChildren('listingPhotos', ({ scenes }) =>
    scenes.map((name) => ({ uploadId: uploadIds.get(name) })),
  );
  await indexListings(
    context,
    rows.map(({ id }) => id),
  );

  return {
    listings: rows,
    tutorListing: rows.find(({ ownerId }) => ownerId === accounts.tutor.id),
    instituteListings: rows.filter(({ ownerId }) => ownerId === accounts.institute.id),
  };
};
