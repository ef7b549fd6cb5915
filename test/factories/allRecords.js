import { getToday } from '@chalklane/backend/platform/clock';
import { shiftDate } from '@chalklane/common/dates';
import { addCalendarEntry, saveMark } from './attendance.js';
import { createBatch, enrolStudent } from './batches.js';
import { createFee, payFee } from './fees.js';
import { createLead, sendMessage } from './leads.js';
import { createPublishedListing } from './listings.js';
import { createUpload } from './uploads.js';
import { createAdmin, createLearner, createProvider } from './users.js';
import { approveRequest, requestVerification } from './verification.js';

/** Texts that no other learner, provider or guest may ever read. */
export const PRIVATE_TEXTS = {
  learnerPhone: '9845011111',
  providerPhone: '9845022222',
  homeAddress: '17 Gulmohar Cross',
  enquiry: 'My daughter struggles with algebra',
  providerMessage: 'Bring her last report card',
  leadNote: 'Asked for a discount',
  studentName: 'Diya Bhandari',
  markNote: 'Had a fever',
  updateBody: 'The test is on chapter four',
};

export const PUBLIC_TEXTS = {
  learnerName: 'Sunaina Thakkar',
  providerName: 'Raghavan Pillai',
  listingName: 'Raghavan’s Algebra Room',
  about: 'I taught at a village school',
  review: 'She finally enjoys maths',
  reply: 'She works very hard',
};

const createAccounts = async (backend) => {
  const learner = await createLearner(backend, {
    name: PUBLIC_TEXTS.learnerName,
    phone: `+91${PRIVATE_TEXTS.learnerPhone}`,
  });
  const provider = await createProvider(backend, {
    name: PUBLIC_TEXTS.providerName,
    phone: `+91${PRIVATE_TEXTS.providerPhone}`,
  });
  const learnerPhoto = await createUpload(learner);
  await learner.patch('/me', { photoId: learnerPhoto.id });
  return { learner, provider, admin: await createAdmin(backend), learnerPhoto };
};

const createListingRecords = async (backend, { learner, provider, admin }) => {
  const photo = await createUpload(provider);
  const listing = await createPublishedListing(backend, provider, {
    name: PUBLIC_TEXTS.listingName,
    about: PUBLIC_TEXTS.about,
    address: `${PRIVATE_TEXTS.homeAddress}, Koramangala, Bengaluru`,
    addressPrivate: true,
    photos: [photo.url],
  });
  const verificationRequest = await approveRequest(
    admin,
    await requestVerification(provider, listing),
  );
  await learner.put(`/shortlist/${listing.id}`);
  const report = await learner.post('/reports', {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'other',
  });
  return {
    photo,
    listing,
    verificationRequest,
    report,
    document: { id: verificationRequest.documents[0].uploadId },
  };
};

const createLeadRecords = async ({ learner, provider, listing }) => {
  const lead = await createLead(learner, listing, {
    message: PRIVATE_TEXTS.enquiry,
    studentName: PRIVATE_TEXTS.studentName,
    sharePhone: true,
  });
  await sendMessage(provider, lead, PRIVATE_TEXTS.providerMessage);
  await provider.patch(`/leads/${lead.id}`, { note: PRIVATE_TEXTS.leadNote });
  return { lead, notification: (await provider.get('/notifications')).items[0] };
};

const createClassRecords = async ({ learner, provider, listing, lead, today }) => {
  const batch = await createBatch(provider, listing);
  const otherBatch = await createBatch(provider, listing, { name: 'Class 10 Science' });
  const enrolment = await provider.post(`/leads/${lead.id}/convert`, { batchId: batch.id });
  const { studentId } = await enrolStudent(provider, batch);
  await saveMark(provider, enrolment, today, 'absent', { note: PRIVATE_TEXTS.markNote });
  const holidayDate = shiftDate(today, 10);
  const holiday = await addCalendarEntry(provider, {
    kind: 'holiday',
    listingId: listing.id,
    from: holidayDate,
    to: holidayDate,
    note: 'Pongal',
  });
  const fee = await payFee(provider, await createFee(provider, enrolment), { amount: 50000 });
  const update = await provider.post('/updates', {
    listingId: listing.id,
    title: 'Class test',
    body: PRIVATE_TEXTS.updateBody,
  });
  const review = await learner.post(`/listings/${listing.id}/reviews`, {
    stars: 4,
    text: PUBLIC_TEXTS.review,
  });
  await provider.put(`/reviews/${review.id}/reply`, { text: PUBLIC_TEXTS.reply });
  return {
    batch,
    otherBatch,
    enrolment,
    holiday,
    fee,
    update,
    review,
    payment: fee.credits[0],
    student: { id: enrolment.studentId },
    unlinkedStudent: { id: studentId },
  };
};

/** Creates a learner, a provider and an admin, with a record of every kind between them. */
export const createAllRecords = async (backend) => {
  const records = await createAccounts(backend);
  Object.assign(records, await createListingRecords(backend, records));
  records.today = getToday(backend.context, records.listing.timeZone);
  Object.assign(records, await createLeadRecords(records));
  return Object.assign(records, await createClassRecords(records));
};
