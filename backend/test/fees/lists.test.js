import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@chalklane/common/durations';
import Papa from 'papaparse';
import { createBatch, enrolStudent } from '../../../test/factories/batches.js';
import {
  createFee,
  createFeeParties,
  createPartiesWithFee,
  payFee,
} from '../../../test/factories/fees.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const PAST_DATE = '2020-01-05';

const listFeeIds = async (provider, query) =>
  (await provider.get(`/fees?${query}`)).items.map(({ id }) => id);

const listAllPages = async (client, path) => {
  const items = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

const createManyFees = (provider, enrolment, feeCount) =>
  provider.post('/fees/bulk', {
    amount: 100,
    dueDate: PAST_DATE,
    dues: Array.from({ length: feeCount }, () => ({ id: randomUUID(), enrolmentId: enrolment.id })),
  });

const readLedger = async (provider, query = '') =>
  Papa.parse(await provider.get(`/fees/ledger.csv?${query}`), {
    header: true,
    skipEmptyLines: true,
  }).data;

const listReminders = async (learner) =>
  (await learner.get('/notifications')).items.filter(({ title }) => title.includes('reminder'));

test('the list is filtered by status, batch, month, student and name', async () => {
  const { provider, listing, fee } = await createPartiesWithFee(backend);
  const batch = await createBatch(provider, listing, { name: 'Science' });
  const enrolment = await enrolStudent(provider, batch, { studentName: 'Diya Rao' });
  const overdueFee = await createFee(provider, enrolment, { dueDate: '2020-01-31' });
  for (const query of [
    'status=overdue',
    `batchId=${batch.id}`,
    'month=2020-01',
    `studentId=${enrolment.studentId}`,
    'q=IYA',
  ]) {
    assert.deepEqual(await listFeeIds(provider, query), [overdueFee.id], query);
  }
  assert.deepEqual(await listFeeIds(provider, ''), [fee.id, overdueFee.id]);
});

test('a search for a wildcard character matches it as text', async () => {
  const { provider } = await createPartiesWithFee(backend);
  assert.deepEqual(await listFeeIds(provider, 'q=%25'), []);
});

test('another provider’s batch as a filter reveals nothing', async () => {
  const other = await createPartiesWithFee(backend);
  await payFee(other.provider, other.fee, { amount: 100 });
  const { provider } = await createFeeParties(backend);
  const { items, totals } = await provider.get(`/fees?batchId=${other.batch.id}`);
  assert.deepEqual([items, totals[0].due, totals[0].collected], [[], 0, 0]);
});

test('pages follow the due date and then the name, with no record missed or repeated', async () => {
  const { provider, batch } = await createFeeParties(backend);
  for (const studentName of ['zoya', 'Bhavna', 'arjun']) {
    const enrolment = await enrolStudent(provider, batch, { studentName });
    await createFee(provider, enrolment, { dueDate: PAST_DATE, note: 'old' });
    await createFee(provider, enrolment, { note: 'new' });
  }
  const listLabels = async (query) =>
    (await listAllPages(provider, `/fees?pageSize=2${query}`))
      .map(({ note, studentName }) => `${note} ${studentName}`)
      .join(', ');
  const oldLabels = 'old arjun, old Bhavna, old zoya';
  const newLabels = 'new arjun, new Bhavna, new zoya';
  assert.equal(await listLabels('&status=unpaid'), `${oldLabels}, ${newLabels}`);
  assert.equal(await listLabels(''), `${newLabels}, ${oldLabels}`);
});

test('a renamed student’s records sort by the new name', async () => {
  const { provider, batch, enrolment, fee } = await createPartiesWithFee(backend);
  const otherEnrolment = await enrolStudent(provider, batch, { studentName: 'Diya Rao' });
  const otherFee = await createFee(provider, otherEnrolment);
  await provider.patch(`/students/${enrolment.studentId}`, { name: 'Zubin Sharma' });
  assert.deepEqual(await listFeeIds(provider, ''), [otherFee.id, fee.id]);
});

test('a search that matches over a hundred students finds the same records', async () => {
  const { provider, listing, batch, fee } = await createPartiesWithFee(backend);
  await createFee(provider, await enrolStudent(provider, batch, { studentName: 'Diya Rao' }));
  await backend
    .db('students')
    .insert(Array(120).fill({ listingId: listing.id, name: 'Dev Sharma' }));
  assert.deepEqual(await listFeeIds(provider, 'q=SHARMA'), [fee.id]);
});

test('a learner pages through all dues and all payments', async () => {
  const { provider, learner, enrolment } = await createFeeParties(backend);
  const { dues } = await createManyFees(provider, enrolment, 23);
  for (const due of dues) await payFee(provider, due, { amount: 1 });
  for (const path of ['/my/fees?', '/my/payments?']) {
    const items = await listAllPages(learner, path);
    assert.deepEqual([items.length, new Set(items.map(({ id }) => id)).size], [23, 23]);
  }
});

test('the ledger gives each record’s amounts in major units, with its receipts', async () => {
  const { provider, fee } = await createPartiesWithFee(backend, { amount: 102435 });
  await payFee(provider, fee, { amount: 80000, discount: 2400, method: 'upi', paidAt: PAST_DATE });
  const [row] = await readLedger(provider);
  assert.deepEqual(
    [row.Student, row.Amount, row.Paid, row.Discount, row.Balance, row.Receipts],
    ['Aarav Sharma', '1024.35', '800', '24', '200.35', 'No. 0001: 800, UPI, 2020-01-05'],
  );
});

test('a note is not a formula in the ledger', async () => {
  const { provider } = await createPartiesWithFee(backend, { note: '=SUM(A1:A9)' });
  assert.equal((await readLedger(provider))[0].For, "'=SUM(A1:A9)");
});

test('a ledger that is streamed in several parts holds every matching record', async () => {
  const { provider, enrolment } = await createPartiesWithFee(backend);
  for (let index = 0; index < 5; index += 1) await createManyFees(provider, enrolment, 450);
  const rows = await readLedger(provider, 'status=overdue');
  assert.equal(rows.filter(({ Student }) => Student === 'Aarav Sharma').length, 2250);
});

test('the count before a deletion stops at 10,000 records', async () => {
  const { provider, fee } = await createPartiesWithFee(backend);
  const columns =
    'enrolment_id, listing_id, batch_id, student_id, sort_name, amount, currency, due_date, status';
  await backend.db.raw(
    `insert into fee_records (${columns})
     select ${columns} from fee_records, generate_series(1, 10000) where id = ?`,
    [fee.id],
  );
  const { removals } = await provider.get('/me/deletion');
  assert.ok(removals.includes('At least 10,000 fee records'), removals.join());
});

test('the data export gives each party their own records', async () => {
  const { provider, learner, batch } = await createPartiesWithFee(backend);
  await createFee(provider, await enrolStudent(provider, batch));
  const countExportedFees = async (client) => (await client.get('/me/export')).feeRecords.length;
  assert.deepEqual([await countExportedFees(provider), await countExportedFees(learner)], [2, 1]);
});

test('a reminder reaches the learner’s feed with the balance, and opens the record', async () => {
  const { provider, learner, fee } = await createPartiesWithFee(backend, { dueDate: PAST_DATE });
  await payFee(provider, fee, { amount: 80000 });
  await provider.post(`/fees/${fee.id}/reminder`);
  const [{ body, path }] = await listReminders(learner);
  assert.match(body, /^₹1,200 for Aarav Sharma \(Class 10 Maths\) was due on 5 Jan 2020/);
  assert.equal(path, `/fees/${fee.id}`);
});

test('racing reminders reach the learner once a day', async () => {
  const { provider, learner, fee } = await createPartiesWithFee(backend, { dueDate: PAST_DATE });
  const paths = [`/fees/${fee.id}/reminder`, '/fees/reminders'];
  const sendReminders = () =>
    Promise.all([...paths, ...paths].map((path) => provider.request('POST', path, { body: {} })));
  await sendReminders();
  assert.equal((await listReminders(learner)).length, 1);
  await backend.advanceTime(DAY_MS);
  await sendReminders();
  assert.equal((await listReminders(learner)).length, 2);
});

test('reminding all covers overdue records only, and names the students without the app', async () => {
  const { provider, learner, batch, enrolment } = await createPartiesWithFee(backend);
  await createFee(provider, enrolment, { dueDate: PAST_DATE });
  const unlinkedEnrolment = await enrolStudent(provider, batch, { studentName: 'Diya Rao' });
  const unlinkedFee = await createFee(provider, unlinkedEnrolment, { dueDate: PAST_DATE });
  assert.equal((await provider.get('/fees/reminders')).readyCount, 1);
  assert.deepEqual(await provider.post('/fees/reminders', {}), {
    readyCount: 0,
    remindedCount: 1,
    withoutAppCount: 1,
    feesWithoutApp: [unlinkedFee],
  });
  assert.equal((await listReminders(learner)).length, 1);
});

test('a settled fee, or a student without the app, gets no reminder', async () => {
  const { provider, batch, fee } = await createPartiesWithFee(backend);
  const unlinkedFee = await createFee(provider, await enrolStudent(provider, batch));
  await payFee(provider, fee);
  const getErrorCode = async ({ id }) =>
    (await provider.request('POST', `/fees/${id}/reminder`)).body.error.code;
  assert.equal(await getErrorCode(fee), 'already_settled');
  assert.equal(await getErrorCode(unlinkedFee), 'no_app');
});
