import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createBatch,
  createProviderWithBatch,
  enrolStudent,
  listRoster,
} from '../../../test/factories/batches.js';
import { createPublishedListing } from '../../../test/factories/listings.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const JOINED_AT = '2026-06-01';

const createEnrolledStudent = async (batchFields) => {
  const records = await createProviderWithBatch(backend, batchFields);
  const enrolment = await enrolStudent(records.provider, records.batch, { joinedAt: JOINED_AT });
  return { ...records, enrolment, enrolmentUrl: `/enrolments/${enrolment.id}` };
};

const createFormerStudent = async (batchFields) => {
  const records = await createEnrolledStudent(batchFields);
  await records.provider.patch(records.enrolmentUrl, { status: 'left', leftAt: '2026-06-10' });
  return records;
};

const requestEnrolment = (provider, batch, body) =>
  provider.request('POST', `/batches/${batch.id}/enrolments`, { body });

const getError = async (client, method, url, body) =>
  (await client.request(method, url, { body })).body.error;

const listDateRanges = async (provider, batch) =>
  (await listRoster(provider, batch)).map(({ joinedAt, leftAt }) => [joinedAt, leftAt]);

test('a batch stores its days in order, each once', async () => {
  const { batch } = await createProviderWithBatch(backend, { days: [5, 1, 5, 3] });
  assert.deepEqual(batch.days, [1, 3, 5]);
});

test('an edit cannot move the start past the stored end', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const error = await getError(provider, 'PATCH', `/batches/${batch.id}`, { start: '18:00' });
  assert.deepEqual(error.fields, { end: 'End after the start time' });
});

test('a student who left takes no seat', async () => {
  const { provider, batch } = await createFormerStudent({ capacity: 1 });
  await enrolStudent(provider, batch, { studentName: 'Diya' });
  assert.equal((await provider.get('/batches')).items[0].activeCount, 1);
});

test('concurrent additions never exceed the capacity', async () => {
  const { provider, batch } = await createProviderWithBatch(backend, { capacity: 3 });
  const responses = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      requestEnrolment(provider, batch, { studentName: `Student ${index}` }),
    ),
  );
  assert.equal(responses.filter(({ body }) => body.error?.code === 'batch_full').length, 9);
  assert.equal((await provider.get('/students')).items.length, 3);
});

test('the capacity cannot be set below the roster', async () => {
  const { provider, batch } = await createEnrolledStudent();
  await enrolStudent(provider, batch);
  const error = await getError(provider, 'PATCH', `/batches/${batch.id}`, { capacity: 1 });
  assert.equal(error.message, 'The capacity can’t be below the 2 students in this batch');
});

test('of a capacity cut and an addition that race, one is refused', async () => {
  const { provider, batch } = await createEnrolledStudent({ capacity: 2 });
  const responses = await Promise.all([
    requestEnrolment(provider, batch, { studentName: 'Diya' }),
    provider.request('PATCH', `/batches/${batch.id}`, { body: { capacity: 1 } }),
  ]);
  assert.equal(responses.filter(({ status }) => status === 409).length, 1);
});

test('an archived batch takes students only after it is restored', async () => {
  const { provider, batch } = await createProviderWithBatch(backend, { archived: true });
  const refusal = await requestEnrolment(provider, batch, { studentName: 'Diya' });
  assert.equal(refusal.body.error.code, 'batch_archived');
  await provider.patch(`/batches/${batch.id}`, { archived: false });
  assert.equal((await requestEnrolment(provider, batch, { studentName: 'Diya' })).status, 201);
});

test('joinedAt defaults to today in the listing’s time zone', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  backend.setTime('2026-01-10T23:45:00Z');
  assert.equal((await enrolStudent(provider, batch)).joinedAt, '2026-01-11');
});

test('a typed phone number is stored in E.164', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const enrolment = await enrolStudent(provider, batch, { studentPhone: '098450-12345' });
  assert.equal(enrolment.studentPhone, '+919845012345');
});

test('an invalid phone number is refused under its field', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const fields = { studentName: 'Diya', studentPhone: '98450' };
  const { body } = await requestEnrolment(provider, batch, fields);
  assert.deepEqual(Object.keys(body.error.fields), ['studentPhone']);
});

test('the same name and phone in a second batch is the same student', async () => {
  const { provider, listing, batch } = await createProviderWithBatch(backend);
  const first = await enrolStudent(provider, batch, { studentPhone: '9845012345' });
  const second = await enrolStudent(provider, await createBatch(provider, listing), {
    studentName: 'aarav  SHARMA',
    studentPhone: '+91 98450 12345',
  });
  assert.equal(second.studentId, first.studentId);
});

test('the same name without a phone is another student', async () => {
  const { provider, batch, enrolment } = await createEnrolledStudent();
  assert.notEqual((await enrolStudent(provider, batch)).studentId, enrolment.studentId);
});

test('a student cannot be added to a batch twice', async () => {
  const { provider, batch, enrolment } = await createEnrolledStudent();
  const { body } = await requestEnrolment(provider, batch, { studentId: enrolment.studentId });
  assert.equal(body.error.code, 'already_enrolled');
});

test('leaving without a date ends the enrolment today', async () => {
  const { provider, enrolmentUrl } = await createEnrolledStudent();
  backend.setTime('2026-06-10T06:00:00Z');
  assert.equal((await provider.patch(enrolmentUrl, { status: 'left' })).leftAt, '2026-06-10');
});

for (const [description, leftAt] of [
  ['before joining', '2026-05-31'],
  ['in the future', '2099-01-01'],
]) {
  test(`a last day ${description} is refused`, async () => {
    const { provider, enrolmentUrl } = await createEnrolledStudent();
    const error = await getError(provider, 'PATCH', enrolmentUrl, { status: 'left', leftAt });
    assert.deepEqual(Object.keys(error.fields), ['leftAt']);
  });
}

test('rejoining later starts a second enrolment', async () => {
  const { provider, batch, enrolment } = await createFormerStudent();
  await enrolStudent(provider, batch, { studentId: enrolment.studentId, joinedAt: '2026-08-01' });
  assert.deepEqual(await listDateRanges(provider, batch), [
    ['2026-08-01', null],
    [JOINED_AT, '2026-06-10'],
  ]);
});

test('rejoining on the last day reopens the enrolment', async () => {
  const { provider, batch, enrolment } = await createFormerStudent();
  await enrolStudent(provider, batch, { studentId: enrolment.studentId, joinedAt: '2026-06-10' });
  assert.deepEqual(await listDateRanges(provider, batch), [[JOINED_AT, null]]);
});

test('reopening an enrolment needs a free seat', async () => {
  const { provider, batch, enrolmentUrl } = await createFormerStudent({ capacity: 1 });
  await enrolStudent(provider, batch);
  const error = await getError(provider, 'PATCH', enrolmentUrl, { status: 'active' });
  assert.equal(error.code, 'batch_full');
});

test('two enrolments of a student in one batch cannot overlap', async () => {
  const { provider, batch, enrolment, enrolmentUrl } = await createFormerStudent();
  await enrolStudent(provider, batch, { studentId: enrolment.studentId, joinedAt: '2026-08-01' });
  const error = await getError(provider, 'PATCH', enrolmentUrl, { leftAt: '2026-08-01' });
  assert.equal(error.code, 'enrolment_overlap');
});

test('a transfer ends one enrolment on the day before the next starts', async () => {
  const { provider, listing, batch, enrolmentUrl } = await createEnrolledStudent();
  const target = await createBatch(provider, listing);
  await provider.post(`${enrolmentUrl}/transfer`, { batchId: target.id, joinedAt: '2026-07-01' });
  assert.deepEqual(await listDateRanges(provider, batch), [[JOINED_AT, '2026-06-30']]);
  assert.deepEqual(await listDateRanges(provider, target), [['2026-07-01', null]]);
});

test('a transfer into a full batch leaves the enrolment unchanged', async () => {
  const { provider, listing, batch, enrolmentUrl } = await createEnrolledStudent();
  const target = await createBatch(provider, listing, { capacity: 1 });
  await enrolStudent(provider, target);
  const error = await getError(provider, 'POST', `${enrolmentUrl}/transfer`, {
    batchId: target.id,
  });
  assert.equal(error.code, 'batch_full');
  assert.deepEqual(await listDateRanges(provider, batch), [[JOINED_AT, null]]);
});

test('a transfer stays within one listing', async () => {
  const { provider, enrolmentUrl } = await createEnrolledStudent();
  const target = await createBatch(provider, await createPublishedListing(backend, provider));
  const error = await getError(provider, 'POST', `${enrolmentUrl}/transfer`, {
    batchId: target.id,
  });
  assert.equal(error.code, 'different_listing');
});

test('the bulk rosters equal the roster of each batch', async () => {
  const { provider, listing } = await createFormerStudent();
  await createBatch(provider, listing);
  const { items } = await provider.get('/rosters');
  assert.equal(items.length, 2);
  for (const { batchId, enrolments } of items) {
    assert.deepEqual(enrolments, await listRoster(provider, { id: batchId }));
  }
});

test('another provider’s batches, enrolments and students are not found', async () => {
  const { batch, enrolment, enrolmentUrl } = await createEnrolledStudent();
  const other = await createEnrolledStudent();
  const studentUrl = `/students/${enrolment.studentId}`;
  for (const [method, url, body] of [
    ['POST', '/batches', batch],
    ['GET', `/batches?listingId=${batch.listingId}`],
    ['GET', `/batches/${batch.id}`],
    ['PATCH', `/batches/${batch.id}`, { archived: true }],
    ['GET', `/batches/${batch.id}/enrolments`],
    ['POST', `/batches/${batch.id}/enrolments`, { studentName: 'Diya' }],
    ['POST', `/batches/${other.batch.id}/enrolments`, { studentId: enrolment.studentId }],
    ['PATCH', enrolmentUrl, { status: 'left' }],
    ['DELETE', enrolmentUrl],
    ['GET', `${enrolmentUrl}/marks-outside?joinedAt=${JOINED_AT}`],
    ['POST', `${enrolmentUrl}/transfer`, { batchId: other.batch.id }],
    ['POST', `${other.enrolmentUrl}/transfer`, { batchId: batch.id }],
    ['GET', `/students?listingId=${batch.listingId}`],
    ['GET', studentUrl],
    ['PATCH', studentUrl, { name: 'Diya' }],
    ['POST', `${studentUrl}/invite`],
    ['DELETE', `${studentUrl}/invite`],
    ['DELETE', `${studentUrl}/learner`],
  ]) {
    const { status } = await other.provider.request(method, url, { body });
    assert.equal(status, 404, `${method} ${url}`);
  }
});
