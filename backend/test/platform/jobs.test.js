import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { enqueueJob, startWorker } from '../../src/platform/jobs.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const { context, db } = backend;

test('the worker runs again after it failed to record a result', async (testContext) => {
  const logLines = [];
  const logger = pino({ level: 'error' }, { write: (line) => logLines.push(line) });
  const labels = [];
  const job = { name: 'recordLabel', run: async (_context, { label }) => labels.push(label) };
  await enqueueJob(context, job.name, { label: 'first' });
  // The foreign key stops the worker from deleting the finished job.
  await db.raw(`create table job_references (id bigint references graphile_worker._private_jobs);
    insert into job_references select id from graphile_worker.jobs`);

  const worker = startWorker({ ...context, logger }, [job]);
  testContext.after(() => worker.stop());
  await waitUntil(() => logLines.some((line) => line.includes('job worker failed')));
  await db.raw('drop table job_references');
  await enqueueJob(context, job.name, { label: 'second' });

  await waitUntil(() => labels.includes('second'));
  assert.deepEqual(labels, ['first', 'second']);
});

test('only a job that has been locked for 15 minutes is released', async () => {
  for (const lockedMinutes of [1, 16]) {
    const key = `locked-${lockedMinutes}`;
    await enqueueJob(context, 'abandoned', {}, { key });
    await db.raw(
      `update graphile_worker._private_jobs
       set locked_by = key, locked_at = now() - ? * interval '1 minute' where key = ?`,
      [lockedMinutes, key],
    );
  }
  await backend.runJob('releaseAbandonedJobs');
  const releasedJobs = db('graphile_worker.jobs').where({
    taskIdentifier: 'abandoned',
    lockedAt: null,
  });
  assert.deepEqual(await releasedJobs.pluck('key'), ['locked-16']);
});
