import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@chalklane/common/durations';
import { formatInviteCode } from '@chalklane/common/invites';
import {
  createProviderWithBatch,
  enrolLearner,
  enrolStudent,
  listRoster,
} from '../../../test/factories/batches.js';
import { createLearner } from '../../../test/factories/users.js';
import { setUpBackend } from '../setUpBackend.js';

const ANDROID_STORE_URL = 'https://store.test/chalklane';

const backend = await setUpBackend({ variables: { ANDROID_STORE_URL } });

const WRONG_CODE = 'ZZZZ2222';

const listStudentNames = async (provider, query) =>
  (await provider.get(`/students?${new URLSearchParams(query)}`)).items.map(({ name }) => name);

const createInvitedStudent = async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const { studentId } = await enrolStudent(provider, batch, { studentPhone: '9845012345' });
  const studentUrl = `/students/${studentId}`;
  const invite = await provider.post(`${studentUrl}/invite`);
  return { provider, studentUrl, invite, learner: await createLearner(backend) };
};

const acceptInvite = (learner, code) =>
  learner.request('POST', '/invites/accept', { body: { code } });

test('the student list is searched and filtered', async (testContext) => {
  const { provider, batch } = await createProviderWithBatch(backend);
  await enrolStudent(provider, batch, { studentName: 'Diya Rao', studentPhone: '9845012345' });
  await enrolLearner(provider, batch, await createLearner(backend), { studentName: 'आरव शर्मा' });
  const former = await enrolStudent(provider, batch, { studentName: 'Kabir Rao' });
  await provider.patch(`/enrolments/${former.id}`, { status: 'left' });

  for (const [query, expectedNames] of [
    [{ q: 'rao DI' }, ['Diya Rao']],
    [{ q: 'शर्मा' }, ['आरव शर्मा']],
    [{ q: '098450 123' }, ['Diya Rao']],
    [{ q: '%' }, []],
    [{ filter: 'current' }, ['Diya Rao', 'आरव शर्मा']],
    [{ filter: 'unlinked' }, ['Diya Rao']],
    [{ filter: 'former' }, ['Kabir Rao']],
  ]) {
    await testContext.test(JSON.stringify(query), async () => {
      assert.deepEqual(await listStudentNames(provider, query), expectedNames);
    });
  }
});

test('paging returns each of many students with one name once', async () => {
  const { provider, listing } = await createProviderWithBatch(backend);
  await backend.db('students').insert(Array(70).fill({ listingId: listing.id, name: 'Diya' }));
  const firstPage = await provider.get('/students');
  const lastPage = await provider.get(`/students?cursor=${firstPage.nextCursor}`);
  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, lastPage.nextCursor], [70, 70, null]);
});

test('renaming a student keeps the phone', async () => {
  const { provider, studentUrl } = await createInvitedStudent();
  const { name, phone } = await provider.patch(studentUrl, { name: 'Aarav S' });
  assert.deepEqual([name, phone], ['Aarav S', '+919845012345']);
});

test('an empty phone clears the stored one', async () => {
  const { provider, studentUrl } = await createInvitedStudent();
  assert.equal((await provider.patch(studentUrl, { phone: '' })).phone, null);
});

test('a matching phone number links no account', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  await createLearner(backend, { phone: '+919845099999' });
  const enrolment = await enrolStudent(provider, batch, { studentPhone: '+919845099999' });
  assert.equal(enrolment.learnerId, null);
});

test('a code typed in lower case with its hyphen links the account', async () => {
  const { provider, studentUrl, invite, learner } = await createInvitedStudent();
  await acceptInvite(learner, ` ${formatInviteCode(invite.code).toLowerCase()} `);
  assert.equal((await provider.get(studentUrl)).learnerId, learner.user.id);
});

test('one account holds several children', async () => {
  const { provider, batch } = await createProviderWithBatch(backend);
  const parent = await createLearner(backend);
  await enrolLearner(provider, batch, parent, { studentName: 'Diya' });
  await enrolLearner(provider, batch, parent, { studentName: 'Kabir' });
  const learnerIds = (await listRoster(provider, batch)).map(({ learnerId }) => learnerId);
  assert.deepEqual(learnerIds, [parent.user.id, parent.user.id]);
});

test('a code works once, also for two accounts at the same time', async () => {
  const { invite, learner } = await createInvitedStudent();
  const learners = [learner, await createLearner(backend)];
  const responses = await Promise.all(learners.map((client) => acceptInvite(client, invite.code)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a code expires after seven days', async () => {
  const { invite, learner } = await createInvitedStudent();
  await backend.advanceTime(7 * DAY_MS);
  assert.equal((await acceptInvite(learner, invite.code)).status, 400);
});

test('an expired invite is replaced by a working one', async () => {
  const { provider, studentUrl, learner } = await createInvitedStudent();
  await backend.advanceTime(7 * DAY_MS);
  const { code } = await provider.post(`${studentUrl}/invite`);
  assert.equal((await acceptInvite(learner, code)).status, 200);
});

test('a revoked code is refused', async () => {
  const { provider, studentUrl, invite, learner } = await createInvitedStudent();
  await provider.delete(`${studentUrl}/invite`);
  assert.equal((await acceptInvite(learner, invite.code)).status, 400);
});

test('inviting again returns the code that is still valid', async () => {
  const { provider, studentUrl, invite } = await createInvitedStudent();
  assert.deepEqual(await provider.post(`${studentUrl}/invite`), invite);
});

test('after ten wrong guesses, the right code is refused too', async () => {
  const { invite, learner } = await createInvitedStudent();
  await Promise.all(Array.from({ length: 10 }, () => acceptInvite(learner, WRONG_CODE)));
  assert.equal((await acceptInvite(learner, invite.code)).status, 429);
});

test('the database does not hold the code', async () => {
  const { invite } = await createInvitedStudent();
  assert.ok(!JSON.stringify(await backend.db('studentInvites')).includes(invite.code));
});

test('a linked student can be invited again only after a disconnect', async () => {
  const { provider, studentUrl, invite, learner } = await createInvitedStudent();
  await acceptInvite(learner, invite.code);
  assert.equal((await provider.request('POST', `${studentUrl}/invite`)).status, 409);
  await provider.delete(`${studentUrl}/learner`);
  assert.equal((await provider.request('POST', `${studentUrl}/invite`)).status, 201);
});

test('the invite page links to the app', async () => {
  const { invite } = await createInvitedStudent();
  assert.match(await backend.guest.get(invite.url), new RegExp(`chalklane://join/${invite.code}`));
});

test('the invite page links to the configured store alone', async () => {
  const page = await backend.guest.get(`/join/${WRONG_CODE}`);
  assert.deepEqual(page.match(/(?<=class="button secondary" href=")[^"]*/g), [ANDROID_STORE_URL]);
});

test('the invite page is the same for a live code and a wrong one', async () => {
  const { invite } = await createInvitedStudent();
  const getPageWithoutCode = async (code) =>
    (await backend.guest.get(`/join/${code}`))
      .replace(code, '')
      .replace(formatInviteCode(code), '');
  assert.equal(await getPageWithoutCode(invite.code), await getPageWithoutCode(WRONG_CODE));
});
