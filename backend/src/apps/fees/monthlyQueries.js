import { queryRow, queryRows } from '../../platform/database.js';

export const listMonthlyFees = (db, ownerId) =>
  queryRows(
    db,
    `select m.batch_id, b.name as batch_name, m.amount, l.currency, m.due_day,
       to_char(m.started_on, 'YYYY-MM') as first_month,
       (select coalesce(json_agg(json_build_object('enrolmentId', o.enrolment_id, 'amount', o.amount)
          order by o.enrolment_id), '[]')
        from monthly_fee_overrides o where o.batch_id = m.batch_id) as overrides
     from monthly_fees m join batches b on b.id = m.batch_id join listings l on l.id = b.listing_id
     where l.owner_id = :ownerId order by b.name, b.id`,
    { ownerId },
  );

/** The share lock keeps the listing's currency unchanged until the transaction ends. */
export const lockBatchListing = (db, ownerId, batchId) =>
  queryRow(
    db,
    `select b.archived, l.currency, l.time_zone
     from batches b join listings l on l.id = b.listing_id
     where b.id = :batchId and l.owner_id = :ownerId for share of l for key share of b`,
    { ownerId, batchId },
  );

export const upsertMonthlyFee = (db, monthlyFee) =>
  db('monthlyFees').insert(monthlyFee).onConflict('batchId').merge(['amount', 'dueDay']);

export const deleteMonthlyFee = (db, batchId) => db('monthlyFees').where({ batchId }).delete();

/** @returns {Promise<number>} how many of `overrides` name distinct enrolments of the batch */
export const replaceOverrides = async (db, batchId, overrides) => {
  await db('monthlyFeeOverrides').where({ batchId }).delete();
  const { rowCount } = await db.raw(
    `insert into monthly_fee_overrides (enrolment_id, batch_id, amount)
     select e.id, e.batch_id, o.amount
     from json_to_recordset(:overrides) as o("enrolmentId" uuid, amount bigint)
     join enrolments e on e.id = o."enrolmentId" and e.batch_id = :batchId
     on conflict do nothing`,
    { batchId, overrides: JSON.stringify(overrides) },
  );
  return rowCount;
};

export const listMonthlyFeeTimeZones = (db) =>
  queryRows(
    db,
    `select distinct l.time_zone
     from monthly_fees m join batches b on b.id = m.batch_id join listings l on l.id = b.listing_id`,
  );

/**
 * Raises the dues of the month that starts on `monthStart`, and of earlier months that the job has
 * not reached. `batchId` is null for every batch in `timeZone`.
 */
export const insertMonthlyDues = (db, { timeZone, batchId, today, monthStart }) =>
  db.raw(
    `with unbilled as (
       select e.id as enrolment_id, e.batch_id, e.student_id, e.joined_at, b.listing_id, l.currency,
         lower(s.name) as sort_name, period.first_day::date as month,
         coalesce(o.amount, m.amount) as amount,
         greatest(least(period.first_day::date + m.due_day - 1, bounds.last_day),
           m.started_on, e.joined_at) as due_date
       from monthly_fees m
       join batches b on b.id = m.batch_id and not b.archived
       join listings l on l.id = b.listing_id and l.time_zone = :timeZone
       join users provider on provider.id = l.owner_id and provider.suspended_at is null
       cross join generate_series(least(m.next_month, :monthStart)::timestamp,
         :monthStart::timestamp, interval '1 month') period (first_day)
       cross join lateral (
         select (period.first_day + interval '1 month')::date - 1 as last_day) bounds
       join enrolments e on e.batch_id = b.id and e.status = 'active'
         and e.joined_at <= least(bounds.last_day, :today)
       join students s on s.id = e.student_id
       left join monthly_fee_overrides o on o.enrolment_id = e.id
       where (:batchId::uuid is null or b.id = :batchId) and m.started_on <= bounds.last_day
         and not exists (
           select from billed_months where enrolment_id = e.id and month = period.first_day::date)
     ), classified as (
       -- Each billed enrolment that has ended carries its month over to one later enrolment.
       select u.*,
         row_number() over (partition by student_id, month order by joined_at, enrolment_id) <= (
           select count(*) filter (where other.left_at <= u.joined_at and not m.is_carried_over)
             - count(*) filter (where other.left_at is null and m.is_carried_over)
           from enrolments other join billed_months m on m.enrolment_id = other.id
           where other.student_id = u.student_id and m.month = u.month) as is_carried_over
       from unbilled u
     ), billed as (
       insert into billed_months (enrolment_id, month, is_carried_over)
       select enrolment_id, month, is_carried_over from classified
     )
     insert into fee_records (enrolment_id, listing_id, batch_id, student_id, sort_name, amount,
       currency, due_date, note, status)
     select enrolment_id, listing_id, batch_id, student_id, sort_name, amount, currency, due_date,
       to_char(month, 'FMMonth YYYY "fee"'), case when due_date < :today then 'overdue' else 'due' end
     from classified where amount > 0 and not is_carried_over`,
    { timeZone, batchId, today, monthStart },
  );

/** Includes archived batches and suspended providers, so the months that they missed are never billed. */
export const advanceMonthlyFees = (db, { timeZone, batchId, monthStart }) =>
  db.raw(
    `update monthly_fees m set next_month = :monthStart::date + interval '1 month'
     from batches b join listings l on l.id = b.listing_id
     where b.id = m.batch_id and l.time_zone = :timeZone and m.next_month <= :monthStart
       and (:batchId::uuid is null or b.id = :batchId)`,
    { timeZone, batchId, monthStart },
  );
