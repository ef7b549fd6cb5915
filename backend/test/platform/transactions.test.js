import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAllRecords } from '../../../test/factories/allRecords.js';
import { createPartiesWithFee } from '../../../test/factories/fees.js';
import { createThread } from '../../../test/factories/leads.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { lockUser } from '../../src/apps/accounts/service.js';
import { deleteAccount } from '../../src/apps/privacy/service.js';
import { runInTransaction } from '../../src/platform/context.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend({ variables: { LOG_LEVEL: 'error' } });

const findBlockedQuery = () =>
  backend
    .db('pg_stat_activity')
    .where({ waitEventType: 'Lock' })
    .whereRaw('datname = current_database()')
    .first('pid');

/** Deletes the account `user` while the request of `sendRequest` waits for that user's row. */
const sendDuringDeletion = async (user, sendRequest) => {
  let pendingResponse;
  await runInTransaction(backend.context, async (context) => {
    await lockUser(context, user.id);
    // The deletion runs again if PostgreSQL ends a deadlock on its side.
    if (!pendingResponse) {
      pendingResponse = sendRequest();
      await waitUntil(findBlockedQuery);
    }
    await deleteAccount(context, user);
  });
  return pendingResponse;
};

test('a reply that deadlocks with the learner’s deletion fails neither of them', async () => {
  const { provider, learner, lead } = await createThread(backend);
  const { status } = await sendDuringDeletion(learner.user, () =>
    provider.request('POST', `/leads/${lead.id}/messages`, { body: { text: 'Hello' } }),
  );
  assert.ok([201, 404].includes(status), `status ${status}`);
  assert.equal((await learner.request('GET', '/me')).status, 401);
});

test('a payment is recorded although its learner is deleted meanwhile', async () => {
  const { provider, learner, fee } = await createPartiesWithFee(backend);
  const { body } = await sendDuringDeletion(learner.user, () =>
    provider.request('POST', `/fees/${fee.id}/paid`, { body: { amount: fee.balance } }),
  );
  assert.deepEqual([body.status, body.hasApp], ['paid', false]);
});

test('a write by an account that is deleted meanwhile is "Not found"', async () => {
  const { learner, listing } = await createThread(backend);
  const { status } = await sendDuringDeletion(learner.user, () =>
    learner.request('PUT', `/shortlist/${listing.id}`),
  );
  assert.equal(status, 404);
});

test('the writes of every domain succeed with one free connection', async (testContext) => {
  const transactions = await Promise.all(
    Array.from({ length: backend.context.settings.databasePoolSize - 1 }, () =>
      backend.db.transaction(),
    ),
  );
  testContext.after(() => Promise.all(transactions.map((transaction) => transaction.commit())));
  const { provider } = await createAllRecords(backend);
  assert.equal((await provider.request('DELETE', '/me')).status, 204);
});
