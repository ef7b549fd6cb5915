import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatch, enrolStudent } from '../../../test/factories/batches.js';
import { createFee, createFeeParties, payFee } from '../../../test/factories/fees.js';
import { createUserClient } from '../../../test/factories/users.js';
import { restoreUser, suspendUser } from '../../src/apps/accounts/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const setKolkataDate = (date) => backend.setTime(`${date}T00:00:30+05:30`);

const getFeeStatus = async (provider, fee) => (await provider.get(`/fees/${fee.id}`)).status;

const setMonthlyFee = (provider, batch, fields) =>
  provider.put(`/batches/${batch.id}/monthly-fee`, { amount: 250000, dueDay: 10, ...fields });

/** Creates one student, whose batch has had a monthly fee since 3 January 2027. */
const createBilledParties = async (feeFields) => {
  setKolkataDate('2027-01-03');
  const parties = await createFeeParties(backend);
  await setMonthlyFee(parties.provider, parties.batch, feeFields);
  return parties;
};

const createBilledBatch = async (provider, listing, name) => {
  const batch = await createBatch(provider, listing, { name });
  await setMonthlyFee(provider, batch, { dueDay: 25 });
  return batch;
};

const transferStudent = (provider, enrolment, batch, joinedAt) =>
  provider.post(`/enrolments/${enrolment.id}/transfer`, { batchId: batch.id, joinedAt });

const raiseDuesOn = async (date) => {
  setKolkataDate(date);
  await backend.runJob('raiseMonthlyDues');
};

const listUnpaidValues = async (provider, property = 'dueDate') =>
  (await provider.get('/fees?status=unpaid')).items.map((fee) => fee[property]);

test('a record becomes overdue at its own listing’s midnight', async () => {
  backend.setTime('2027-01-10T12:00:00Z');
  const statusGetters = [];
  for (const timeZone of ['Asia/Kathmandu', 'Asia/Kolkata', 'America/Los_Angeles']) {
    const { provider, enrolment } = await createFeeParties(backend, { timeZone });
    const fee = await createFee(provider, enrolment, { dueDate: '2027-01-10' });
    statusGetters.push(() => getFeeStatus(provider, fee));
  }
  const listStatusesAt = async (instant) => {
    backend.setTime(instant);
    await backend.runJob('markOverdueFees');
    return Promise.all(statusGetters.map((getStatus) => getStatus()));
  };
  assert.deepEqual(await listStatusesAt('2027-01-10T18:15:00Z'), ['overdue', 'due', 'due']);
  assert.deepEqual(await listStatusesAt('2027-01-11T07:45:00Z'), ['overdue', 'overdue', 'due']);
  assert.deepEqual(await listStatusesAt('2027-01-11T08:00:00Z'), Array(3).fill('overdue'));
});

test('a change of the listing’s time zone decides at once what is overdue', async () => {
  setKolkataDate('2027-01-11');
  const { provider, listing, enrolment } = await createFeeParties(backend);
  const fee = await createFee(provider, enrolment, { dueDate: '2027-01-10' });
  const getStatusIn = async (timeZone) => {
    await provider.patch(`/listings/${listing.id}`, { timeZone });
    return getFeeStatus(provider, fee);
  };
  assert.equal(await getStatusIn('Europe/London'), 'due');
  assert.equal(await getStatusIn('Asia/Kolkata'), 'overdue');
});

test('concurrent overdue runs after downtime mark every unpaid record and no paid one', async () => {
  setKolkataDate('2027-01-03');
  const { provider, enrolment } = await createFeeParties(backend);
  for (const dueDate of ['2027-01-04', '2027-01-19', '2027-01-20']) {
    await createFee(provider, enrolment, { dueDate });
  }
  const paidFee = await payFee(
    provider,
    await createFee(provider, enrolment, { dueDate: '2027-01-04' }),
  );
  setKolkataDate('2027-01-20');
  await Promise.all(Array.from({ length: 3 }, () => backend.runJob('markOverdueFees')));
  assert.deepEqual(await listUnpaidValues(provider, 'status'), ['overdue', 'overdue', 'due']);
  assert.equal(await getFeeStatus(provider, paidFee), 'paid');
});

test('a monthly fee starts with the current month, and its first due is not already overdue', async () => {
  setKolkataDate('2026-11-05');
  const { provider, batch } = await createFeeParties(backend);
  setKolkataDate('2027-01-20');
  await setMonthlyFee(provider, batch);
  const { items } = await provider.get('/fees');
  assert.deepEqual(
    items.map(({ note, dueDate, status }) => [note, dueDate, status]),
    [['January 2027 fee', '2027-01-20', 'due']],
  );
});

test('concurrent runs raise a month once', async () => {
  const { provider } = await createBilledParties();
  await Promise.all(Array.from({ length: 4 }, () => raiseDuesOn('2027-02-01')));
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10', '2027-02-10']);
});

test('due day 31 falls on the last day of a short month', async () => {
  const { provider } = await createBilledParties({ dueDay: 31 });
  await raiseDuesOn('2027-02-01');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-31', '2027-02-28']);
});

test('a month that was lost to downtime is raised afterwards', async () => {
  const { provider } = await createBilledParties();
  await raiseDuesOn('2027-03-02');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10', '2027-02-10', '2027-03-10']);
});

test('a student’s own amount replaces the batch’s, and zero raises nothing', async () => {
  const { provider, batch, enrolment } = await createFeeParties(backend);
  await enrolStudent(provider, batch, { studentName: 'Diya Rao' });
  const scholar = await enrolStudent(provider, batch, { studentName: 'Kabir Das' });
  const overrides = [
    { enrolmentId: enrolment.id, amount: 180000 },
    { enrolmentId: scholar.id, amount: 0 },
  ];
  await setMonthlyFee(provider, batch, { overrides });
  assert.deepEqual(await listUnpaidValues(provider, 'amount'), [180000, 250000]);
});

test('an amount for a student of another batch is refused, and nothing is stored', async () => {
  const { provider, batch } = await createFeeParties(backend);
  const overrides = [{ enrolmentId: (await createFeeParties(backend)).enrolment.id, amount: 0 }];
  const { status } = await provider.request('PUT', `/batches/${batch.id}/monthly-fee`, {
    body: { amount: 250000, dueDay: 10, overrides },
  });
  assert.equal(status, 400);
  assert.deepEqual((await provider.get('/monthly-fees')).items, []);
});

test('a changed amount applies from the next month', async () => {
  const { provider, batch } = await createBilledParties();
  await setMonthlyFee(provider, batch, { amount: 300000 });
  await raiseDuesOn('2027-02-01');
  assert.deepEqual(await listUnpaidValues(provider, 'amount'), [250000, 300000]);
});

test('a student who joins after the due day owes from the joining date', async () => {
  const { provider, batch } = await createBilledParties();
  await enrolStudent(provider, batch, { joinedAt: '2027-01-18' });
  await raiseDuesOn('2027-01-17');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10']);
  await raiseDuesOn('2027-01-18');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10', '2027-01-18']);
});

test('a joining date in an earlier month is not billed backwards', async () => {
  const { provider, batch } = await createBilledParties();
  await raiseDuesOn('2027-02-01');
  await enrolStudent(provider, batch, { joinedAt: '2026-12-01' });
  await raiseDuesOn('2027-02-02');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10', '2027-02-10', '2027-02-10']);
});

test('a student who has left gets no new due', async () => {
  const { provider, enrolment } = await createBilledParties();
  await provider.patch(`/enrolments/${enrolment.id}`, { status: 'left' });
  await raiseDuesOn('2027-02-01');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10']);
});

test('a monthly fee whose first month is the next one skips this month', async () => {
  const { provider } = await createBilledParties({ firstMonth: '2027-02' });
  await raiseDuesOn('2027-01-31');
  await raiseDuesOn('2027-02-01');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-02-10']);
});

test('a first month in the past does not bill backwards', async () => {
  const { provider } = await createBilledParties({ firstMonth: '2026-11' });
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10']);
});

test('the months for which a batch was archived are never billed', async () => {
  const { provider, batch } = await createBilledParties();
  await provider.patch(`/batches/${batch.id}`, { archived: true });
  await raiseDuesOn('2027-02-01');
  setKolkataDate('2027-03-01');
  await provider.patch(`/batches/${batch.id}`, { archived: false });
  await raiseDuesOn('2027-03-01');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10', '2027-03-10']);
});

test('the months for which a provider was suspended are never billed', async () => {
  const { provider } = await createBilledParties();
  await suspendUser(backend.context, provider.user.id);
  await raiseDuesOn('2027-02-01');
  await restoreUser(backend.context, provider.user.id);
  await raiseDuesOn('2027-03-01');
  const restoredProvider = await createUserClient(backend, provider.user.email);
  assert.deepEqual(await listUnpaidValues(restoredProvider), ['2027-01-10', '2027-03-10']);
});

test('transfers bring no second due for that month', async () => {
  const { provider, listing, enrolment } = await createBilledParties();
  const morningBatch = await createBilledBatch(provider, listing, 'Morning');
  const eveningBatch = await createBilledBatch(provider, listing, 'Evening');
  setKolkataDate('2027-01-20');
  const morningEnrolment = await transferStudent(provider, enrolment, morningBatch, '2027-01-08');
  await transferStudent(provider, morningEnrolment, eveningBatch, '2027-01-20');
  await raiseDuesOn('2027-01-20');
  await raiseDuesOn('2027-02-01');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10', '2027-02-25']);
});

test('a second batch is billed, also in the month of a transfer', async () => {
  const { provider, listing, enrolment } = await createBilledParties();
  await transferStudent(provider, enrolment, await createBilledBatch(provider, listing, 'Evening'));
  await raiseDuesOn('2027-01-04');
  const scienceBatch = await createBilledBatch(provider, listing, 'Science');
  await enrolStudent(provider, scienceBatch, { studentId: enrolment.studentId });
  await raiseDuesOn('2027-01-04');
  assert.deepEqual(await listUnpaidValues(provider, 'batchName'), ['Class 10 Maths', 'Science']);
});

test('a removed due is not raised again, also if the fee is switched off and on', async () => {
  const { provider, batch } = await createBilledParties();
  const [feeId] = await listUnpaidValues(provider, 'id');
  await provider.delete(`/fees/${feeId}`);
  await raiseDuesOn('2027-01-04');
  await provider.delete(`/batches/${batch.id}/monthly-fee`);
  await setMonthlyFee(provider, batch);
  assert.deepEqual(await listUnpaidValues(provider), []);
});

test('a stopped monthly fee keeps its dues and raises no more', async () => {
  const { provider, batch } = await createBilledParties();
  await provider.delete(`/batches/${batch.id}/monthly-fee`);
  await raiseDuesOn('2027-02-01');
  assert.deepEqual(await listUnpaidValues(provider), ['2027-01-10']);
});

test('another provider cannot stop a monthly fee', async () => {
  const { provider, batch } = await createBilledParties();
  const stranger = (await createFeeParties(backend)).provider;
  assert.equal((await stranger.request('DELETE', `/batches/${batch.id}/monthly-fee`)).status, 404);
  assert.equal((await provider.get('/monthly-fees')).items.length, 1);
});
