import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { afterEach, test } from 'node:test';
import { MINUTE_MS } from '@chalklane/common/durations';
import {
  createAllRecords,
  PRIVATE_TEXTS,
  PUBLIC_TEXTS,
} from '../../../test/factories/allRecords.js';
import { enrolLearner } from '../../../test/factories/batches.js';
import { createFee, payFee } from '../../../test/factories/fees.js';
import { createLearner, getSignInCode } from '../../../test/factories/users.js';
import { queryRows } from '../../src/platform/database.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

// Every test's records hold the same texts, so one test's must not be found by the next.
afterEach(() => backend.db.raw('truncate users, search_cards, search_entries cascade'));

/** Searches every table, the job queue's too. The bundled places hold no user data. */
const listTablesContaining = async (texts) => {
  const tables = await queryRows(
    backend.db,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker') and tablename not like 'place%'`,
  );
  const matches = [];
  for (const { name } of tables) {
    const rows = JSON.stringify(await queryRows(backend.db, `select * from ${name}`)).toLowerCase();
    matches.push(
      ...texts
        .filter((text) => rows.includes(text.toLowerCase()))
        .map((text) => `${name}: ${text}`),
    );
  }
  return matches;
};

const listStoredFiles = async (uploads) =>
  (await readdir(backend.environment.UPLOADS_DIRECTORY, { recursive: true })).filter((path) =>
    uploads.some(({ id }) => path.includes(id)),
  );

const TRACES = {
  learner: ({ learnerPhoto }) => ({
    texts: [
      ...PUBLIC_TEXTS.learnerName.split(' '),
      PUBLIC_TEXTS.review,
      PRIVATE_TEXTS.learnerPhone,
      PRIVATE_TEXTS.enquiry,
    ],
    uploads: [learnerPhoto],
  }),
  provider: ({ photo, document }) => ({
    texts: [
      ...PUBLIC_TEXTS.providerName.split(' '),
      PUBLIC_TEXTS.about,
      PUBLIC_TEXTS.reply,
      PRIVATE_TEXTS.providerPhone,
      PRIVATE_TEXTS.homeAddress,
      PRIVATE_TEXTS.providerMessage,
      PRIVATE_TEXTS.leadNote,
      PRIVATE_TEXTS.markNote,
      PRIVATE_TEXTS.updateBody,
    ],
    uploads: [photo, document],
  }),
};

for (const [role, listTraces] of Object.entries(TRACES)) {
  test(`no table, job or file holds a trace of a deleted ${role}`, async () => {
    const records = await createAllRecords(backend);
    const { texts, uploads } = listTraces(records);
    texts.push(records[role].user.email);
    for (const text of texts) assert.notDeepEqual(await listTablesContaining([text]), [], text);

    await records[role].delete('/me');
    assert.deepEqual(await listTablesContaining(texts), []);
    await backend.runDueJobs();
    assert.deepEqual(await listStoredFiles(uploads), []);
  });

  test(`the export of a ${role} holds all that they wrote`, async () => {
    const records = await createAllRecords(backend);
    const exportText = JSON.stringify(await records[role].get('/me/export'));
    assert.deepEqual(
      listTraces(records).texts.filter((text) => !exportText.includes(text)),
      [],
    );
  });
}

test('a learner’s export leaves out the provider’s private note', async () => {
  const { learner } = await createAllRecords(backend);
  assert.ok(!JSON.stringify(await learner.get('/me/export')).includes(PRIVATE_TEXTS.leadNote));
});

test('a withdrawn phone number is in none of the provider’s exports and reminders', async () => {
  const { learner, provider, lead, batch, enrolment, today } = await createAllRecords(backend);
  await createFee(provider, enrolment, { dueDate: '2020-01-05' });
  await learner.patch(`/leads/${lead.id}`, { sharePhone: false });
  const registerPath = `/batches/${batch.id}/register.csv?from=${today}&to=${today}`;
  for (const path of [
    '/me/export',
    '/rosters',
    '/fees',
    '/fees/reminders',
    '/fees/ledger.csv',
    registerPath,
  ]) {
    assert.ok(!JSON.stringify(await provider.get(path)).includes(PRIVATE_TEXTS.learnerPhone), path);
  }
});

test('a disconnected account cannot open the student’s calendar, fee or receipt', async () => {
  const { learner, provider, student, enrolment, fee, payment } = await createAllRecords(backend);
  const paths = [
    `/enrolments/${enrolment.id}/attendance?month=2027-01`,
    `/fees/${fee.id}`,
    `/payments/${payment.id}/receipt.pdf`,
  ];
  const listStatuses = () =>
    Promise.all(paths.map(async (path) => (await learner.request('GET', path)).status));
  assert.deepEqual(await listStatuses(), [200, 200, 200]);
  await provider.delete(`/students/${student.id}/learner`);
  assert.deepEqual(await listStatuses(), [404, 404, 404]);
});

test('a disconnect removes that student’s absences and fees from the feed, and no sibling’s', async () => {
  const { learner, provider, batch, student } = await createAllRecords(backend);
  const sibling = await enrolLearner(provider, batch, learner);
  const siblingFee = await payFee(provider, await createFee(provider, sibling));
  await backend.advanceTime(10 * MINUTE_MS);
  await backend.runDueJobs();
  const listFeedPaths = async () =>
    (await learner.get('/notifications')).items
      .filter(({ kind }) => ['absence', 'fee'].includes(kind))
      .map(({ path }) => path);
  assert.equal((await listFeedPaths()).length, 3);
  await provider.delete(`/students/${student.id}/learner`);
  assert.deepEqual(await listFeedPaths(), [`/fees/${siblingFee.id}`]);
});

test('the provider keeps a deleted learner’s register and fees, unlinked', async () => {
  const { learner, provider, batch, enrolment, fee } = await createAllRecords(backend);
  await learner.delete('/me');
  const { items } = await provider.get(`/batches/${batch.id}/enrolments`);
  const { learnerId, studentPhone, attendancePercent } = items.find(
    ({ id }) => id === enrolment.id,
  );
  assert.deepEqual([learnerId, studentPhone, attendancePercent], [null, null, 0]);
  assert.equal((await provider.get(`/fees/${fee.id}`)).balance, fee.balance);
});

test('a learner’s deletion recomputes the rating', async () => {
  const { learner, listing } = await createAllRecords(backend);
  await learner.delete('/me');
  assert.equal((await backend.guest.get(`/listings/${listing.id}`)).ratingCount, 0);
});

test('enrolled learners are told of a provider’s deletion', async () => {
  const { learner, provider } = await createAllRecords(backend);
  await provider.delete('/me');
  assert.equal(
    (await learner.get('/notifications')).items[0].title,
    'Your teacher has left Chalklane',
  );
});

test('the web page deletes nothing without the right code', async () => {
  const learner = await createLearner(backend);
  const { email } = learner.user;
  await backend.guest.post('/delete-account', { email });
  const code = getSignInCode(backend, email) === '000000' ? '111111' : '000000';
  const { body } = await backend.guest.request('POST', '/delete-account/confirm', {
    body: { email, code },
  });
  assert.match(body, /role="alert">That code isn’t right/);
  assert.equal((await learner.request('GET', '/me')).status, 200);
});
