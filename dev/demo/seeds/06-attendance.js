import { getToday } from '@chalklane/backend/platform/clock';
import { getDayPlan, isExpectedOn } from '@chalklane/common/attendance/schedule';
import { getDayOfWeek, listDates, shiftDate } from '@chalklane/common/dates';
import { createRandom } from '../random.js';

const NOTES = {
  absent: ['Fever', 'School function', 'Out of town', 'Parent called', 'Dentist'],
  late: ['Bus was late', 'Came from practice', 'Heavy rain'],
};
const IRREGULAR_STUDENT_INTERVAL = 14;
const LONG_ABSENCE_INTERVAL = 29;
const LONG_ABSENCE_LENGTH = 3;

/** Returns the first day from `date` on for which `isClassDay` matches the batch's weekly days. */
const findDay = (batch, date, isClassDay = true) =>
  listDates(date, shiftDate(date, 6)).find(
    (day) => batch.days.includes(getDayOfWeek(day)) === isClassDay,
  );

const buildEntry = ({ from, to = from, batchId = null, studentId = null, ...fields }) => ({
  from,
  to,
  batchId,
  studentId,
  ...fields,
});

const buildCalendarEntries = ({ batches, enrolments, tutorListing, instituteListings }, today) => {
  const getDate = (dayOffset) => shiftDate(today, dayOffset);
  const holidays = [tutorListing, ...instituteListings].flatMap(({ id: listingId }) => [
    { kind: 'holiday', listingId, from: getDate(-45), to: getDate(-41), note: 'Mid-term break' },
    {
      kind: 'holiday',
      listingId,
      from: getDate(12),
      to: getDate(14),
      note: 'Study break before school exams',
    },
  ]);
  const listingId = tutorListing.id;
  const tutorBatches = batches.filter((batch) => batch.listingId === listingId && !batch.archived);
  const [batch] = tutorBatches;
  const leaves = tutorBatches.map(({ id }) => ({
    kind: 'leave',
    listingId,
    studentId: enrolments.filter(({ batchId }) => batchId === id)[3].studentId,
    from: getDate(-2),
    to: getDate(4),
    note: 'Travelling with family',
  }));
  const classFields = { listingId, batchId: batch.id };
  return [
    ...holidays,
    ...leaves.filter((_, index) => index % 2 === 0),
    {
      ...classFields,
      kind: 'cancellation',
      from: findDay(batch, getDate(-8)),
      note: 'Power cut in the building',
    },
    {
      ...classFields,
      kind: 'extra',
      from: findDay(batch, getDate(3), false),
      start: '06:30',
      end: '07:30',
      note: 'Doubts on trigonometry before the unit test',
    },
  ].map(buildEntry);
};

const pickMark = (random, absenceRate) => {
  if (random.getBoolean(absenceRate)) return 'absent';
  return random.getBoolean(0.06) ? 'late' : 'present';
};

const generateMarks = (random, enrolment, index, dates) => {
  const absenceRate = (index + 1) % IRREGULAR_STUDENT_INTERVAL === 0 ? 0.35 : 0.06;
  const hasStoppedComing = (index + 1) % LONG_ABSENCE_INTERVAL === 0;
  return dates.map((date, dateIndex) => {
    const isRecent = dateIndex >= dates.length - LONG_ABSENCE_LENGTH;
    const mark = hasStoppedComing && isRecent ? 'absent' : pickMark(random, absenceRate);
    const note = NOTES[mark] && random.getBoolean(0.3) ? random.pickOne(NOTES[mark]) : '';
    return { enrolmentId: enrolment.id, batchId: enrolment.batchId, date, mark, note };
  });
};

/** Marks every class up to yesterday, except the latest one of each fourth batch. */
export const seedRecords = async (context, demo) => {
  const today = getToday(context, demo.tutorListing.timeZone);
  const random = createRandom('attendance');
  const entries = buildCalendarEntries(demo, today);
  await context.db('calendarEntries').insert(entries);

  const marks = demo.batches.flatMap((batch, batchIndex) => {
    const calendarEntries = entries.filter(
      ({ listingId, batchId }) =>
        listingId === batch.listingId && (batchId ?? batch.id) === batch.id,
    );
    const schedule = { ...batch, calendarEntries };
    const dates = listDates(batch.createdAt.slice(0, 10), shiftDate(today, -1)).filter(
      (date) => getDayPlan(schedule, date).times,
    );
    if (batchIndex % 4 === 1) dates.pop();
    return demo.enrolments.flatMap((enrolment, index) => {
      if (enrolment.batchId !== batch.id) return [];
      const expectedDates = dates.filter((date) => isExpectedOn(schedule, enrolment, date));
      return generateMarks(random, enrolment, index, expectedDates);
    });
  });
  await context.db.raw(
    `insert into attendance (enrolment_id, batch_id, date, mark, note, marked_at)
     select *, date + time '13:00' from json_to_recordset(:marks)
       as m("enrolmentId" uuid, "batchId" uuid, date date, mark text, note text)`,
    { marks: JSON.stringify(marks) },
  );
  return {};
};
