import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ensurePlacesLoaded } from '@chalklane/backend/apps/places/service';
import { closeContext, createContext } from '@chalklane/backend/platform/context';
import { migrateJobQueue } from '@chalklane/backend/platform/jobs';
import { MIGRATIONS_DIRECTORY } from '@chalklane/backend/platform/migrations';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  runOnServer,
} from '../../dev/backend/postgres.js';
import { createDevSettings } from '../../dev/backend/settings.js';

const BACKEND_DIRECTORY = fileURLToPath(new URL('../../backend', import.meta.url));

/** The template is rebuilt when one of these files or directories changes. */
const TEMPLATE_SOURCES = [
  'migrations/001_places.js',
  'src/apps/places/geometry.js',
  'src/apps/places/placeKeys.js',
  'src/apps/places/loader',
];

const listFiles = (source) => {
  if (!existsSync(source)) return [];
  return source.endsWith('.js')
    ? [source]
    : readdirSync(source).map((name) => path.join(source, name));
};

const getTemplateName = () => {
  const hash = createHash('sha256');
  for (const source of TEMPLATE_SOURCES) {
    for (const file of listFiles(path.join(BACKEND_DIRECTORY, source)))
      hash.update(readFileSync(file));
  }
  return `chalklane_template_${hash.digest('hex').slice(0, 12)}`;
};

/** Creates a Context for work that uses the database alone: no mail is sent and no file is stored. */
export const createDatabaseContext = (databaseUrl) =>
  createContext(
    createDevSettings({
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://127.0.0.1',
      PUBLIC_URL: 'http://127.0.0.1',
      UPLOADS_DIRECTORY: os.tmpdir(),
    }),
  );

/** Leaves only the job queue and the places, which are slow to load and rarely change. */
const fillTemplate = async (databaseUrl) => {
  const context = createDatabaseContext(databaseUrl);
  try {
    await migrateJobQueue(context);
    await context.db.migrate.up({ directory: MIGRATIONS_DIRECTORY, name: '001_places.js' });
    await ensurePlacesLoaded(context, () => {});
  } finally {
    await closeContext(context);
  }
};

export const ensureTemplateDatabase = (templateName = getTemplateName()) =>
  runOnServer(getDatabaseUrl(templateName), async (client) => {
    if (await hasDatabase(client, templateName)) return;
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (await hasDatabase(client, templateName)) return;
    const partialUrl = getDatabaseUrl(`${templateName}_partial`);
    await dropDatabase(partialUrl);
    await createDatabaseIfMissing(partialUrl);
    await fillTemplate(partialUrl);
    await client.query(`alter database ${templateName}_partial rename to ${templateName}`);
  });

/** Creates a database of its own for the caller, as a copy of the template, and returns its URL. */
export const createTestDatabase = async () => {
  const templateName = getTemplateName();
  await ensureTemplateDatabase(templateName);
  const databaseUrl = getDatabaseUrl(`chalklane_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
};
