import { randomUUID } from 'node:crypto';
import { indexListings } from '@chalklane/backend/apps/search/service';
import { storeUpload } from '@chalklane/backend/apps/uploads/service';
import { DAY_MS } from '@chalklane/common/durations';
import { takeSnapshot } from '@chalklane/common/verification';
import { renderSampleDocument } from '../art/sampleDocument.js';
import { createRandom } from '../random.js';

const SAMPLE_DOCUMENTS = [
  { kind: 'identity', fileName: 'driving-licence.jpg', color: '#1d5fbf' },
  { kind: 'qualification', fileName: 'degree-certificate.jpg', color: '#8a5a00' },
];
const PENDING_COUNT = 4;

const storeDocuments = async (context, ownerId) => {
  const documents = [];
  for (const { color, ...document } of SAMPLE_DOCUMENTS) {
    const bytes = await renderSampleDocument(color);
    documents.push({
      ...document,
      uploadId: await storeUpload(context, { ownerId, kind: 'document', bytes }),
    });
  }
  return documents;
};

/** Verifies about half of the listings, and adds `demo.pendingRequests`, oldest first. */
export const seedRecords = async (
  context,
  { accounts, listings, tutorListing, instituteListings },
) => {
  const { db, clock } = context;
  const random = createRandom('verification');
  const getPastTime = (dayCount) => new Date(clock.now() - dayCount * DAY_MS);

  const buildApproval = (listing) => {
    const ageDays = random.getInteger(10, 200);
    return {
      id: randomUUID(),
      listingId: listing.id,
      status: 'approved',
      snapshot: takeSnapshot(listing),
      reviewedBy: accounts.admin.id,
      reviewedAt: getPastTime(ageDays),
      createdAt: getPastTime(ageDays + 1),
    };
  };

  const otherListings = listings.filter(
    ({ ownerId }) => ![accounts.tutor.id, accounts.institute.id].includes(ownerId),
  );
  const sampledListings = random.pickMany(otherListings, otherListings.length / 2);
  const pendingListings = sampledListings.slice(0, PENDING_COUNT);
  const verifiedListings = [
    tutorListing,
    instituteListings[0],
    ...sampledListings.slice(PENDING_COUNT),
  ];
  const movedListing = {
    ...pendingListings[0],
    address: `14, Temple Street, ${pendingListings[0].locality}`,
  };

  const pendingRequests = pendingListings.map(({ id }, index) => ({
    id: randomUUID(),
    listingId: id,
    createdAt: getPastTime(3 - index * 0.9),
  }));
  const requests = [...[movedListing, ...verifiedListings].map(buildApproval), ...pendingRequests];
  await db('verificationRequests').insert(requests);

  const tutorDocuments = await storeDocuments(context, accounts.tutor.id);
  const instituteDocuments = await storeDocuments(context, accounts.institute.id);
  await db('verificationDocuments').insert(
    requests.flatMap(({ id: requestId, listingId }) => {
      const { ownerId, qualifications } = listings.find(({ id }) => id === listingId);
      return (ownerId === accounts.institute.id ? instituteDocuments : tutorDocuments)
        .filter(({ kind }) => kind !== 'qualification' || qualifications)
        .map((document, position) => ({ ...document, requestId, position }));
    }),
  );

  for (const [verification, rows] of Object.entries({
    verified: verifiedListings,
    pending: pendingListings,
  })) {
    const ids = rows.map(({ id }) => id);
    await db('listings').whereIn('id', ids).update({ verification });
    await indexListings(context, ids);
  }
  return { pendingRequests };
};
