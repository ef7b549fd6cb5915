import { ensurePlacesLoaded } from './apps/places/service.js';
import { ensureSearchIndex } from './apps/search/service.js';
import { migrateDatabase } from './platform/migrations.js';

/** Makes a database ready to serve. It does nothing on a database that is up to date. */
export const setUpDatabase = async (context, reportProgress) => {
  reportProgress('Checking migrations');
  await migrateDatabase(context);
  await ensureSearchIndex(context, reportProgress);
  await ensurePlacesLoaded(context, reportProgress);
};
