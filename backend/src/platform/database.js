import knex from 'knex';
import pg from 'pg';

export const SQL_STATES = { foreignKeyViolation: '23503', deadlockDetected: '40P01' };

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Rows hold JSON-ready values. pg's default for DATE is a local-time Date, a day early in India.
const typeParsers = new Map([
  [builtins.DATE, (text) => text],
  [builtins.INT8, Number],
  [builtins.NUMERIC, Number],
  [builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString()],
]);
const types = {
  getTypeParser: (oid, format) => typeParsers.get(oid) ?? getTypeParser(oid, format),
};

const toSnakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const toCamelCase = (name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

/** Converts `rows`, each an array of the values of `columns`, to records with camelCase keys. */
const toRecords = (columns, rows) => {
  const properties = columns.map(toCamelCase);
  // V8 turns an object that gains this many computed keys into a hash table, which is slow to copy.
  const emptyRecord = Object.fromEntries(properties.map((property) => [property, null]));
  return rows.map((values) => {
    const record = { ...emptyRecord };
    for (const [index, property] of properties.entries()) record[property] = values[index];
    return record;
  });
};

const camelizeRows = (rows) =>
  typeof rows[0] === 'object' && rows[0] !== null
    ? toRecords(Object.keys(rows[0]), rows.map(Object.values))
    : rows;

/** `result` is a row array, a single row, a row count, or pg's result object for raw SQL. */
const camelizeResult = (result) => {
  if (result instanceof pg.Result) return result;
  return Array.isArray(result) ? camelizeRows(result) : camelizeRows([result])[0];
};

export const getConnectionOptions = ({ databaseUrl }) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  types,
});

// Compiling a query takes longer than any request's query runs. The page cost is that of an SSD; at the
// default, which is for spinning disks, the planner scans a whole table to join a few hundred rows.
const configureSession = (connection, callback) =>
  connection.query('set jit = off; set random_page_cost = 1.1', (error) =>
    callback(error, connection),
  );

/** Creates a knex instance that maps camelCase identifiers to snake_case columns and back. */
export const createDatabase = ({ databaseUrl, databasePoolSize }, logger) =>
  knex({
    client: 'pg',
    connection: getConnectionOptions({ databaseUrl }),
    pool: { min: 0, max: databasePoolSize, afterCreate: configureSession },
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
    acquireConnectionTimeout: 10_000,
    // Keeps bound values, which are users' data, out of error messages and logs.
    compileSqlOnError: false,
    wrapIdentifier: (name, quoteIdentifier) => quoteIdentifier(toSnakeCase(name)),
    postProcessResponse: camelizeResult,
  });

/** Runs raw SQL with `:name` bindings and returns its rows. */
export const queryRows = async (db, sql, bindings = {}) => {
  const { fields, rows } = await db.raw(sql, bindings).options({ rowMode: 'array' });
  const columns = fields.map(({ name }) => name);
  return toRecords(columns, rows);
};

/** Runs raw SQL with `:name` bindings and returns its first row, or undefined. */
export const queryRow = async (db, sql, bindings) => (await queryRows(db, sql, bindings))[0];

/** Counts the rows that the knex `query` matches. */
export const countRows = async (query) => (await query.count().first()).count;

/** Blocks until the transaction `db` holds the lock named `key`. Commit or rollback releases it. */
export const acquireLock = (db, key) =>
  db.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [key]);
