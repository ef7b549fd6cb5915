/** What happens to a student's marks when an enrolment or an account changes. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createBatch,
  createProviderWithBatch,
  enrolLearner,
  enrolStudent,
  listRoster,
} from '../../../test/factories/batches.js';
import { createLearner } from '../../../test/factories/users.js';
import { deletePersonalData, exportPersonalData } from '../../src/apps/batches/personalData.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

/** The student is absent on 1 June and present on 2 June: 50%. */
const createMarkedStudent = async () => {
  const { provider, listing, batch } = await createProviderWithBatch(backend);
  const learner = await createLearner(backend);
  const { id } = await enrolLearner(provider, batch, learner, { joinedAt: '2026-06-01' });
  for (const [date, mark] of Object.entries({ '2026-06-01': 'absent', '2026-06-02': 'present' })) {
    await provider.put('/attendance', {
      batchId: batch.id,
      date,
      marks: [{ enrolmentId: id, mark }],
    });
  }
  return { provider, learner, listing, batch, enrolmentUrl: `/enrolments/${id}` };
};

test('the marks outside proposed dates are counted', async () => {
  const { provider, enrolmentUrl } = await createMarkedStudent();
  const { markCount } = await provider.get(`${enrolmentUrl}/marks-outside?joinedAt=2026-06-02`);
  assert.equal(markCount, 1);
});

test('a later joining date keeps the earlier marks', async () => {
  const { provider, enrolmentUrl } = await createMarkedStudent();
  const enrolment = await provider.patch(enrolmentUrl, { joinedAt: '2026-06-02' });
  assert.equal(enrolment.attendancePercent, 50);
});

test('clearMarks clears the marks outside the new dates', async () => {
  const { provider, enrolmentUrl } = await createMarkedStudent();
  const changes = { joinedAt: '2026-06-02', clearMarks: true };
  assert.equal((await provider.patch(enrolmentUrl, changes)).attendancePercent, 100);
});

test('a transfer leaves the marks with the old enrolment', async () => {
  const { provider, listing, batch, enrolmentUrl } = await createMarkedStudent();
  const { id: batchId } = await createBatch(provider, listing);
  const newEnrolment = await provider.post(`${enrolmentUrl}/transfer`, { batchId });
  const [oldEnrolment] = await listRoster(provider, batch);
  assert.deepEqual([oldEnrolment.attendancePercent, newEnrolment.attendancePercent], [50, null]);
});

test('an enrolment with marks cannot be removed', async () => {
  const { provider, enrolmentUrl } = await createMarkedStudent();
  assert.equal((await provider.request('DELETE', enrolmentUrl)).status, 409);
});

test('removing a student’s only enrolment removes the student', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  await provider.delete(`/enrolments/${(await enrolStudent(provider, batch)).id}`);
  assert.deepEqual((await provider.get('/students')).items, []);
});

test('removing one of two enrolments keeps the other', async () => {
  const { provider, listing, batch } = await createProviderWithBatch(backend);
  const { studentId } = await enrolStudent(provider, batch);
  const { id } = await enrolStudent(provider, await createBatch(provider, listing), { studentId });
  await provider.delete(`/enrolments/${id}`);
  assert.equal((await listRoster(provider, batch)).length, 1);
});

test('a learner’s export holds their own children only', async () => {
  const { provider, learner, batch } = await createMarkedStudent();
  await enrolStudent(provider, batch, { studentName: 'Kabir' });
  const { enrolments } = await exportPersonalData(backend.context, learner.user);
  assert.deepEqual(
    enrolments.map(({ studentName }) => studentName),
    ['Aarav Sharma'],
  );
});

test('a deleted learner’s student stays on the roster, unlinked', async () => {
  const { provider, learner, batch } = await createMarkedStudent();
  await deletePersonalData(backend.context, learner.user);
  await backend.db('users').where({ id: learner.user.id }).delete();
  const [{ learnerId, attendancePercent }] = await listRoster(provider, batch);
  assert.deepEqual([learnerId, attendancePercent], [null, 50]);
});

test('a provider’s deletion removes the batches and students', async () => {
  const { provider } = await createMarkedStudent();
  await deletePersonalData(backend.context, provider.user);
  assert.deepEqual((await provider.get('/batches')).items, []);
  assert.deepEqual((await provider.get('/students')).items, []);
});

test('a provider’s deletion tells the enrolled learners', async () => {
  const { provider, learner } = await createMarkedStudent();
  await deletePersonalData(backend.context, provider.user);
  const { items } = await learner.get('/notifications');
  assert.equal(items[0].title, 'Your teacher has left Chalklane');
});
