import { existsSync } from 'node:fs';
import os from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns the URL that `psql` would use: the PG* variables, else the local socket and OS user. */
const getLocalServerUrl = () => {
  const { PGHOST, PGPORT = '5432', PGUSER = os.userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER,
  });
  return `postgres://localhost/?${parameters}`;
};

const replaceDatabaseName = (databaseUrl, databaseName) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or on the local server. */
export const getDatabaseUrl = (databaseName) =>
  replaceDatabaseName(process.env.DATABASE_URL || getLocalServerUrl(), databaseName);

/** Calls `callback` with a client on the `postgres` database of the server of `databaseUrl`. */
export const runOnServer = async (databaseUrl, callback) => {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error) => {
    throw new Error(
      `No PostgreSQL server answered (${error.message || error.code}). Start one on this computer, or set DATABASE_URL.`,
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
};

export const hasDatabase = async (client, databaseName) =>
  (await client.query('select from pg_database where datname = $1', [databaseName])).rowCount > 0;

export const createDatabaseIfMissing = (databaseUrl, templateName = 'template0') =>
  runOnServer(databaseUrl, async (client) => {
    const databaseName = getDatabaseName(databaseUrl);
    if (await hasDatabase(client, databaseName)) return;
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });

export const dropDatabase = (databaseUrl) =>
  runOnServer(databaseUrl, (client) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );
