import { randomUUID } from 'node:crypto';
import { getToday } from '@chalklane/backend/platform/clock';
import { shiftDate } from '@chalklane/common/dates';
import { FEMALE_NAMES, generateName, MALE_NAMES } from '../names.js';
import { createRandom } from '../random.js';

const TERM_DAYS = 120;
const EARLIER_TERM_DAYS = 60;

// name, subject, days, start, end, capacity, generated students
const TUTOR_BATCHES = [
  ['Class 10 Maths', 'Maths', [1, 3, 5], '16:30', '18:00', 18, 15],
  ['Class 9 Maths', 'Maths', [1, 3, 5], '18:15', '19:45', 12, 12],
  ['Class 8 Foundation', 'Maths and science', [2, 4], '16:00', '17:30', 15, 10],
  ['Class 10 Science', 'Science', [2, 4], '18:00', '19:30', 16, 13],
  ['Weekend Board Revision', 'Maths and science', [0, 6], '10:00', '12:30', 20, 11],
];
const ARCHIVED_BATCH = ['Bridge Course', 'Maths', [0, 6], '09:00', '10:00', 10, 5];
const INSTITUTE_BATCHES = [
  ['JEE Morning', 'Physics, chemistry, maths', [1, 2, 3, 4, 5, 6], '06:30', '08:00', 30, 19],
  ['NEET Evening', 'Physics, chemistry, biology', [1, 3, 5], '18:30', '20:30', 30, 22],
  ['Class 10 Boards', 'Maths and science', [2, 4, 6], '16:30', '18:00', 25, 14],
  ['Sunday Test Series', 'Mock tests', [0], '09:00', '12:00', 40, 9],
];
const FULL_BATCH_NAME = 'Class 9 Maths';

const LEARNER_CHILDREN = [
  { name: 'Aarav Rao', batchNames: ['Class 10 Maths', 'Weekend Board Revision'] },
  { name: 'Diya Rao', batchNames: ['Class 8 Foundation'] },
];

const buildBatch = (
  listing,
  [name, subject, days, start, end, capacity, studentCount],
  fields,
) => ({
  id: randomUUID(),
  listingId: listing.id,
  name,
  subject,
  days,
  start,
  end,
  capacity,
  studentCount,
  archived: false,
  ...fields,
});

const buildBatches = ({ tutorListing, instituteListings }, createdAt) => [
  ...TUTOR_BATCHES.map((plan) => buildBatch(tutorListing, plan, { createdAt })),
  ...instituteListings.flatMap((listing, index) =>
    INSTITUTE_BATCHES.slice(0, INSTITUTE_BATCHES.length - index).map((plan) =>
      buildBatch(listing, plan, { createdAt, name: `${plan[0]} ${'ABC'[index]}` }),
    ),
  ),
  buildBatch(tutorListing, ARCHIVED_BATCH, {
    createdAt: shiftDate(createdAt, -EARLIER_TERM_DAYS),
    archived: true,
  }),
];

/** Most students join with the batch. In most batches, the last two join late and one has left. */
const pickDates = (random, batch, index) => {
  const { createdAt: joinedAt, studentCount } = batch;
  if (batch.archived) return { joinedAt, leftAt: shiftDate(joinedAt, EARLIER_TERM_DAYS - 1) };
  const midtermDate = shiftDate(joinedAt, random.getInteger(30, TERM_DAYS - 20));
  if (index >= studentCount - 2) return { joinedAt: midtermDate };
  const hasLeft = index === studentCount - 3 && batch.name !== FULL_BATCH_NAME;
  return { joinedAt, leftAt: hasLeft ? midtermDate : null };
};

/** Each student is a row of `students`, with its `enrolments`: `{batch, joinedAt, leftAt?}`. */
const generateStudents = (batches, { parents, tutorListing }) => {
  const random = createRandom('students');
  const usedNames = new Set();
  let linkedCount = 0;

  const generateUniqueName = (parent) => {
    const givenName = random.pickOne([...FEMALE_NAMES, ...MALE_NAMES]);
    const name = parent ? `${givenName} ${parent.name.split(' ')[1]}` : generateName(random);
    if (usedNames.has(name) || name === parent?.name) return generateUniqueName(parent);
    usedNames.add(name);
    return name;
  };

  return batches.flatMap((batch) =>
    Array.from({ length: batch.studentCount }, (_, index) => {
      const isLinked = random.getBoolean(batch.listingId === tutorListing.id ? 0.6 : 0.3);
      const parent = isLinked && !batch.archived ? parents[linkedCount++ % parents.length] : null;
      return {
        listingId: batch.listingId,
        learnerId: parent?.id,
        name: generateUniqueName(parent),
        phone: parent?.phone ?? `+9199001${random.getInteger(10000, 99999)}`,
        enrolments: [{ batch, ...pickDates(random, batch, index) }],
      };
    }),
  );
};

const buildLearnerChildren = (batches, { accounts: { learner }, tutorListing }) =>
  LEARNER_CHILDREN.map(({ name, batchNames }) => ({
    listingId: tutorListing.id,
    learnerId: learner.id,
    name,
    phone: learner.phone,
    enrolments: batches
      .filter((batch) => batchNames.includes(batch.name))
      .map((batch) => ({ batch, joinedAt: batch.createdAt })),
  }));

/** Links the converted `lead` to the learner's child of that name, or enrols a new student. */
const addConvertedStudent = (students, batches, lead) => {
  const { id: leadId, listingId, learnerId } = lead;
  const [parentName, familyName] = lead.learnerName.split(' ');
  const name = `${lead.studentName ?? parentName} ${familyName}`;
  const child = students.find(
    (student) =>
      student.learnerId === learnerId && student.listingId === listingId && student.name === name,
  );
  const batch = batches.findLast((other) => other.listingId === listingId && !other.archived);
  if (child) {
    child.leadId = leadId;
  } else if (batch) {
    const enrolments = [{ batch, joinedAt: lead.updatedAt.slice(0, 10) }];
    students.push({ listingId, learnerId, leadId, name, enrolments });
  }
};

/** Adds `demo.batches` and `demo.enrolments` (rows, with `listingId, learnerId, studentName`). */
export const seedRecords = async (context, demo) => {
  const { db } = context;
  const termStart = shiftDate(getToday(context, demo.tutorListing.timeZone), -TERM_DAYS);
  const batches = buildBatches(demo, termStart);
  const students = [...buildLearnerChildren(batches, demo), ...generateStudents(batches, demo)];
  const convertedLeads = await db('leads')
    .join('users', 'users.id', 'leads.learnerId')
    .where('leads.status', 'converted')
    .select('leads.*', 'users.name as learnerName');
  for (const lead of convertedLeads) addConvertedStudent(students, batches, lead);

  const batchRows = await db('batches')
    .insert(batches.map(({ studentCount, ...batch }) => batch))
    .returning('*');
  const studentsById = new Map(students.map((student) => [randomUUID(), student]));
  await db('students').insert(
    [...studentsById].map(([id, { enrolments, ...row }]) => ({ id, ...row })),
  );
  const enrolmentRows = await db('enrolments')
    .insert(
      [...studentsById].flatMap(([studentId, { leadId, enrolments }]) =>
        enrolments.map(({ batch, ...dates }) => ({
          batchId: batch.id,
          studentId,
          leadId,
          status: dates.leftAt ? 'left' : 'active',
          ...dates,
        })),
      ),
    )
    .returning('*');

  return {
    batches: batchRows,
    enrolments: enrolmentRows.map((enrolment) => {
      const { listingId, learnerId = null, name } = studentsById.get(enrolment.studentId);
      return { ...enrolment, listingId, learnerId, studentName: name };
    }),
  };
};
