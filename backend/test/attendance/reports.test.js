import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  addCalendarEntry,
  createClass,
  createClassWithParent,
  saveDailyMarks,
  saveMark,
} from '../../../test/factories/attendance.js';
import { createBatch } from '../../../test/factories/batches.js';
import { extractPdfText } from '../../../test/support/pdf.js';
import * as personalData from '../../src/apps/attendance/personalData.js';
import { getAttendanceSummary } from '../../src/apps/attendance/service.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

// A Monday.
const TODAY = '2026-06-22';
const JUNE = 'from=2026-06-01&to=2026-06-30';
const MARKS_BY_LETTER = { P: 'present', A: 'absent', L: 'late' };

beforeEach(() => backend.setTime(`${TODAY}T12:00:00+05:30`));

/** Saves one mark for each of `letters` (P, A or L), from 1 June on. */
const saveLetters = (provider, enrolment, letters) =>
  saveDailyMarks(
    provider,
    enrolment,
    '2026-06-01',
    [...letters].map((letter) => MARKS_BY_LETTER[letter]),
  );

/** Creates a class whose students are named after their marks. */
const createMarkedClass = async (...studentNames) => {
  const records = await createClass(backend, { studentNames });
  for (const enrolment of records.enrolments) {
    await saveLetters(records.provider, enrolment, enrolment.studentName);
  }
  return records;
};

const listInsightValues = async (provider, listName, fieldName = 'studentName') =>
  (await provider.get('/attendance/insights'))[listName].items.map((item) => item[fieldName]);

test('registers not taken leave out taken, cancelled and holiday classes, and today’s', async () => {
  const { provider, listing, batch, enrolment } = await createClass(backend, { days: [1, 3, 5] });
  await saveMark(provider, enrolment, '2026-06-10', 'present');
  await addCalendarEntry(provider, { kind: 'cancellation', batchId: batch.id, date: '2026-06-12' });
  await addCalendarEntry(provider, {
    kind: 'holiday',
    listingId: listing.id,
    from: '2026-06-15',
    to: '2026-06-17',
    note: 'Break',
  });
  assert.deepEqual(await listInsightValues(provider, 'missedRegisters', 'date'), [
    '2026-06-19',
    '2026-06-08',
  ]);
});

test('a register whose marks were all cleared counts as not taken', async () => {
  const { provider, enrolment } = await createClass(backend, { days: [5] });
  await saveMark(provider, enrolment, '2026-06-12', 'present');
  for (const mark of ['present', null]) await saveMark(provider, enrolment, '2026-06-19', mark);
  assert.deepEqual(await listInsightValues(provider, 'missedRegisters', 'date'), ['2026-06-19']);
});

test('a batch without students misses no register', async () => {
  const { provider } = await createClass(backend, { studentNames: [] });
  assert.deepEqual(await listInsightValues(provider, 'missedRegisters', 'date'), []);
});

test('students under 75% are listed from five marks on, lowest first', async () => {
  const { provider } = await createMarkedClass('AAAA', 'PLPAA', 'PAPAA', 'PPPLLLAA');
  assert.deepEqual(await listInsightValues(provider, 'lowAttendance'), ['PAPAA', 'PLPAA']);
});

test('the provider’s own threshold is compared with the rounded percentage', async () => {
  const { provider } = await createMarkedClass('PPPPPPPA', 'PPPPPPA');
  await provider.put('/attendance/settings', { thresholdPercent: 88 });
  assert.deepEqual(await listInsightValues(provider, 'lowAttendance'), ['PPPPPPA']);
});

test('three absences in a row are listed until the student attends again', async () => {
  const { provider } = await createMarkedClass('PAAA', 'AAAL', 'APAA');
  assert.deepEqual(await listInsightValues(provider, 'absenceStreaks'), ['PAAA']);
});

test('a student who has left is not listed for follow-up', async () => {
  const { provider, enrolment } = await createMarkedClass('AAAAA');
  await provider.patch(`/enrolments/${enrolment.id}`, { status: 'left', leftAt: '2026-06-10' });
  const { lowAttendance, absenceStreaks } = await provider.get('/attendance/insights');
  assert.deepEqual([lowAttendance.total, absenceStreaks.total], [0, 0]);
});

test('a trend has a percentage for each of six months, and null for one without marks', async () => {
  const { provider, enrolment } = await createMarkedClass('PPA');
  await saveMark(provider, enrolment, '2026-01-01', 'late');
  const [{ months }] = (await provider.get('/attendance/trends')).items;
  assert.deepEqual(
    months.map(({ percent }) => percent),
    [100, null, null, null, null, 67],
  );
});

test('the summary lists today’s classes by time, without cancelled ones or other days’', async () => {
  const { provider, listing, enrolment } = await createClass(backend, { name: 'Evening' });
  await createBatch(provider, listing, { name: 'Morning', start: '07:00', end: '08:00' });
  await createBatch(provider, listing, { name: 'Friday', days: [5] });
  const { id: batchId } = await createBatch(provider, listing, { name: 'Cancelled' });
  await addCalendarEntry(provider, { kind: 'cancellation', batchId, date: TODAY });
  await saveMark(provider, enrolment, TODAY, 'present');
  const { todaySessions } = await getAttendanceSummary(backend.context, [listing]);
  assert.deepEqual(
    todaySessions.map(({ batchName, studentCount, isTaken }) => [batchName, studentCount, isTaken]),
    [
      ['Morning', 0, false],
      ['Evening', 1, true],
    ],
  );
});

test('a deleted student’s marks leave the month’s percentage', async () => {
  const { listing, enrolments } = await createMarkedClass('PA', 'AA');
  await backend.db('students').where({ id: enrolments[1].studentId }).delete();
  assert.equal((await getAttendanceSummary(backend.context, [listing])).monthPercent, 50);
});

test('the pages of a month hold each of the provider’s batches once, and no one else’s', async () => {
  await createClass(backend);
  const { provider, listing, batch } = await createClass(backend);
  const batchIds = [batch.id];
  while (batchIds.length < 12)
    batchIds.push((await createBatch(provider, listing, { name: `Batch ${batchIds.length}` })).id);
  const firstPage = await provider.get('/attendance/months?month=2026-06');
  const lastPage = await provider.get(
    `/attendance/months?month=2026-06&cursor=${firstPage.nextCursor}`,
  );
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ batchId }) => batchId),
    batchIds.sort(),
  );
});

test('the CSV has a byte order mark, a column for each marked day, and totals', async () => {
  const { provider, batch } = await createMarkedClass('PAL');
  assert.equal(
    await provider.get(`/batches/${batch.id}/register.csv?${JUNE}`),
    '\uFEFFStudent,2026-06-01,2026-06-02,2026-06-03,Days present,Days absent,Days late,Attendance %,Notes\r\n' +
      'PAL,Present,Absent,Late,1,1,1,67,\r\n',
  );
});

test('a name that starts like a formula stays text in the CSV', async () => {
  const { provider, batch } = await createClass(backend, { studentNames: ['=SUM(A1:A9)'] });
  assert.match(
    await provider.get(`/batches/${batch.id}/register.csv?${JUNE}`),
    /^"'=SUM\(A1:A9\)",/m,
  );
});

test('the PDF holds the batch, the month, and each student’s marks and totals', async () => {
  const { provider, batch } = await createMarkedClass('PAL');
  const { bytes } = await provider.request('GET', `/batches/${batch.id}/register.pdf?${JUNE}`);
  assert.match(await extractPdfText(bytes), /Class 10 Maths June 2026.*PAL P A L 1 1 1 67%/s);
});

test('a PDF of more than a year is refused', async () => {
  const { provider, batch } = await createClass(backend);
  const { body } = await provider.request(
    'GET',
    `/batches/${batch.id}/register.pdf?from=2025-01-01&to=${TODAY}`,
  );
  assert.equal(body.error.message, 'Choose a year or less');
});

test('a month’s corrections are sent to the provider and not to the parent', async () => {
  const { provider, batch, parent, child } = await createClassWithParent(backend);
  await saveLetters(provider, child, 'A');
  await saveLetters(provider, child, 'L');
  const providerMonth = await provider.get(`/batches/${batch.id}/attendance?month=2026-06`);
  const parentMonth = await parent.get(`/enrolments/${child.id}/attendance?month=2026-06`);
  assert.equal(providerMonth.markChanges[0].previousMark, 'absent');
  assert.equal(parentMonth.markChanges, undefined);
});

test('My classes lists the parent’s own child alone, with percentage and next class', async () => {
  const { provider, parent, child } = await createClassWithParent(backend);
  await saveLetters(provider, child, 'PPLA');
  const { items } = await parent.get('/my/classes');
  assert.deepEqual(
    items.map(({ studentName, attendancePercent, nextClass }) => [
      studentName,
      attendancePercent,
      nextClass.date,
    ]),
    [['Diya Nair', 75, TODAY]],
  );
});

test('a parent cannot open another child’s calendar', async () => {
  const { parent, enrolment } = await createClassWithParent(backend);
  const { status } = await parent.request(
    'GET',
    `/enrolments/${enrolment.id}/attendance?month=2026-06`,
  );
  assert.equal(status, 404);
});

test('a parent’s calendar holds nothing of a classmate and none of the provider’s notes', async () => {
  const { provider, parent, child, enrolment } = await createClassWithParent(backend);
  for (const student of [child, enrolment]) {
    await saveMark(provider, student, '2026-06-01', 'late', { note: 'Private' });
    await addCalendarEntry(provider, {
      kind: 'leave',
      enrolmentId: student.id,
      from: TODAY,
      to: TODAY,
      note: 'Private',
    });
  }
  const batchMonth = await parent.get(`/enrolments/${child.id}/attendance?month=2026-06`);
  assert.deepEqual(batchMonth.enrolments[0].marks, { '2026-06-01': 'late' });
  assert.doesNotMatch(JSON.stringify(batchMonth), new RegExp(`Private|${enrolment.studentId}`));
});

test('a parent’s data export holds their child’s marks alone, without notes', async () => {
  const { provider, parent, child, enrolment } = await createClassWithParent(backend);
  for (const student of [child, enrolment])
    await saveMark(provider, student, TODAY, 'late', { note: 'Private' });
  assert.deepEqual(await personalData.exportPersonalData(backend.context, parent.user), {
    attendance: [
      {
        batchName: 'Class 10 Maths',
        studentName: 'Diya Nair',
        enrolmentId: child.id,
        date: TODAY,
        mark: 'late',
      },
    ],
  });
});

test('a provider’s data export holds the marks and their history', async () => {
  const { provider, enrolment } = await createMarkedClass('A');
  await saveLetters(provider, enrolment, 'P');
  const { attendance, attendanceChanges } = await provider.get('/me/export');
  assert.deepEqual([attendance[0].mark, attendanceChanges[0].previousMark], ['present', 'absent']);
});

test('a data export that is streamed in several parts holds each mark once', async () => {
  const studentNames = Array.from({ length: 21 }, (_, index) => `Student ${index}`);
  const { provider, batch, enrolments } = await createClass(backend, { studentNames });
  const marks = enrolments.map(({ id }) => ({ enrolmentId: id, mark: 'present' }));
  await provider.put('/attendance', { batchId: batch.id, date: TODAY, marks });
  const { attendance } = await provider.get('/me/export');
  assert.deepEqual(attendance.map(({ studentName }) => studentName).sort(), studentNames.sort());
});

test('a provider is told how many marks deletion removes', async () => {
  const { provider } = await createMarkedClass('PA', 'L');
  const [{ count }] = await personalData.countPersonalData(backend.context, provider.user);
  assert.equal(count, 3);
});

test('deleting a provider’s data removes their holidays', async () => {
  const { provider, listing } = await createClass(backend);
  await addCalendarEntry(provider, {
    kind: 'holiday',
    listingId: listing.id,
    from: TODAY,
    to: TODAY,
    note: 'My wedding',
  });
  await personalData.deletePersonalData(backend.context, provider.user);
  assert.deepEqual(await backend.db('calendarEntries').where({ listingId: listing.id }), []);
});
