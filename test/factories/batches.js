import { createPublishedListing } from './listings.js';
import { createProvider } from './users.js';

/** Creates a batch that meets every day. `fields` uses the names of `POST /batches`. */
export const createBatch = (provider, listing, fields) =>
  provider.post('/batches', {
    listingId: listing.id,
    name: 'Class 10 Maths',
    subject: 'Maths',
    days: [0, 1, 2, 3, 4, 5, 6],
    start: '16:00',
    end: '17:30',
    capacity: 30,
    ...fields,
  });

/** Without `studentPhone`, every call creates a new student. `joinedAt` defaults to today. */
export const enrolStudent = (provider, batch, fields) =>
  provider.post(`/batches/${batch.id}/enrolments`, { studentName: 'Aarav Sharma', ...fields });

/** Enrols a student and links the student to `learner` by an invite. */
export const enrolLearner = async (provider, batch, learner, fields) => {
  const enrolment = await enrolStudent(provider, batch, fields);
  const { code } = await provider.post(`/students/${enrolment.studentId}/invite`);
  await learner.post('/invites/accept', { code });
  return { ...enrolment, learnerId: learner.user.id };
};

/** Creates a provider with a published listing and one empty batch. */
export const createProviderWithBatch = async (backend, batchFields, listingFields) => {
  const provider = await createProvider(backend);
  const listing = await createPublishedListing(backend, provider, listingFields);
  return { provider, listing, batch: await createBatch(provider, listing, batchFields) };
};

export const listRoster = async (provider, batch) =>
  (await provider.get(`/batches/${batch.id}/enrolments`)).items;

/** Posts `content` (text or bytes) to the import, and resolves to the response of any status. */
export const requestImport = (provider, batch, content, query) => {
  const body = new FormData();
  body.append('file', new Blob([content]), 'students');
  const url = `/batches/${batch.id}/import?${new URLSearchParams(query)}`;
  return provider.request('POST', url, { body });
};
