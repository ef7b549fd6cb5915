import { listEnrolmentsInRange } from '@chalklane/common/attendance/batchMonth';
import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { countMarks, getAttendancePercent, MARKS } from '@chalklane/common/attendance/marks';
import { findCalendarEntry, isEnrolledOn } from '@chalklane/common/attendance/schedule';
import { buildCsv } from '../../platform/documents/csv.js';
import { addMarks } from './batchMonths.js';
import { buildRegisterPdf } from './registerPdf.js';
import { getOwnedSchedule } from './schedules.js';

const getBatchMarks = async (context, user, batchId, range) =>
  (await addMarks(context, [await getOwnedSchedule(context, user, batchId)], range))[0];

const getCellText = (batch, enrolment, date) => {
  if (enrolment.marks[date]) return DAY_STATUSES[enrolment.marks[date]].label;
  const leave = findCalendarEntry(batch, 'leave', date, enrolment.studentId);
  return leave && isEnrolledOn(enrolment, date) ? 'On leave' : '';
};

/** Returns the register as CSV: a row for each student, and a column for each day with a mark. */
export const exportRegisterCsv = async (context, user, batchId, range) => {
  const batch = await getBatchMarks(context, user, batchId, range);
  const enrolments = listEnrolmentsInRange(batch, range);
  const dates = [...new Set(enrolments.flatMap(({ marks }) => Object.keys(marks)))].sort();
  const rows = enrolments.map((enrolment) => {
    const counts = countMarks(Object.values(enrolment.marks));
    const notes = Object.entries(enrolment.notes).map(([date, note]) => `${date}: ${note}`);
    return [
      enrolment.studentName,
      ...dates.map((date) => getCellText(batch, enrolment, date)),
      ...MARKS.map((mark) => counts[mark]),
      getAttendancePercent(counts),
      notes.sort().join('; '),
    ];
  });
  const totalHeadings = MARKS.map((mark) => `Days ${mark}`);
  return buildCsv([['Student', ...dates, ...totalHeadings, 'Attendance %', 'Notes'], ...rows]);
};

export const exportRegisterPdf = async (context, user, batchId, range) =>
  buildRegisterPdf(await getBatchMarks(context, user, batchId, range), range);
