import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addCalendarEntry,
  buildMarkBody,
  createClass,
  getMarksByName,
  listRegister,
  saveDailyMarks,
  saveMark,
} from '../../../test/factories/attendance.js';
import { createBatch, enrolStudent, listRoster } from '../../../test/factories/batches.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

const DATE = '2026-06-08';

const getPercent = async ({ provider, batch }, enrolment) =>
  (await listRoster(provider, batch)).find(({ id }) => id === enrolment.id).attendancePercent;

const listHistory = async ({ provider, batch }) => {
  const { items } = await provider.get(`/attendance/changes?batchId=${batch.id}&date=${DATE}`);
  return items.map(({ previousMark, mark }) => [previousMark, mark]);
};

const sendMarks = (provider, body) => provider.request('PUT', '/attendance', { body });

test('at 05:15 in Kolkata, the listing’s day is stored although it is yesterday in UTC', async () => {
  backend.setTime('2026-01-10T23:45:00Z');
  const { provider, enrolment } = await createClass(backend);
  const { items } = await saveMark(provider, enrolment, '2026-01-11', 'present');
  assert.deepEqual([items[0].date, items[0].mark], ['2026-01-11', 'present']);
});

test('the day after the listing’s today is refused', async () => {
  backend.setTime('2026-01-10T23:45:00Z');
  const { provider, enrolment } = await createClass(backend);
  const { status, body } = await sendMarks(
    provider,
    buildMarkBody(enrolment, '2026-01-12', 'present'),
  );
  assert.deepEqual([status, body.error.code], [409, 'future_date']);
});

test('opening a register stores nothing', async () => {
  const records = await createClass(backend);
  await listRegister(records.provider, records.batch, DATE);
  assert.equal(await getPercent(records, records.enrolment), null);
});

test('a student who joins for the last four of ten classes and attends three has 75%', async () => {
  const records = await createClass(backend);
  const { provider, batch, enrolment } = records;
  await saveDailyMarks(provider, enrolment, '2026-06-01', Array(10).fill('present'));
  const newcomer = await enrolStudent(provider, batch, {
    studentName: 'B',
    joinedAt: '2026-06-07',
  });
  await saveDailyMarks(provider, newcomer, '2026-06-07', [
    'present',
    'absent',
    'present',
    'present',
  ]);
  assert.equal(await getPercent(records, newcomer), 75);
});

test('a past register lists a student who has since left, and not one who joined later', async () => {
  const { provider, batch, enrolment } = await createClass(backend, { studentNames: ['A'] });
  await provider.patch(`/enrolments/${enrolment.id}`, { status: 'left', leftAt: '2026-06-10' });
  await enrolStudent(provider, batch, { studentName: 'B', joinedAt: '2026-06-15' });
  assert.deepEqual(await getMarksByName(provider, batch, '2026-06-08'), { A: null });
});

test('two present, one late, one absent and one day on leave make 75%', async () => {
  const records = await createClass(backend);
  const { provider, enrolment } = records;
  await saveDailyMarks(provider, enrolment, '2026-06-04', ['present', 'present', 'late', 'absent']);
  await addCalendarEntry(provider, {
    kind: 'leave',
    enrolmentId: enrolment.id,
    from: DATE,
    to: DATE,
  });
  assert.equal(await getPercent(records, enrolment), 75);
});

test('one student’s marks in a morning and an evening batch are both kept', async () => {
  const { provider, listing, batch } = await createClass(backend, { studentNames: [] });
  const eveningBatch = await createBatch(provider, listing, { name: 'Evening' });
  const student = { studentName: 'A', studentPhone: '+919845012345', joinedAt: DATE };
  await saveMark(provider, await enrolStudent(provider, batch, student), DATE, 'present');
  await saveMark(provider, await enrolStudent(provider, eveningBatch, student), DATE, 'absent');
  assert.deepEqual(await getMarksByName(provider, batch, DATE), { A: 'present' });
  assert.deepEqual(await getMarksByName(provider, eveningBatch, DATE), { A: 'absent' });
});

test('a save overwrites the rows that it names and leaves the others', async () => {
  const { provider, batch, enrolments } = await createClass(backend, { studentNames: ['A', 'B'] });
  for (const enrolment of enrolments) await saveMark(provider, enrolment, DATE, 'present');
  await saveMark(provider, enrolments[1], DATE, 'late');
  assert.deepEqual(await getMarksByName(provider, batch, DATE), { A: 'present', B: 'late' });
});

test('a null mark clears the day from the percentage', async () => {
  const records = await createClass(backend);
  await saveDailyMarks(records.provider, records.enrolment, DATE, ['absent', 'present']);
  await saveMark(records.provider, records.enrolment, DATE, null);
  assert.equal(await getPercent(records, records.enrolment), 100);
});

test('the history holds each replaced value, newest first, and no repeat of the same one', async () => {
  const records = await createClass(backend);
  for (const mark of ['absent', 'late', 'late', null]) {
    await saveMark(records.provider, records.enrolment, DATE, mark);
  }
  assert.deepEqual(await listHistory(records), [
    ['late', null],
    ['absent', 'late'],
  ]);
});

test('a save without a note keeps the stored note', async () => {
  const { provider, enrolment } = await createClass(backend);
  await saveMark(provider, enrolment, DATE, 'absent', { note: 'बुखार, "102°" \\ {x}' });
  const { items } = await saveMark(provider, enrolment, DATE, 'late');
  assert.equal(items[0].note, 'बुखार, "102°" \\ {x}');
});

test('a repeated Idempotency-Key does not undo a later correction', async () => {
  const { provider, enrolment } = await createClass(backend);
  const sendFirstSave = () =>
    provider.put('/attendance', buildMarkBody(enrolment, DATE, 'absent'), {
      'Idempotency-Key': 'first',
    });
  await sendFirstSave();
  await saveMark(provider, enrolment, DATE, 'present');
  assert.equal((await sendFirstSave()).items[0].mark, 'present');
});

test('racing saves leave totals that equal the stored marks', async () => {
  const records = await createClass(backend);
  const { provider, batch, enrolment } = records;
  const marks = ['present', 'absent', null, 'late', 'absent', 'present', null, 'absent'];
  await Promise.all(marks.map((mark) => saveMark(provider, enrolment, DATE, mark)));
  const [{ mark }] = await listRegister(provider, batch, DATE);
  const expectedPercent = mark && (mark === 'absent' ? 0 : 100);
  assert.equal(await getPercent(records, enrolment), expectedPercent);
});

test('a mark before a student joined refuses the whole save and names the student', async () => {
  const { provider, batch, enrolment } = await createClass(backend, { studentNames: ['A'] });
  const newcomer = await enrolStudent(provider, batch, {
    studentName: 'Zoya',
    joinedAt: '2026-06-15',
  });
  const marks = [enrolment, newcomer].map(({ id }) => ({ enrolmentId: id, mark: 'present' }));
  const { body } = await sendMarks(provider, { batchId: batch.id, date: DATE, marks });
  assert.equal(body.error.message, 'Zoya was not in this batch on Mon, 8 Jun');
  assert.deepEqual(await getMarksByName(provider, batch, DATE), { A: null });
});

test('a save from a stale roster keeps the mark of a student who has left, and skips a deleted one', async () => {
  const { provider, batch, enrolment } = await createClass(backend, { studentNames: ['A'] });
  await provider.patch(`/enrolments/${enrolment.id}`, { status: 'left', leftAt: '2026-06-01' });
  const marks = [enrolment.id, randomUUID()].map((enrolmentId) => ({
    enrolmentId,
    mark: 'present',
  }));
  await provider.put('/attendance', {
    batchId: batch.id,
    date: DATE,
    marks,
    allowStaleRoster: true,
  });
  assert.deepEqual(await getMarksByName(provider, batch, DATE), { A: 'present' });
});

test('a provider cannot mark another provider’s student through a batch of their own', async () => {
  const { provider, batch } = await createClass(backend);
  const other = await createClass(backend);
  const body = { ...buildMarkBody(other.enrolment, DATE, 'absent'), batchId: batch.id };
  assert.equal((await sendMarks(provider, body)).status, 404);
  await sendMarks(provider, { ...body, allowStaleRoster: true });
  assert.equal(await getPercent(other, other.enrolment), null);
});

test('two marks for one student in a save are bad input', async () => {
  const { provider, enrolment } = await createClass(backend);
  const body = buildMarkBody(enrolment, DATE, 'present');
  const { status } = await sendMarks(provider, { ...body, marks: [...body.marks, ...body.marks] });
  assert.equal(status, 400);
});

test('a later joining date keeps an earlier mark visible and counted', async () => {
  const records = await createClass(backend, { studentNames: ['A'] });
  const { provider, batch, enrolment } = records;
  await saveMark(provider, enrolment, DATE, 'present');
  await provider.patch(`/enrolments/${enrolment.id}`, { joinedAt: '2026-06-15' });
  assert.deepEqual(await getMarksByName(provider, batch, DATE), { A: 'present' });
  assert.equal(await getPercent(records, enrolment), 100);
});

test('marks that a changed enrolment date clears stay in the history', async () => {
  const records = await createClass(backend);
  const { provider, enrolment } = records;
  await saveMark(provider, enrolment, DATE, 'present');
  await provider.patch(`/enrolments/${enrolment.id}`, { joinedAt: '2026-06-15', clearMarks: true });
  assert.deepEqual(await listHistory(records), [['present', null]]);
});

test('a full batch of 500 with the longest notes in Devanagari is one save', async () => {
  const { provider, listing, batch } = await createClass(backend, {
    studentNames: [],
    capacity: 500,
  });
  const students = await backend
    .db('students')
    .insert(Array(500).fill({ listingId: listing.id, name: 'A' }), 'id');
  const enrolments = await backend.db('enrolments').insert(
    students.map(({ id }) => ({ batchId: batch.id, studentId: id, joinedAt: DATE })),
    'id',
  );
  const marks = enrolments.map(({ id }) => ({
    enrolmentId: id,
    mark: 'late',
    note: 'क'.repeat(200),
  }));
  const { items } = await provider.put('/attendance', { batchId: batch.id, date: DATE, marks });
  assert.equal(items.filter(({ mark }) => mark === 'late').length, 500);
});

test('every read of a batch is "Not found" to another provider', async () => {
  const { batch, enrolment, listing } = await createClass(backend);
  const { provider: otherProvider } = await createClass(backend);
  const paths = [
    `/attendance?batchId=${batch.id}&date=${DATE}`,
    `/attendance/changes?batchId=${batch.id}&date=${DATE}`,
    `/attendance/insights?listingId=${listing.id}`,
    `/attendance/trends?listingId=${listing.id}`,
    `/batches/${batch.id}/attendance?month=2026-06`,
    `/batches/${batch.id}/register.csv?from=${DATE}&to=${DATE}`,
    `/batches/${batch.id}/register.pdf?from=${DATE}&to=${DATE}`,
    `/enrolments/${enrolment.id}/attendance?month=2026-06`,
    `/listings/${listing.id}/holidays`,
  ];
  for (const path of paths)
    assert.equal((await otherProvider.request('GET', path)).status, 404, path);
});
