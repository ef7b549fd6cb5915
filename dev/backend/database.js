import { queryRow } from '@chalklane/backend/platform/database';
import { runInTransaction } from '@chalklane/backend/platform/context';
import { setUpDatabase } from '@chalklane/backend/setup';

/** Marks an empty database as dev's own, and refuses one that holds tables without that mark. */
const claimDatabase = async (db) => {
  const { hasMarker, tableCount } = await queryRow(
    db,
    `select to_regclass('dev_marker') is not null as has_marker, count(*) as table_count
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (hasMarker) return;
  if (tableCount > 0) {
    throw new Error(
      'This database holds tables that dev did not set up. Set DATABASE_URL to an empty or a new database.',
    );
  }
  await db.raw('create table dev_marker (seeded_at timestamptz not null)');
};

/** Migrates the dev database, and loads the places and the demo data once. */
export const setUpDevDatabase = async (context, reportProgress) => {
  await claimDatabase(context.db);
  await setUpDatabase(context, reportProgress);
  if (await context.db('devMarker').first()) return;

  const { seedDemoData } = await import('../demo/seed.js');
  await runInTransaction(context, async (transactionContext) => {
    await seedDemoData(transactionContext, reportProgress);
    await transactionContext.db('devMarker').insert({ seededAt: context.clock.now() });
  });
  await context.db.raw('analyze');
};
