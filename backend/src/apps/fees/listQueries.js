import { getMonthRange } from '@chalklane/common/dates';
import { isOldestFirst, listStatuses } from '@chalklane/common/fees/lists';
import { queryRows } from '../../platform/database.js';
import { FEE_COLUMNS, FEE_JOINS } from './queries.js';

/** Restricts the record `f` by the bindings of `toScopeBindings`. The planner drops unset parts. */
export const SCOPE_CONDITION = `
  (:batchId::uuid is null or f.batch_id = :batchId)
  and (:studentId::uuid is null or f.student_id = :studentId)
  and (:from::date is null or f.due_date between :from and :to)`;

export const toScopeBindings = ({ batchId = null, studentId = null, month }) => ({
  batchId,
  studentId,
  ...(month ? getMonthRange(month) : { from: null, to: null }),
});

/** The columns of a ledger's row. `payments` is null, or unordered `[receiptNumber, amount, method, paidAt]`. */
export const LEDGER_COLUMNS = `
  f.id, f.sort_name, s.name as student_name, b.name as batch_name, l.name as listing_name, f.note,
  f.due_date, f.status, f.currency, f.amount, f.paid_amount, f.discounted_amount, f.waived_amount,
  f.balance,
  (select json_agg(json_build_array(receipt_number, c.amount, method, paid_at)) from fee_credits c
   where fee_id = f.id and kind = 'payment' and reverted_at is null) as payments`;

// Up to this many students are looked up by id. More are found sooner by reading the list in order.
const MAX_MATCHED_STUDENT_IDS = 100;

/** Converts the search text `q` into the bindings `studentIds` or `nameText`; the other is null. */
const getSearchBindings = async (db, listingIds, q) => {
  if (!q) return { studentIds: null, nameText: null };
  const studentIds = await db('students')
    .whereIn('listingId', listingIds)
    .whereRaw('strpos(lower(name), lower(?)) > 0', [q])
    .limit(MAX_MATCHED_STUDENT_IDS + 1)
    .pluck('id');
  return studentIds.length > MAX_MATCHED_STUDENT_IDS
    ? { studentIds: null, nameText: q }
    : { studentIds, nameText: null };
};

/**
 * Lists up to `limit` records after the sort key `afterKey`. Each listing and status is read in the
 * order of its index and the results are merged, so the cost does not grow with the history.
 */
export const listFees = async (
  db,
  listingIds,
  filters,
  { afterKey, limit, columns = FEE_COLUMNS },
) => {
  const [direction, operator] = isOldestFirst(filters.status) ? ['asc', '>'] : ['desc', '<'];
  const [afterDate, afterName, afterId] = afterKey ?? [];
  // The key's columns can run in opposite directions, so no single comparison follows the index.
  const indexRanges = afterKey
    ? [
        'f.due_date = :afterDate and (f.sort_name, f.id) > (:afterName, :afterId)',
        `f.due_date ${operator} :afterDate`,
      ]
    : ['true'];
  const selectRange = (rangeCondition) => `(
    select f.* from fee_records f
    where f.listing_id = listing.id and f.status = status.name and ${rangeCondition}
      -- Lets the planner prove that the partial index of unpaid records applies.
      and f.status = any(:statuses) and ${SCOPE_CONDITION}
      and (:studentIds::uuid[] is null or f.student_id = any(:studentIds))
      and (:nameText::text is null or strpos(f.sort_name, lower(:nameText)) > 0)
    order by f.due_date ${direction}, f.sort_name, f.id limit :limit)`;
  return queryRows(
    db,
    `with page as materialized (
       select candidate.*
       from unnest(:listingIds::uuid[]) listing (id)
       cross join unnest(:statuses::text[]) status (name)
       cross join lateral (${indexRanges.map(selectRange).join(' union all ')}) candidate
       order by due_date ${direction}, sort_name, candidate.id limit :limit)
     select ${columns} from page f ${FEE_JOINS}
     where l.id = any(:listingIds)
     -- With a limit, the columns are computed after the sort, so rows are sent as they are built.
     order by f.due_date ${direction}, f.sort_name, f.id limit :limit`,
    {
      ...toScopeBindings(filters),
      ...(await getSearchBindings(db, listingIds, filters.q)),
      listingIds,
      statuses: listStatuses(filters.status),
      afterDate,
      afterName,
      afterId,
      limit,
    },
  );
};

/** Sums the records that have one of `statuses`, with one row for each of `listingIds`, in order. */
export const sumFees = (db, listingIds, statuses, filters) =>
  queryRows(
    db,
    `select sums.* from unnest(:listingIds::uuid[]) with ordinality listing (id, position)
     cross join lateral (
       select coalesce(sum(paid_amount), 0) as collected,
         coalesce(sum(balance) filter (where status = 'due'), 0) as due,
         count(*) filter (where status = 'due') as due_count,
         coalesce(sum(balance) filter (where status = 'overdue'), 0) as overdue,
         count(*) filter (where status = 'overdue') as overdue_count
       from fee_records f
       where f.listing_id = listing.id and f.status = any(:statuses) and ${SCOPE_CONDITION}) sums
     order by listing.position`,
    { ...toScopeBindings(filters), listingIds, statuses },
  );

/** Sums the payments of each of `periods` (`{listingId, month}`), with one row for each, in order. */
export const sumPayments = (db, periods, batchId) =>
  queryRows(
    db,
    `select (
       select coalesce(sum(c.amount), 0) from fee_credits c
       ${batchId ? 'join fee_records f on f.id = c.fee_id and f.batch_id = :batchId' : ''}
       where c.listing_id = period.listing_id and c.kind = 'payment' and c.reverted_at is null
         and c.paid_at >= period.first_day
         and c.paid_at < (period.first_day + interval '1 month')::date) as collected
     from unnest(:listingIds::uuid[], :firstDays::date[])
       with ordinality period (listing_id, first_day, position)
     order by period.position`,
    {
      listingIds: periods.map(({ listingId }) => listingId),
      firstDays: periods.map(({ month }) => getMonthRange(month).from),
      ...(batchId && { batchId }),
    },
  );

export const listLearnerFees = (db, learnerId, statuses, { afterKey, limit = null } = {}) => {
  const [afterDate, afterId] = afterKey ?? [null, null];
  return queryRows(
    db,
    `select ${FEE_COLUMNS} from fee_records f ${FEE_JOINS}
     where s.learner_id = :learnerId and f.status = any(:statuses)
       and (:afterDate::date is null or (f.due_date, f.id) > (:afterDate, :afterId))
     order by f.due_date, f.id limit :limit`,
    { learnerId, statuses, afterDate, afterId, limit },
  );
};

export const listLearnerPayments = (db, learnerId, { afterKey, limit }) => {
  const [afterDate, afterPosition] = afterKey ?? [null, null];
  return queryRows(
    db,
    `select c.*, f.currency, f.note, s.name as student_name, b.name as batch_name
     from fee_credits c join fee_records f on f.id = c.fee_id ${FEE_JOINS}
     where s.learner_id = :learnerId and c.kind = 'payment' and c.reverted_at is null
       and (:afterDate::date is null or (c.paid_at, c.position) < (:afterDate, :afterPosition))
     order by c.paid_at desc, c.position desc limit :limit`,
    { learnerId, afterDate, afterPosition, limit },
  );
};

export const sumLearnerBalances = (db, learnerId) =>
  queryRows(
    db,
    `select f.currency, sum(f.balance) as amount
     from fee_records f join students s on s.id = f.student_id
     where s.learner_id = :learnerId and f.status in ('due', 'overdue')
     group by f.currency order by f.currency`,
    { learnerId },
  );
