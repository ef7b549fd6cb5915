import { shiftDate } from '@chalklane/common/dates';
import { createProviderWithBatch, enrolLearner, enrolStudent } from './batches.js';
import { createLearner } from './users.js';

const TERM_START = '2020-01-01';

/** Creates a provider whose batch has met since 2020, with one enrolment for each of `studentNames`. */
export const createClass = async (
  backend,
  { studentNames = ['Aarav Sharma'], ...batchFields } = {},
) => {
  const { provider, listing, batch } = await createProviderWithBatch(backend, batchFields);
  await backend.db('batches').where({ id: batch.id }).update({ createdAt: TERM_START });
  const enrolments = [];
  for (const studentName of studentNames) {
    enrolments.push(await enrolStudent(provider, batch, { studentName, joinedAt: TERM_START }));
  }
  return { provider, listing, batch, enrolments, enrolment: enrolments[0] };
};

/** Like `createClass`, with one more enrolment, `child`, that is linked to the learner `parent`. */
export const createClassWithParent = async (backend, fields) => {
  const records = await createClass(backend, fields);
  const parent = await createLearner(backend);
  const child = await enrolLearner(records.provider, records.batch, parent, {
    studentName: 'Diya Nair',
    joinedAt: TERM_START,
  });
  return { ...records, parent, child };
};

export const buildMarkBody = (enrolment, date, mark, fields) => ({
  batchId: enrolment.batchId,
  date,
  marks: [{ enrolmentId: enrolment.id, mark, ...fields }],
});

export const saveMark = (provider, ...markArguments) =>
  provider.put('/attendance', buildMarkBody(...markArguments));

/** Saves `marks` on consecutive days, starting with `firstDate`. */
export const saveDailyMarks = async (provider, enrolment, firstDate, marks) => {
  for (const [index, mark] of marks.entries()) {
    await saveMark(provider, enrolment, shiftDate(firstDate, index), mark);
  }
};

export const listRegister = async (provider, batch, date) =>
  (await provider.get(`/attendance?batchId=${batch.id}&date=${date}`)).items;

/** Returns the register of `date` as marks by student name. */
export const getMarksByName = async (provider, batch, date) =>
  Object.fromEntries(
    (await listRegister(provider, batch, date)).map(({ studentName, mark }) => [studentName, mark]),
  );

export const addCalendarEntry = (provider, entry) => provider.post('/calendar-entries', entry);
