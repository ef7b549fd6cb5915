import { queryRows } from '../../platform/database.js';

export const insertUpload = async (db, upload) =>
  (await db('uploads').insert(upload).returning('id'))[0].id;

export const findUpload = (db, id) => db('uploads').where({ id }).first();

export const listUploadsOfOwner = (db, ownerId) =>
  db('uploads').where({ ownerId }).orderBy('createdAt');

/** The lock keeps the sweep away from the rows until the caller's transaction ends. */
export const lockOwnedUploads = (db, { ownerId, kind, ids }) =>
  db('uploads').where({ ownerId, kind }).whereIn('id', ids).forKeyShare();

const listReferencingColumns = (db) =>
  queryRows(
    db,
    `select conrelid::regclass::text as table_name, attname as column_name
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where contype = 'f' and confrelid = 'uploads'::regclass`,
  );

/**
 * Deletes the rows that no foreign key refers to, and that have no owner or predate `createdBefore`.
 * @returns {Promise<{id: string}[]>}
 */
export const deleteUnreferencedUploads = async (db, createdBefore) => {
  const candidates = db('uploads')
    .select('id')
    .where((query) => query.whereNull('ownerId').orWhere('createdAt', '<', createdBefore))
    .forUpdate()
    .skipLocked();
  for (const { tableName, columnName } of await listReferencingColumns(db)) {
    candidates.whereNotExists(db(tableName).where(columnName, db.ref('uploads.id')));
  }
  return db('uploads').whereIn('id', candidates).delete().returning('id');
};
