import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@chalklane/common/durations';
import {
  addCalendarEntry,
  createClass,
  createClassWithParent,
  getMarksByName,
  listRegister,
  saveDailyMarks,
  saveMark,
} from '../../../test/factories/attendance.js';
import { createBatch, enrolLearner, enrolStudent } from '../../../test/factories/batches.js';
import { listFeedTexts } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const TODAY = '2026-06-08';
const TOMORROW = '2026-06-09';

beforeEach(() => backend.setTime(`${TODAY}T12:00:00+05:30`));

const runJobsAfter = async (minuteCount) => {
  await backend.advanceTime(minuteCount * MINUTE_MS);
  await backend.runDueJobs();
};

const buildHoliday = (listing, fields) => ({
  kind: 'holiday',
  listingId: listing.id,
  from: TODAY,
  to: TODAY,
  note: 'Summer break',
  ...fields,
});

const getRefusal = async (provider, body) =>
  (await provider.request('POST', '/calendar-entries', { body })).body.error;

test('ten minutes after an absence, the parent is told the child, the batch and the date', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await saveMark(provider, child, TODAY, 'absent');
  await runJobsAfter(10);
  assert.deepEqual(await listFeedTexts(parent, 'absence'), [
    'Diya Nair was absent | Class 10 Maths on Mon, 8 Jun, at Bright Minds Tuition',
  ]);
});

test('an alerted absence that a holiday clears is corrected', async () => {
  const { provider, listing, parent, child } = await createClassWithParent(backend);
  await saveMark(provider, child, TODAY, 'absent');
  await runJobsAfter(10);
  await addCalendarEntry(provider, buildHoliday(listing, { clearMarks: true }));
  const [latestAlert] = await listFeedTexts(parent, 'absence');
  assert.match(latestAlert, /^Correction: Diya Nair is no longer marked absent/);
});

test('an absence corrected within ten minutes sends no alert', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await saveMark(provider, child, TODAY, 'absent');
  await runJobsAfter(9);
  await saveMark(provider, child, TODAY, 'present');
  await runJobsAfter(2);
  assert.deepEqual(await listFeedTexts(parent, 'absence'), []);
});

test('an absence that is marked anew gets ten minutes of its own', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await saveMark(provider, child, TODAY, 'absent');
  await runJobsAfter(8);
  for (const mark of ['present', 'absent']) await saveMark(provider, child, TODAY, mark);
  await runJobsAfter(3);
  assert.equal((await listFeedTexts(parent, 'absence')).length, 0);
  await runJobsAfter(8);
  assert.equal((await listFeedTexts(parent, 'absence')).length, 1);
});

test('filling in past weeks sends no alert', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await saveDailyMarks(provider, child, '2026-05-31', Array(7).fill('absent'));
  await runJobsAfter(11);
  assert.deepEqual(await listFeedTexts(parent, 'absence'), []);
});

test('a parent who was alerted is told of a later correction', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await saveMark(provider, child, TODAY, 'absent');
  await runJobsAfter(11);
  await saveMark(provider, child, TODAY, 'late');
  assert.match((await listFeedTexts(parent, 'absence'))[0], /^Correction: Diya Nair was late/);
});

test('a parent who turned absences off in Settings gets no alert', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await parent.put('/my/absence-alerts', { enabled: false });
  await saveMark(provider, child, TODAY, 'absent');
  await runJobsAfter(11);
  assert.deepEqual(await listFeedTexts(parent, 'absence'), []);
});

test('a holiday that covers marks asks what to do, with their number', async () => {
  const { provider, listing, enrolment } = await createClass(backend);
  await saveDailyMarks(provider, enrolment, '2026-06-06', ['present', 'absent', 'late']);
  const { code, markCount } = await getRefusal(
    provider,
    buildHoliday(listing, { from: '2026-06-07' }),
  );
  assert.deepEqual([code, markCount], ['covers_marks', 2]);
});

for (const [clearMarks, expectedMark] of [
  [false, 'present'],
  [true, null],
]) {
  test(`a holiday with clearMarks ${clearMarks} leaves the mark ${expectedMark}`, async () => {
    const { provider, listing, batch, enrolment } = await createClass(backend, {
      studentNames: ['A'],
    });
    await saveMark(provider, enrolment, TODAY, 'present');
    await addCalendarEntry(provider, buildHoliday(listing, { clearMarks }));
    assert.deepEqual(await getMarksByName(provider, batch, TODAY), { A: expectedMark });
  });
}

test('a leave clears the marks of its own student only', async () => {
  const { provider, batch, enrolments } = await createClass(backend, { studentNames: ['A', 'B'] });
  for (const enrolment of enrolments) await saveMark(provider, enrolment, TODAY, 'absent');
  await addCalendarEntry(provider, {
    kind: 'leave',
    enrolmentId: enrolments[0].id,
    from: TODAY,
    to: TODAY,
    clearMarks: true,
  });
  assert.deepEqual(await getMarksByName(provider, batch, TODAY), { A: null, B: 'absent' });
});

test('a leave shows in the student’s other batch', async () => {
  const { provider, listing, batch } = await createClass(backend, { studentNames: [] });
  const otherBatch = await createBatch(provider, listing, { name: 'Science' });
  const student = { studentName: 'A', studentPhone: '+919845012345' };
  const { id: enrolmentId } = await enrolStudent(provider, batch, student);
  await enrolStudent(provider, otherBatch, student);
  await addCalendarEntry(provider, { kind: 'leave', enrolmentId, from: TODAY, to: TODAY });
  assert.equal((await listRegister(provider, otherBatch, TODAY))[0].onLeave, true);
});

test('a holiday that overlaps another is refused with that one’s name', async () => {
  const { provider, listing } = await createClass(backend);
  await addCalendarEntry(provider, buildHoliday(listing));
  const { message } = await getRefusal(provider, buildHoliday(listing, { to: TOMORROW }));
  assert.equal(message, 'These days overlap “Summer break” (Mon, 8 Jun)');
});

test('a holiday that ends before it starts is refused under its last day', async () => {
  const { provider, listing } = await createClass(backend);
  const { fields } = await getRefusal(provider, buildHoliday(listing, { from: TOMORROW }));
  assert.deepEqual(fields, { to: 'The last day can’t be before the first' });
});

test('a parent of two in a cancelled class is told once, with the reason', async () => {
  const { provider, batch, parent } = await createClassWithParent(backend);
  await enrolLearner(provider, batch, parent, { studentName: 'Dev Nair' });
  await addCalendarEntry(provider, {
    kind: 'cancellation',
    batchId: batch.id,
    date: TOMORROW,
    note: 'Power cut',
  });
  assert.deepEqual(await listFeedTexts(parent, 'schedule'), [
    'Class cancelled: Class 10 Maths | Tue, 9 Jun, 4:00 – 5:30 pm, at Bright Minds Tuition. Power cut',
  ]);
});

test('cancelling a past class tells no one', async () => {
  const { provider, batch, parent } = await createClassWithParent(backend);
  await addCalendarEntry(provider, { kind: 'cancellation', batchId: batch.id, date: '2026-06-07' });
  assert.deepEqual(await listFeedTexts(parent, 'schedule'), []);
});

test('cancelling a class of an archived batch tells no one', async () => {
  const { provider, batch, parent } = await createClassWithParent(backend);
  await provider.patch(`/batches/${batch.id}`, { archived: true });
  await addCalendarEntry(provider, { kind: 'cancellation', batchId: batch.id, date: TODAY });
  assert.deepEqual(await listFeedTexts(parent, 'schedule'), []);
});

test('students are told when a cancelled class is restored', async () => {
  const { provider, batch, parent } = await createClassWithParent(backend);
  const { id } = await addCalendarEntry(provider, {
    kind: 'cancellation',
    batchId: batch.id,
    date: TODAY,
  });
  await provider.delete(`/calendar-entries/${id}`);
  assert.match((await listFeedTexts(parent, 'schedule'))[0], /^Class back on: Class 10 Maths/);
});

test('an extra class becomes the learner’s next class', async () => {
  const { provider, batch, parent } = await createClassWithParent(backend, { days: [5] });
  const extraClass = { date: TOMORROW, start: '07:00', end: '08:00' };
  await addCalendarEntry(provider, { kind: 'extra', batchId: batch.id, ...extraClass });
  assert.deepEqual((await parent.get('/my/classes')).items[0].nextClass, extraClass);
});

test('an extra class on a day that has a class is refused', async () => {
  const { provider, batch } = await createClass(backend);
  const extraClass = {
    kind: 'extra',
    batchId: batch.id,
    date: TODAY,
    start: '07:00',
    end: '08:00',
  };
  assert.equal((await getRefusal(provider, extraClass)).code, 'class_exists');
});

test('a day without a class cannot be cancelled', async () => {
  const { provider, batch } = await createClass(backend, { days: [5] });
  const { code } = await getRefusal(provider, {
    kind: 'cancellation',
    batchId: batch.id,
    date: TODAY,
  });
  assert.equal(code, 'no_class');
});

test('neither another provider nor a parent can change the calendar', async () => {
  const { provider, listing, batch, parent, child } = await createClassWithParent(backend);
  const { id } = await addCalendarEntry(provider, buildHoliday(listing));
  const entries = [
    buildHoliday(listing),
    { kind: 'leave', enrolmentId: child.id, from: TODAY, to: TODAY },
    { kind: 'cancellation', batchId: batch.id, date: TOMORROW },
  ];
  for (const client of [parent, (await createClass(backend)).provider]) {
    for (const entry of entries) assert.equal((await getRefusal(client, entry)).code, 'not_found');
    assert.equal((await client.request('DELETE', `/calendar-entries/${id}`)).status, 404);
  }
});
