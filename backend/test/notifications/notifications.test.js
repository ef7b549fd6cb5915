import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@chalklane/common/durations';
import { createThread, ENQUIRY_TEXT, sendMessage } from '../../../test/factories/leads.js';
import { createLearner } from '../../../test/factories/users.js';
import { createNotifications } from '../../src/apps/notifications/service.js';
import { runInTransaction } from '../../src/platform/context.js';
import { queryRows } from '../../src/platform/database.js';
import { setUpBackend } from '../setUpBackend.js';

const pushGateway = {
  pushes: [],
  failingTitle: null,
  async send(userIds, title, body) {
    if (title === this.failingTitle) throw new Error(`Could not deliver "${body}"`);
    this.pushes.push({ userIds, title, body });
  },
};

const backend = await setUpBackend({
  services: { pushGateway },
  variables: { LOG_LEVEL: 'silent' },
});

beforeEach(async () => {
  pushGateway.failingTitle = null;
  await backend.advanceTime(MINUTE_MS);
  await backend.runDueJobs();
  pushGateway.pushes = [];
});

const buildNotification = (userId, fields) => ({
  userId,
  kind: 'update',
  title: 'No class on Monday',
  body: 'See you on Wednesday',
  path: '/updates',
  ...fields,
});

const storeNotifications = (notifications) =>
  runInTransaction(backend.context, (context) => createNotifications(context, notifications));

const notifyUser = ({ user }, fields) => storeNotifications([buildNotification(user.id, fields)]);

/** Runs the delayed jobs too, and lists what they pushed to `user`. */
const listPushedBodies = async ({ user }) => {
  await backend.advanceTime(MINUTE_MS);
  await backend.runDueJobs();
  return pushGateway.pushes
    .filter(({ userIds }) => userIds.includes(user.id))
    .map(({ body }) => body);
};

const countUnread = async (client) => (await client.get('/me/unread')).notificationCount;

test('an entry is rolled back with its cause', async () => {
  const learner = await createLearner(backend);
  await assert.rejects(
    runInTransaction(backend.context, async (context) => {
      await createNotifications(context, [buildNotification(learner.user.id)]);
      throw new Error('The cause failed');
    }),
  );
  await backend.runDueJobs();
  assert.deepEqual([await countUnread(learner), pushGateway.pushes], [0, []]);
});

test('the feed pages through entries that share a timestamp', async () => {
  const learner = await createLearner(backend);
  await storeNotifications(Array.from({ length: 25 }, () => buildNotification(learner.user.id)));
  const firstPage = await learner.get('/notifications');
  const secondPage = await learner.get(`/notifications?cursor=${firstPage.nextCursor}`);
  assert.equal(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size, 25);
});

test('reading one entry leaves the others unread', async () => {
  const learner = await createLearner(backend);
  await notifyUser(learner);
  await notifyUser(learner);
  const { items } = await learner.get('/notifications');
  await learner.post(`/notifications/${items[0].id}/read`);
  assert.equal(await countUnread(learner), 1);
});

test('mark-all-read affects only the caller', async () => {
  const learners = [await createLearner(backend), await createLearner(backend)];
  await Promise.all(learners.map((learner) => notifyUser(learner)));
  await learners[0].post('/notifications/read');
  assert.deepEqual(await Promise.all(learners.map(countUnread)), [0, 1]);
});

test('another user’s entry is not found', async () => {
  const [owner, other] = [await createLearner(backend), await createLearner(backend)];
  await notifyUser(owner);
  const { items } = await owner.get('/notifications');
  assert.equal((await other.request('POST', `/notifications/${items[0].id}/read`)).status, 404);
});

test('entries are deleted after 180 days', async () => {
  const learner = await createLearner(backend);
  for (const ageDays of [181, 179]) {
    backend.setTime(new Date(Date.now() - ageDays * DAY_MS));
    await notifyUser(learner, { title: `${ageDays} days old` });
  }
  backend.setTime(new Date());
  await backend.runJob('deleteExpiredNotifications');
  const { items } = await learner.get('/notifications');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['179 days old'],
  );
});

test('a settings change keeps the list that it omits', async () => {
  const learner = await createLearner(backend);
  await learner.patch('/notifications/settings', { mutedPushKinds: ['fee'] });
  assert.deepEqual(await learner.patch('/notifications/settings', {}), {
    mutedPushKinds: ['fee'],
    mutedEmailKinds: [],
  });
});

test('an enquiry is pushed to the provider', async () => {
  const { provider } = await createThread(backend);
  await backend.runDueJobs();
  assert.deepEqual(pushGateway.pushes, [
    { userIds: [provider.user.id], title: 'New enquiry from Priya Nair', body: ENQUIRY_TEXT },
  ]);
});

test('a quick run of replies is pushed once, with the latest', async () => {
  const { provider, learner, lead } = await createThread(backend);
  await sendMessage(provider, lead, 'Yes');
  await sendMessage(provider, lead, 'On Mondays');
  assert.deepEqual(await listPushedBodies(learner), ['On Mondays']);
});

test('a reply that is read at once is not pushed', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const { sentAt } = await sendMessage(provider, lead, 'Yes');
  await learner.post(`/leads/${lead.id}/read`, { through: sentAt });
  assert.deepEqual(await listPushedBodies(learner), []);
});

test('with pushEnabled off, the feed has the entry and nothing is pushed', async () => {
  const learner = await createLearner(backend, { pushEnabled: false });
  await notifyUser(learner);
  await backend.runDueJobs();
  assert.deepEqual([await countUnread(learner), pushGateway.pushes], [1, []]);
});

test('a muted kind is not pushed, and other kinds are', async () => {
  const learner = await createLearner(backend);
  await learner.patch('/notifications/settings', { mutedPushKinds: ['update'] });
  await notifyUser(learner, { kind: 'update' });
  await notifyUser(learner, { kind: 'fee', title: 'Fee due' });
  await backend.runDueJobs();
  assert.deepEqual(
    pushGateway.pushes.map(({ title }) => title),
    ['Fee due'],
  );
});

test('a retry sends only the push that failed', async () => {
  const { user } = await createLearner(backend);
  pushGateway.failingTitle = 'First';
  await storeNotifications(
    ['First', 'Second'].map((title) => buildNotification(user.id, { title })),
  );
  await backend.runDueJobs();
  pushGateway.failingTitle = null;
  await backend.advanceTime(MINUTE_MS);
  await backend.runDueJobs();
  assert.deepEqual(
    pushGateway.pushes.map(({ title }) => title),
    ['Second', 'First'],
  );
});

test('a failing gateway leaves the entry in the feed and no user’s text in the job queue', async () => {
  pushGateway.failingTitle = 'New enquiry from Priya Nair';
  const { provider } = await createThread(backend);
  await backend.runDueJobs();
  const jobs = await queryRows(backend.db, 'select * from graphile_worker._private_jobs');
  assert.equal(await countUnread(provider), 1);
  assert.ok(jobs.some(({ lastError }) => lastError));
  assert.doesNotMatch(JSON.stringify(jobs), /Priya|maths/);
});

test('notifying 8,000 users takes the queries of one, and one call of the gateway', async () => {
  const users = await queryRows(
    backend.db,
    `insert into users (email, auth_subject, role)
     select 'bulk' || n || '@chalklane.test', 'bulk' || n, 'learner' from generate_series(1, 8000) n
     returning id`,
  );
  const countQueries = async (recipients) => {
    let queryCount = 0;
    const countQuery = () => (queryCount += 1);
    backend.db.on('query', countQuery);
    await storeNotifications(recipients.map(({ id }) => buildNotification(id)));
    backend.db.removeListener('query', countQuery);
    await backend.runDueJobs();
    return queryCount;
  };
  assert.equal(await countQueries(users), await countQueries(users.slice(0, 1)));
  assert.deepEqual(
    pushGateway.pushes.map(({ userIds }) => userIds.length),
    [8000, 1],
  );
});
