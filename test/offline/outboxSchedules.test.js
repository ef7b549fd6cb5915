/** The app's outbox against the real server. OUTBOX_SEED and OUTBOX_RUNS try other schedules. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDate } from '@chalklane/common/dates';
import fc from 'fast-check';
import { setUpBackend } from '../../backend/test/setUpBackend.js';
import { buildRegisterWrite } from '../../frontend/src/offline/queuedMarks.js';
import { createClass, listRegister } from '../factories/attendance.js';
import { FAULT_NAMES, SimulatedPhone } from './SimulatedPhone.js';

const backend = await setUpBackend();

const PROPERTY_OPTIONS = {
  seed: Number(process.env.OUTBOX_SEED ?? 20270111),
  numRuns: Number(process.env.OUTBOX_RUNS ?? 200),
};
const DAYS_PER_SCHEDULE = 2;

const stepArbitrary = fc.record({
  dayIndex: fc.nat(DAYS_PER_SCHEDULE - 1),
  studentIndexes: fc.subarray([0, 1], { minLength: 1 }),
  mark: fc.constantFrom('present', 'absent', 'late'),
  nextAction: fc.constantFrom('none', 'flush', 'restart', 'deliverDelayedRequests'),
});

const buildWrite = (batch, date, marks) =>
  buildRegisterWrite({ batchId: batch.id, batchName: batch.name }, date, marks);

/** Lists every value that the server has stored for a student's day, oldest first. */
const listStoredValues = async (enrolmentId, date) => {
  const changes = await backend.db('attendanceChanges').where({ enrolmentId, date }).orderBy('id');
  const rows = await backend.db('attendance').where({ enrolmentId, date });
  return [
    ...changes.map(({ previousMark, previousNote }) => `${previousNote} ${previousMark}`),
    ...rows.map(({ mark, note }) => `${note} ${mark}`),
  ];
};

/** Saves each of `steps` under a note of its own, and returns the marks that the app confirmed. */
const runSteps = async (phone, steps, { batch, enrolments, dates }) => {
  const confirmedMarks = [];
  for (const [index, { dayIndex, studentIndexes, mark, nextAction }] of steps.entries()) {
    const date = dates[dayIndex];
    const marks = studentIndexes.map((studentIndex) => ({
      enrolmentId: enrolments[studentIndex].id,
      mark,
      note: `save ${index}`,
    }));
    // A tutor whose app closes before it confirms a save makes the save again.
    let isConfirmed = false;
    while (!isConfirmed) isConfirmed = await phone.saveWrite(buildWrite(batch, date, marks));
    confirmedMarks.push(...marks.map((confirmedMark) => ({ ...confirmedMark, date })));
    if (nextAction === 'flush') await (await phone.openApp()).flush();
    if (nextAction === 'restart') phone.killApp();
    if (nextAction === 'deliverDelayedRequests') await phone.deliverDelayedRequests();
  }
  return confirmedMarks;
};

test('through random faults and restarts, no confirmed mark is lost, doubled or reordered', async () => {
  const { provider, batch, enrolments } = await createClass(backend, { studentNames: ['A', 'B'] });
  const phone = new SimulatedPhone(backend, provider);
  let usedDayCount = 0;
  const takeUnusedDate = () => shiftDate('2020-01-01', usedDayCount++);

  const checkSchedule = async (steps, faultNames) => {
    const dates = Array.from({ length: DAYS_PER_SCHEDULE }, takeUnusedDate);
    phone.setFaults(faultNames);
    const confirmedMarks = await runSteps(phone, steps, { batch, enrolments, dates });
    await phone.drainOutbox();
    for (const date of dates) {
      for (const { id } of enrolments) {
        const expectedValues = confirmedMarks
          .filter((confirmed) => confirmed.enrolmentId === id && confirmed.date === date)
          .map(({ mark, note }) => `${note} ${mark}`);
        assert.deepEqual(await listStoredValues(id, date), expectedValues);
      }
    }
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 2, maxLength: 6 }),
      fc.array(fc.constantFrom(...FAULT_NAMES), { minLength: 1, maxLength: 8 }),
      checkSchedule,
    ),
    PROPERTY_OPTIONS,
  );
});

test('twelve queued marks, a kill in mid-request, a 401 and a new sign-in store each mark once', async () => {
  const { provider, batch, enrolments } = await createClass(backend, {
    studentNames: [...'ABCDEFGHIJKL'],
  });
  const date = '2026-06-08';
  const phone = new SimulatedPhone(backend, provider);
  phone.setFaults(Array(100).fill('droppedRequest'));
  for (const { id } of enrolments) {
    await phone.saveWrite(
      buildWrite(batch, date, [{ enrolmentId: id, mark: 'present', note: '' }]),
    );
  }
  phone.setFaults(['none', 'none', 'killedInMidRequest', 'revokedSession']);
  await phone.drainOutbox();

  assert.notEqual(phone.client.token, provider.token);
  const register = await listRegister(phone.client, batch, date);
  assert.deepEqual(
    register.map(({ mark }) => mark),
    Array(12).fill('present'),
  );
  const appliedWrites = await backend.db('idempotencyKeys').where({ userId: provider.user.id });
  assert.equal(appliedWrites.length, 12);
});
