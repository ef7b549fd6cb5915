import { queryRow } from '../../platform/database.js';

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
