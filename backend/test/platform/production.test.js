import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/backend/postgres.js';
import { createAllRecords } from '../../../test/factories/allRecords.js';
import { createLearner, generateEmail, getSignInCode } from '../../../test/factories/users.js';
import { createApiClient } from '../../../test/support/apiClient.js';
import { startApiProcess } from '../../../test/support/apiProcess.js';
import { startTestBackend } from '../../../test/support/backend.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { enqueueJob } from '../../src/platform/jobs.js';

const runCommand = promisify(execFile);

const backend = await startTestBackend();
const production = await startApiProcess(backend.environment);
const guest = createApiClient(production.url);
after(async () => {
  await production.stop();
  await backend.stop();
});

const requestCode = (client, email, headers) =>
  client.request('POST', '/auth/email/request', { body: { email }, headers });

test('the production entry serves a sign-in by SMTP', async () => {
  const email = generateEmail();
  await requestCode(guest, email);
  const { user } = await guest.post('/auth/email/verify', {
    email,
    code: getSignInCode(backend, email),
  });
  assert.equal(user.email, email);
});

test('the production entry has no dev route', async () => {
  assert.equal((await guest.request('GET', '/dev/mail')).status, 404);
  assert.equal(
    (await guest.request('POST', '/dev/sessions', { body: { account: 'admin' } })).status,
    404,
  );
});

test('a limit is shared between processes', async () => {
  const email = generateEmail();
  const responses = await Promise.all(
    [1, 2, 3].flatMap(() => [requestCode(guest, email), requestCode(backend.guest, email)]),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 204, 204, 204, 204, 429]);
});

test('behind a proxy, the IP limit counts the address that the proxy appended', async () => {
  const requestFrom = async (addresses) =>
    (await requestCode(guest, generateEmail(), { 'X-Forwarded-For': addresses })).status;
  await backend.db('rateLimits').delete();
  await requestFrom('203.0.113.1');
  await backend.db('rateLimits').update({ useCount: 300 });
  assert.equal(await requestFrom('203.0.113.9, 203.0.113.1'), 429);
  assert.equal(await requestFrom('203.0.113.2'), 204);
});

test('a process keeps running jobs after it failed to record a result', async () => {
  // The foreign key stops the worker from deleting the finished job.
  await backend.db.raw(`
    create table job_references (id bigint references graphile_worker._private_jobs);
    insert into job_references select id from graphile_worker.add_job('deleteIdleSessions')`);
  const findJob = (taskIdentifier) =>
    backend.db('graphile_worker.jobs').where({ taskIdentifier }).first();
  await waitUntil(async () => (await findJob('deleteIdleSessions')).lockedAt);

  await enqueueJob(backend.context, 'deleteExpiredRateLimits', {}, { delayMs: 500 });
  await waitUntil(async () => !(await findJob('deleteExpiredRateLimits')));
  assert.equal((await guest.request('GET', '/health')).status, 204);
});

test('shutdown finishes a request that is in flight', async () => {
  const apiProcess = await startApiProcess(backend.environment);
  const { token, user } = await createLearner(backend);
  const client = createApiClient(apiProcess.url, token);
  const blocker = await backend.db.transaction();
  await blocker('users').where({ id: user.id }).forUpdate();

  const pendingReply = client.patch('/me', { name: 'Saved at shutdown' });
  await waitUntil(() =>
    backend
      .db('pg_stat_activity')
      .where({ waitEventType: 'Lock' })
      .whereRaw('datname = current_database()')
      .first('pid'),
  );
  const exitCode = apiProcess.stop();
  await waitUntil(() =>
    client.get('/health').then(
      () => false,
      () => true,
    ),
  );
  await blocker.commit();

  assert.equal((await pendingReply).name, 'Saved at shutdown');
  assert.equal(await exitCode, 0);
});

test('a backup of the database and the uploads restores to a working server', async (testContext) => {
  const { provider, photo } = await createAllRecords(backend);
  const directory = await mkdtemp(path.join(os.tmpdir(), 'chalklane-backup-'));
  const dumpPath = path.join(directory, 'database.dump');
  const environment = {
    ...backend.environment,
    DATABASE_URL: getDatabaseUrl(`chalklane_test_restore_${process.pid}`),
    UPLOADS_DIRECTORY: path.join(directory, 'uploads'),
  };
  testContext.after(() =>
    Promise.all([dropDatabase(environment.DATABASE_URL), rm(directory, { recursive: true })]),
  );

  await runCommand('pg_dump', [
    '--format=custom',
    '--compress=0',
    '--file',
    dumpPath,
    backend.environment.DATABASE_URL,
  ]);
  await cp(backend.environment.UPLOADS_DIRECTORY, environment.UPLOADS_DIRECTORY, {
    recursive: true,
  });
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await runCommand('pg_restore', ['--no-owner', '--dbname', environment.DATABASE_URL, dumpPath]);

  const readAccount = async (client) => ({
    ...(await client.get('/me/export')),
    exportedAt: null,
    photoBytes: (await client.request('GET', `/uploads/${photo.id}`)).bytes,
  });
  const restored = await startApiProcess(environment);
  const restoredAccount = await readAccount(createApiClient(restored.url, provider.token)).finally(
    () => restored.stop(),
  );
  assert.deepEqual(restoredAccount, await readAccount(provider));
});
