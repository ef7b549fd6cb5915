import { queryRow } from '../../platform/database.js';
import { fetchPageByTimestamp } from '../../platform/pagination.js';

const selectReports = (db) =>
  db('reports as r')
    .join('users as author', 'author.id', 'r.authorId')
    .leftJoin('users as reporter', 'reporter.id', 'r.reporterId')
    .select('r.*', 'author.name as authorName', 'reporter.name as reporterName');

export const findReport = (db, id) => selectReports(db).where('r.id', id).first();

export const findMatchingReport = (db, columns) => db('reports').where(columns).first();

export const listOpenReports = (db, cursor) =>
  fetchPageByTimestamp(selectReports(db).whereNull('r.resolvedAt'), {
    table: 'r',
    column: 'createdAt',
    direction: 'asc',
    cursor,
  });

export const listResolvedReports = (db, cursor) =>
  fetchPageByTimestamp(selectReports(db).whereNotNull('r.resolvedAt'), {
    table: 'r',
    column: 'resolvedAt',
    direction: 'desc',
    cursor,
  });

export const insertReport = async (db, report) => {
  const [{ id }] = await db('reports').insert(report).returning('id');
  return id;
};

export const updateOpenReports = (db, columns, changes) =>
  db('reports').where(columns).whereNull('resolvedAt').update(changes);

export const listReporterReports = (db, reporterId) =>
  db('reports').where({ reporterId }).select('targetType', 'reason', 'note', 'createdAt');

export const findAccount = (db, email) =>
  queryRow(
    db,
    `select id, role,
       exists (select from listings where owner_id = u.id)
         or exists (select from leads where learner_id = u.id) as has_listings_or_leads
     from users u where email = :email`,
    { email },
  );
