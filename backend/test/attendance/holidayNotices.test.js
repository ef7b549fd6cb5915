import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addCalendarEntry, createClassWithParent } from '../../../test/factories/attendance.js';
import { enrolLearner } from '../../../test/factories/batches.js';
import { listFeedTexts } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const NOTICE_TIME = '2027-01-12T18:00:00+05:30';
const EXPECTED_NOTICE =
  'Holiday: Pongal | No classes on Thu, 14 Jan – Fri, 15 Jan, at Bright Minds Tuition';

beforeEach(() => backend.setTime('2027-01-04T12:00:00+05:30'));

const createClassWithHoliday = async (batchFields) => {
  const records = await createClassWithParent(backend, batchFields);
  const holiday = await addCalendarEntry(records.provider, {
    kind: 'holiday',
    listingId: records.listing.id,
    from: '2027-01-14',
    to: '2027-01-15',
    note: 'Pongal',
  });
  return { ...records, holiday };
};

const runJobAt = (instant) => {
  backend.setTime(instant);
  return backend.runJob('announceHolidays');
};

const listNotices = (parent) => listFeedTexts(parent, 'schedule');

test('a holiday is not announced before 6 pm two days ahead, in the listing’s zone', async () => {
  const { parent } = await createClassWithHoliday();
  await runJobAt('2027-01-12T17:55:00+05:30');
  assert.deepEqual(await listNotices(parent), []);
});

test('a holiday is announced once, however often the job runs', async () => {
  const { parent } = await createClassWithHoliday();
  await Promise.all([runJobAt(NOTICE_TIME), runJobAt(NOTICE_TIME)]);
  assert.deepEqual(await listNotices(parent), [EXPECTED_NOTICE]);
});

test('a parent of two gets one notice', async () => {
  const { provider, batch, parent } = await createClassWithHoliday();
  await enrolLearner(provider, batch, parent, { studentName: 'Kabir Nair' });
  await runJobAt(NOTICE_TIME);
  assert.deepEqual(await listNotices(parent), [EXPECTED_NOTICE]);
});

test('a parent whose child has no class on those days is not told', async () => {
  const { parent } = await createClassWithHoliday({ days: [0, 3, 6] });
  await runJobAt(NOTICE_TIME);
  assert.deepEqual(await listNotices(parent), []);
});

test('a holiday that has ended is not announced', async () => {
  const { parent } = await createClassWithHoliday();
  await runJobAt('2027-01-16T00:05:00+05:30');
  assert.deepEqual(await listNotices(parent), []);
});

test('removing an announced holiday tells the parent', async () => {
  const { provider, parent, holiday } = await createClassWithHoliday();
  await runJobAt(NOTICE_TIME);
  await provider.delete(`/calendar-entries/${holiday.id}`);
  assert.match((await listNotices(parent))[0], /^Holiday called off: Pongal \| Classes as usual/);
});

test('removing a holiday before its notice tells no one', async () => {
  const { provider, parent, holiday } = await createClassWithHoliday();
  await provider.delete(`/calendar-entries/${holiday.id}`);
  assert.deepEqual(await listNotices(parent), []);
});
