import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAllRecords } from '../../../test/factories/allRecords.js';
import { createThread } from '../../../test/factories/leads.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/platform/migrations.js';
import { setUpBackend } from '../setUpBackend.js';

const backend = await setUpBackend();

/** The last migration of each released schema. */
const RELEASED_SCHEMAS = { '1.0.0': '016', '1.1.0': '018' };

const revertMigrationsAfter = async (version) => {
  const options = { directory: MIGRATIONS_DIRECTORY };
  while ((await backend.db.migrate.currentVersion(options)) > version) {
    await backend.db.migrate.down(options);
  }
};

const readAccount = async (client) => ({ ...(await client.get('/me/export')), exportedAt: null });

for (const [release, version] of Object.entries(RELEASED_SCHEMAS)) {
  test(`records in the schema of ${release} are whole after an upgrade`, async () => {
    const { provider, learner } = await createAllRecords(backend);
    const expectedAccounts = await Promise.all([provider, learner].map(readAccount));
    await revertMigrationsAfter(version);
    await migrateDatabase(backend.context);
    assert.deepEqual(await Promise.all([provider, learner].map(readAccount)), expectedAccounts);
  });
}

test('a lead of 1.0.0 is found by name after an upgrade', async () => {
  const { provider } = await createThread(backend, { studentName: 'Tara' });
  await revertMigrationsAfter(RELEASED_SCHEMAS['1.0.0']);
  await migrateDatabase(backend.context);
  assert.equal((await provider.get('/leads?q=tara')).items.length, 1);
});
