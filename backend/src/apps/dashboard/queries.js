import { queryRow } from '../../platform/database.js';

export const getSetupProgress = (db, listingIds) =>
  queryRow(
    db,
    `select
       (select id from batches where listing_id = any(:listingIds)
        order by archived, created_at limit 1) as batch_id,
       exists (select from students where listing_id = any(:listingIds)) as has_students,
       exists (select from leads where listing_id = any(:listingIds)) as has_leads`,
    { listingIds },
  );
