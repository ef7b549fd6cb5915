import {
  markUpdatesRead,
  notifyUpdateRecipients,
  sendUpdate,
} from '@chalklane/backend/apps/updates/service';
import { HOUR_MS } from '@chalklane/common/durations';
import { createRandom } from '../random.js';

const UNREAD_AGE_HOURS = 24;

// age in hours, batch name (null for all students), title, body
const TUTOR_UPDATES = [
  [
    430,
    null,
    'Parent meetings next week',
    'I’d like ten minutes with each family to go over the term so far. Message me with a time that suits you, any weekday after 8 pm.',
  ],
  [
    220,
    'Class 8 Foundation',
    'Bring a geometry box',
    'We start constructions in the next class. Everyone needs a compass, a protractor and a sharp pencil.',
  ],
  [
    122,
    'Class 10 Science',
    'Electricity worksheet',
    'Please finish questions 1 to 14 before we meet. We’ll solve the circuit diagrams together.',
  ],
  [
    51,
    'Weekend Board Revision',
    'Full mock paper this weekend',
    'We’ll write a full paper under exam conditions. Please arrive ten minutes early, with a water bottle.',
  ],
  [
    3,
    'Class 10 Maths',
    'Trigonometry test in the next class',
    'It covers identities, and heights and distances: 25 marks in 45 minutes. The solved examples in the textbook are the best preparation.',
  ],
];
const INSTITUTE_UPDATES = [
  [
    170,
    null,
    'Test results are ready',
    'Answer sheets from the fortnightly test can be collected at the front desk. Teachers will go through the common mistakes in class.',
  ],
  [
    20,
    null,
    'Doubt desk open longer',
    'Until the exams, the doubt desk stays open for an hour after every evening batch. No booking is needed.',
  ],
];

/** Sends each update through the service, with the clock set back to its time. */
export const seedRecords = async (context, demo) => {
  const random = createRandom('updates');
  const readIdsByLearner = new Map();

  const seedUpdate = async (listing, [ageHours, batchName, title, body]) => {
    const sentAt = new Date(context.clock.now() - ageHours * HOUR_MS);
    const pastContext = { ...context, clock: { now: () => sentAt }, pushGateway: null };
    const batchId = demo.batches.find(({ name }) => name === batchName)?.id;
    const fields = { listingId: listing.id, batchId, title, body };
    const updateId = await sendUpdate(pastContext, { id: listing.ownerId }, fields);
    await notifyUpdateRecipients(pastContext, { updateId });

    const isRecent = ageHours < UNREAD_AGE_HOURS;
    for (const { learnerId } of await context.db('updateRecipients').where({ updateId })) {
      const isDemoLearner = learnerId === demo.accounts.learner.id;
      const isRead = isDemoLearner ? !isRecent : random.getBoolean(isRecent ? 0.5 : 0.85);
      if (isRead)
        readIdsByLearner.set(learnerId, [...(readIdsByLearner.get(learnerId) ?? []), updateId]);
    }
  };

  for (const update of TUTOR_UPDATES) await seedUpdate(demo.tutorListing, update);
  for (const listing of demo.instituteListings) {
    for (const update of INSTITUTE_UPDATES) await seedUpdate(listing, update);
  }
  for (const [id, updateIds] of readIdsByLearner) await markUpdatesRead(context, { id }, updateIds);
};
