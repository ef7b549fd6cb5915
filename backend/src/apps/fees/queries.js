import { queryRow, queryRows } from '../../platform/database.js';

/** Joins the record `f` to its student `s`, batch `b` and listing `l`. */
export const FEE_JOINS = `
  join students s on s.id = f.student_id
  join batches b on b.id = f.batch_id
  join listings l on l.id = f.listing_id`;

// The credits are read in the record's own statement, so the two always agree.
export const FEE_COLUMNS = `
  f.*, s.name as student_name, s.learner_id, b.name as batch_name, l.name as listing_name,
  l.time_zone,
  (select coalesce(json_agg(json_build_object(
       'id', c.id, 'kind', c.kind, 'amount', c.amount, 'discount', c.discount, 'method', c.method,
       'paidAt', c.paid_at, 'receiptNumber', c.receipt_number, 'recordedAt', c.recorded_at,
       'revertedAt', c.reverted_at) order by c.position), '[]')
   from fee_credits c where c.fee_id = f.id) as credits`;

export const hasFeeRecords = async (db, listingIds) => {
  const { hasRecords } = await queryRow(
    db,
    `select exists (select from fee_records where listing_id = any(:listingIds))
       or exists (select from monthly_fees m join batches b on b.id = m.batch_id
                  where b.listing_id = any(:listingIds)) as has_records`,
    { listingIds },
  );
  return hasRecords;
};

/** Finds a record that `userId` may read, as the listing's owner or the student's learner. */
export const findReadableFee = (db, userId, id) =>
  queryRow(
    db,
    `select ${FEE_COLUMNS}, l.locality,
       case when not l.address_private then l.address end as public_address
     from fee_records f ${FEE_JOINS}
     where f.id = :id and :userId in (l.owner_id, s.learner_id)`,
    { id, userId },
  );

export const lockOwnedFee = (db, ownerId, id) =>
  queryRow(
    db,
    `select f.id from fee_records f join listings l on l.id = f.listing_id
     where f.id = :id and l.owner_id = :ownerId for update of f`,
    { id, ownerId },
  );

/** The share lock keeps each listing's currency unchanged until the transaction ends. */
export const lockEnrolmentListings = (db, ownerId, enrolmentIds) =>
  queryRows(
    db,
    `select e.id as enrolment_id, e.student_id, e.batch_id, b.listing_id, l.currency, l.time_zone,
       lower(s.name) as sort_name, s.learner_id
     from enrolments e join students s on s.id = e.student_id
     join batches b on b.id = e.batch_id join listings l on l.id = b.listing_id
     where e.id = any(:enrolmentIds) and l.owner_id = :ownerId
     for share of l for key share of e`,
    { ownerId, enrolmentIds },
  );

const toChangeableColumns = (fee) => ({
  amount: fee.amount,
  dueDate: fee.dueDate,
  note: fee.note,
  status: fee.status,
  paidAmount: fee.paidAmount,
  discountedAmount: fee.discountedAmount,
  waivedAmount: fee.waivedAmount,
});

export const insertFees = (db, fees) =>
  db('feeRecords')
    .insert(
      fees.map((fee) => ({
        id: fee.id,
        enrolmentId: fee.enrolmentId,
        listingId: fee.listingId,
        batchId: fee.batchId,
        studentId: fee.studentId,
        sortName: fee.sortName,
        currency: fee.currency,
        ...toChangeableColumns(fee),
      })),
    )
    .onConflict('id')
    .ignore();

export const listFeeEnrolments = (db, ids) =>
  queryRows(db, 'select id, enrolment_id from fee_records where id = any(:ids)', { ids });

export const updateFee = (db, fee) =>
  db('feeRecords').where({ id: fee.id }).update(toChangeableColumns(fee));

export const deleteFee = (db, id) => db('feeRecords').where({ id }).delete();

/** @returns {Promise<boolean>} false if another record's credit has the same id */
export const insertCredit = async (db, fee, credit) => {
  const { rowCount } = await db('feeCredits')
    .insert({ ...credit, feeId: fee.id, listingId: fee.listingId })
    .onConflict('id')
    .ignore();
  return rowCount === 1;
};

export const markCreditReverted = (db, { id, revertedAt }) =>
  db('feeCredits').where({ id }).update({ revertedAt });

/** The counter's row stays locked until the transaction ends, so numbers have no gaps. */
export const allocateReceiptNumber = async (db, listingId) => {
  const { lastNumber } = await queryRow(
    db,
    `insert into receipt_counters as r (listing_id, last_number) values (:listingId, 1)
     on conflict (listing_id) do update set last_number = r.last_number + 1
     returning last_number`,
    { listingId },
  );
  return lastNumber;
};

export const findActivePayment = (db, id) =>
  db('feeCredits').where({ id, kind: 'payment', revertedAt: null }).first();

/** Lists the time zones of the listings that have a due record dated before `date`. */
export const listDueTimeZones = (db, date) =>
  db('listings')
    .distinct('timeZone')
    .whereIn(
      'id',
      db('feeRecords').select('listingId').where('status', 'due').where('dueDate', '<', date),
    );

/** Skips the rows that another transaction holds, so concurrent runs cannot deadlock. */
export const markOverdue = (db, timeZone, today) =>
  db.raw(
    `update fee_records set status = 'overdue'
     where id in (
       select f.id from fee_records f join listings l on l.id = f.listing_id
       where f.status = 'due' and f.due_date < :today and l.time_zone = :timeZone
       for update of f skip locked)`,
    { timeZone, today },
  );

export const updateUnpaidStatuses = (db, listingId, today) =>
  db.raw(
    `update fee_records set status = case when due_date < :today then 'overdue' else 'due' end
     where listing_id = :listingId
       and (status = 'due' and due_date < :today or status = 'overdue' and due_date >= :today)`,
    { listingId, today },
  );

export const countOwnedFees = async (db, ownerId, maxCount) => {
  const { count } = await queryRow(
    db,
    `select count(*) from (
       select from fee_records
       where listing_id = any(array(select id from listings where owner_id = :ownerId))
       limit :maxCount) counted`,
    { ownerId, maxCount },
  );
  return count;
};
