/** Decides what an import does with each row. The preview and the import share this one plan. */
import { countFreeSeats, getNameKey } from '@chalklane/common/batches';
import { formatDateWithYear } from '@chalklane/common/dates';
import { formatCount } from '@chalklane/common/text';

const getStudentKey = ({ studentName, studentPhone }) =>
  `${getNameKey(studentName)}:${studentPhone}`;

const markDuplicates = (rows) => {
  const firstLines = new Map();
  return rows.map((row) => {
    if (row.outcome) return row;
    const firstLine = firstLines.get(getStudentKey(row));
    if (firstLine) return { ...row, outcome: 'duplicate', message: `Same as line ${firstLine}` };
    firstLines.set(getStudentKey(row), row.line);
    return row;
  });
};

/** Groups the latest enrolment of each student by name. `roster` lists a student's latest first. */
const groupByName = (roster) => {
  const enrolmentsByName = new Map();
  for (const enrolment of roster) {
    const nameKey = getNameKey(enrolment.studentName);
    const group = enrolmentsByName.get(nameKey) ?? [];
    if (group.at(-1)?.studentId !== enrolment.studentId) group.push(enrolment);
    enrolmentsByName.set(nameKey, group);
  }
  return enrolmentsByName;
};

const hasSamePhone = (row, enrolment) => row.studentPhone === enrolment.studentPhone;

const lacksPhone = (row, enrolment) => !row.studentPhone || !enrolment.studentPhone;

const describeEnrolment = ({ status, leftAt }) =>
  status === 'active'
    ? { outcome: 'enrolled', message: null }
    : {
        outcome: 'left',
        message: `Left on ${formatDateWithYear(leftAt)}. Use Rejoin on the student’s page.`,
      };

/** Within one batch a name is enough when either side has no phone. Equal phones are paired first. */
const markRosterMembers = (rows, roster) => {
  const unmatchedByName = groupByName(roster);
  const matchRow = (row, isMatch) => {
    if (row.outcome) return row;
    const candidates = unmatchedByName.get(getNameKey(row.studentName)) ?? [];
    const index = candidates.findIndex((enrolment) => isMatch(row, enrolment));
    if (index === -1) return row;
    const [enrolment] = candidates.splice(index, 1);
    return { ...row, joinedAt: enrolment.joinedAt, ...describeEnrolment(enrolment) };
  };
  return rows.map((row) => matchRow(row, hasSamePhone)).map((row) => matchRow(row, lacksPhone));
};

const assignSeats = (rows, { batch, students, defaultJoinedAt }) => {
  const studentsByKey = new Map(
    students.map((student) => [
      getStudentKey({ studentName: student.name, studentPhone: student.phone }),
      student,
    ]),
  );
  const fullMessage = `The batch’s capacity is ${formatCount(batch.capacity, 'student')}`;
  let freeSeatCount = countFreeSeats(batch);
  return rows.map((row) => {
    if (row.outcome) return row;
    if (freeSeatCount <= 0) return { ...row, outcome: 'full', message: fullMessage };
    freeSeatCount -= 1;
    const student = studentsByKey.get(getStudentKey(row));
    const joinedAt = row.joinedAt ?? defaultJoinedAt;
    return { ...row, joinedAt, student, outcome: student ? 'existing' : 'new' };
  });
};

/**
 * Gives each RosterRow its outcome. A row whose outcome is `existing` also gets its `student`.
 * @param {object} state the `batch`, its `roster`, the listing's `students` who have one of the
 *   rows' phones, and the `defaultJoinedAt`
 */
export const assignOutcomes = (rows, state) =>
  assignSeats(markRosterMembers(markDuplicates(rows), state.roster), state);
