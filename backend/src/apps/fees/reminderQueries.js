import { queryRow, queryRows } from '../../platform/database.js';
import { SCOPE_CONDITION, toScopeBindings } from './listQueries.js';
import { FEE_COLUMNS, FEE_JOINS } from './queries.js';

const LISTING_DATES = 'unnest(:listingIds::uuid[], :todays::date[]) listing (id, today)';

const OVERDUE_CONDITION = `f.listing_id = listing.id and f.status = 'overdue' and ${SCOPE_CONDITION}`;

const NOT_REMINDED_CONDITION = '(f.reminded_on is null or f.reminded_on < listing.today)';

/** `listings` are `{id, today}`. */
const toBindings = (listings, scope) => ({
  ...toScopeBindings(scope),
  listingIds: listings.map(({ id }) => id),
  todays: listings.map(({ today }) => today),
});

export const markReminded = (db, id, remindedOn) =>
  db('feeRecords').where({ id }).update({ remindedOn });

/** Marks and returns the overdue records that can be reminded today. Locks are taken in id order. */
export const markOverdueReminded = (db, listings, scope) =>
  queryRows(
    db,
    `with ready as (
       select f.id, listing.today, s.name as student_name, s.learner_id, b.name as batch_name,
         l.name as listing_name
       from ${LISTING_DATES}, fee_records f ${FEE_JOINS}
       where ${OVERDUE_CONDITION} and ${NOT_REMINDED_CONDITION} and s.learner_id is not null
       order by f.id for update of f)
     update fee_records f set reminded_on = ready.today from ready where f.id = ready.id
     returning f.*, ready.student_name, ready.learner_id, ready.batch_name, ready.listing_name`,
    toBindings(listings, scope),
  );

export const countReminders = (db, listings, scope) =>
  queryRow(
    db,
    `select count(s.learner_id) filter (where ${NOT_REMINDED_CONDITION}) as ready_count,
       count(s.learner_id) filter (where not ${NOT_REMINDED_CONDITION}) as reminded_count,
       count(*) filter (where s.learner_id is null) as without_app_count
     from ${LISTING_DATES}, fee_records f join students s on s.id = f.student_id
     where ${OVERDUE_CONDITION}`,
    toBindings(listings, scope),
  );

export const listOverdueWithoutApp = (db, listings, scope, limit) =>
  queryRows(
    db,
    `with page as materialized (
       select f.id from ${LISTING_DATES}, fee_records f join students s on s.id = f.student_id
       where ${OVERDUE_CONDITION} and s.learner_id is null
       order by f.due_date, f.sort_name, f.id limit :limit)
     select ${FEE_COLUMNS} from page join fee_records f on f.id = page.id ${FEE_JOINS}
     order by f.due_date, f.sort_name, f.id`,
    { ...toBindings(listings, scope), limit },
  );
