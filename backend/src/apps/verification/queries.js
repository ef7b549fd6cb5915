import { selectOwnedListingIds } from '../../platform/ownership.js';
import { fetchPageByTimestamp } from '../../platform/pagination.js';

const buildDocumentsSql = (requestAlias) => `(
  select coalesce(json_agg(json_build_object('uploadId', d.upload_id, 'kind', d.kind,
    'fileName', d.file_name, 'contentType', u.content_type) order by d.position), '[]')
  from verification_documents d join uploads u on u.id = d.upload_id
  where d.request_id = ${requestAlias}.id)`;

const selectRequests = (db) =>
  db('verificationRequests as r').select('r.*', db.raw(`${buildDocumentsSql('r')} as documents`));

/** Adds the listing, the people involved and the approval that came before each request. */
const selectQueueEntries = (db) =>
  selectRequests(db)
    .join('listings as l', 'l.id', 'r.listingId')
    .join('users as owner', 'owner.id', 'l.ownerId')
    .leftJoin('users as reviewer', 'reviewer.id', 'r.reviewedBy')
    .select('l.name', 'l.category', 'l.address', 'l.locality', 'l.pinLat', 'l.pinLng')
    .select(
      'l.qualifications',
      'l.published',
      'owner.name as ownerName',
      'reviewer.name as reviewerName',
    )
    .select(
      db.raw(`(
        select json_build_object('snapshot', p.snapshot, 'documents', ${buildDocumentsSql('p')})
        from verification_requests p
        where p.listing_id = r.listing_id and p.status = 'approved' and p.sequence < r.sequence
        order by p.sequence desc limit 1) as previous_approval`),
    );

export const findRequest = (db, id) => selectRequests(db).where('r.id', id).first();

export const findLatestRequest = (db, listingId) =>
  selectRequests(db).where({ listingId }).orderBy('sequence', 'desc').first();

export const findQueueEntry = (db, id) => selectQueueEntries(db).where('r.id', id).first();

export const listPendingEntries = (db, cursor) =>
  fetchPageByTimestamp(selectQueueEntries(db).where('r.status', 'pending'), {
    table: 'r',
    column: 'createdAt',
    direction: 'asc',
    cursor,
  });

export const listDecidedEntries = (db, cursor) =>
  fetchPageByTimestamp(selectQueueEntries(db).whereNot('r.status', 'pending'), {
    table: 'r',
    column: 'reviewedAt',
    direction: 'desc',
    cursor,
  });

export const insertRequest = async (db, request) => {
  const [{ id }] = await db('verificationRequests').insert(request).returning('id');
  return id;
};

export const updateRequest = (db, id, changes) =>
  db('verificationRequests').where({ id }).update(changes);

export const incrementPendingVersion = (db, listingId) =>
  db('verificationRequests').where({ listingId, status: 'pending' }).increment('version');

export const replaceDocuments = async (db, requestId, documents) => {
  await db('verificationDocuments').where({ requestId }).delete();
  await db('verificationDocuments').insert(
    documents.map(({ uploadId, kind, fileName }, position) => ({
      requestId,
      position,
      uploadId,
      kind,
      fileName,
    })),
  );
};

export const listOwnerRequests = (db, ownerId) =>
  selectRequests(db).whereIn('listingId', selectOwnedListingIds(db, ownerId)).orderBy('sequence');

export const deleteOwnerRequests = (db, ownerId) =>
  db('verificationRequests').whereIn('listingId', selectOwnedListingIds(db, ownerId)).delete();
