import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpDevDatabase } from '../../../dev/backend/database.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/backend/postgres.js';
import { createDatabaseContext } from '../../../test/support/database.js';
import { closeContext } from '../../src/platform/context.js';

test('dev refuses a database with a table that it did not set up, and adds none', async (testContext) => {
  const databaseUrl = getDatabaseUrl(`chalklane_test_foreign_${process.pid}`);
  await createDatabaseIfMissing(databaseUrl);
  const context = createDatabaseContext(databaseUrl);
  testContext.after(async () => {
    await closeContext(context);
    await dropDatabase(databaseUrl);
  });
  await context.db.raw('create table users (id integer)');

  await assert.rejects(
    setUpDevDatabase(context, () => {}),
    /holds tables that dev did not set up.*DATABASE_URL/,
  );
  const tableNames = await context
    .db('pg_tables')
    .whereNotIn('schemaname', ['pg_catalog', 'information_schema'])
    .pluck('tablename');
  assert.deepEqual(tableNames, ['users']);
});
