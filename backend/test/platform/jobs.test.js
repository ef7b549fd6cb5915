import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enqueueJob } from '../../src/platform/jobs.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();
const { context, db } = backend;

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
