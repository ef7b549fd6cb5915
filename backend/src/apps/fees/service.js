import * as queries from './queries.js';

/** True if the listing has a fee record or a monthly fee, either of which fixes its currency. */
export const hasFeeRecords = ({ db }, listingId) => queries.hasFeeRecords(db, [listingId]);
