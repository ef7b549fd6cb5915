import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildBatchMonth,
  buildCalendarEntry,
  buildEnrolment,
} from '../../test/factories/batchMonth.js';
import {
  applyMarks,
  deriveLaterMonth,
  findSession,
  getDayStatus,
  getEnrolmentDayStatus,
  listRegisterRows,
} from '../src/attendance/batchMonth.js';
import { describeMarkChange } from '../src/attendance/markChanges.js';
import { getAttendancePercent, isUnderThreshold } from '../src/attendance/marks.js';
import { findNextClass, getDayPlan } from '../src/attendance/schedule.js';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const FRIDAY = '2027-01-15';

const withEntries = (...calendarEntries) => buildBatchMonth({ calendarEntries });

const withEnrolment = (fields) => buildBatchMonth({ enrolments: [buildEnrolment(fields)] });

test('a half percent rounds up, also where a float falls just short of it', () => {
  assert.equal(getAttendancePercent({ attendedCount: 23, markedCount: 40 }), 58);
});

test('there is no percentage without marks', () => {
  assert.equal(getAttendancePercent({ attendedCount: 0, markedCount: 0 }), null);
});

test('the threshold applies from five marks on', () => {
  const results = [4, 5].map((markedCount) =>
    isUnderThreshold({ attendedCount: 1, markedCount }, 75),
  );
  assert.deepEqual(results, [false, true]);
});

test('an unmarked class is missed, due or upcoming, by its date', () => {
  assert.deepEqual(
    [MONDAY, TUESDAY, WEDNESDAY, FRIDAY].map((date) =>
      getDayStatus(buildBatchMonth(), date, WEDNESDAY),
    ),
    ['missed', 'none', 'due', 'upcoming'],
  );
});

test('a class before the batch was created is not missed', () => {
  assert.equal(getDayStatus(buildBatchMonth({ createdOn: TUESDAY }), MONDAY, FRIDAY), 'none');
});

test('a class whose only student is on leave is not missed', () => {
  const leave = buildCalendarEntry('leave', MONDAY, { studentId: buildEnrolment().studentId });
  assert.equal(getDayStatus(withEntries(leave), MONDAY, FRIDAY), 'none');
});

test('a stored mark stays visible on a holiday', () => {
  const enrolment = buildEnrolment({ marks: { [MONDAY]: 'late' } });
  const batchMonth = withEntries(buildCalendarEntry('holiday', MONDAY));
  assert.equal(getEnrolmentDayStatus(batchMonth, enrolment, MONDAY, FRIDAY), 'late');
});

test('an extra class takes place on a holiday, at its own time', () => {
  const times = { start: '07:00', end: '08:00' };
  const batchMonth = withEntries(
    buildCalendarEntry('holiday', MONDAY),
    buildCalendarEntry('extra', MONDAY, times),
  );
  assert.deepEqual(getDayPlan(batchMonth, MONDAY).times, times);
});

test('marks on an unscheduled day make it a session', () => {
  assert.equal(
    findSession(withEnrolment({ marks: { [TUESDAY]: 'present' } }), TUESDAY).isTaken,
    true,
  );
});

test('a student is on the register on their last day, and not after it', () => {
  const batchMonth = withEnrolment({ leftAt: MONDAY });
  assert.deepEqual(
    [MONDAY, TUESDAY].map((date) => listRegisterRows(batchMonth, date).length),
    [1, 0],
  );
});

test('the next class skips one that has ended and one that is cancelled', () => {
  const batchMonth = withEntries(buildCalendarEntry('cancellation', WEDNESDAY));
  assert.equal(
    findNextClass(batchMonth, buildEnrolment(), { today: MONDAY, time: '17:30' }).date,
    FRIDAY,
  );
});

test('applying the same marks twice counts them once', () => {
  const marks = [{ enrolmentId: buildEnrolment().enrolmentId, mark: 'late', note: '' }];
  const [enrolment] = applyMarks(
    applyMarks(buildBatchMonth(), MONDAY, marks),
    MONDAY,
    marks,
  ).enrolments;
  assert.deepEqual([enrolment.markedCount, enrolment.attendedCount], [1, 1]);
});

test('a derived month keeps the totals and has no marks', () => {
  const batchMonth = withEnrolment({ marks: { [MONDAY]: 'present' }, markedCount: 9 });
  const [enrolment] = deriveLaterMonth(batchMonth, '2027-02').enrolments;
  assert.deepEqual([enrolment.marks, enrolment.markedCount], [{}, 9]);
});

test('a change to a note alone is described without the mark', () => {
  assert.equal(
    describeMarkChange({ previousMark: 'late', previousNote: 'Bus', mark: 'late', note: '' }),
    'Note removed: “Bus”',
  );
});
