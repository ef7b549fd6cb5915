/** Deletion needs no step here: fee records cascade from a provider's batches, and stay otherwise. */
import { FEE_STATUSES } from '@chalklane/common/fees/record';
import { feeSchema } from '@chalklane/common/schemas/fees';
import { listOwnedListings } from '../listings/service.js';
import * as listQueries from './listQueries.js';
import { iterateFeeRows } from './lists.js';
import { listMonthlyFees } from './monthlyFees.js';
import * as queries from './queries.js';
import { toFees } from './records.js';

const MAX_COUNTED_FEES = 10_000;

// The schema removes the columns that the API does not return.
const toExportedFee = (fee) => feeSchema.parse(fee);

async function* iterateExportedFees(context, listings) {
  for await (const rows of iterateFeeRows(context, listings, {}, queries.FEE_COLUMNS)) {
    yield toFees(context, rows).map(toExportedFee);
  }
}

export const exportPersonalData = async (context, user) => {
  if (user.role !== 'provider') {
    const rows = await listQueries.listLearnerFees(context.db, user.id, FEE_STATUSES);
    return { feeRecords: toFees(context, rows).map(toExportedFee) };
  }
  return {
    feeRecords: iterateExportedFees(context, await listOwnedListings(context, user)),
    monthlyFees: await listMonthlyFees(context, user),
  };
};

export const countPersonalData = async ({ db }, user) => {
  if (user.role !== 'provider') return [];
  const count = await queries.countOwnedFees(db, user.id, MAX_COUNTED_FEES);
  return [{ count, isLowerBound: count === MAX_COUNTED_FEES, singular: 'fee record' }];
};
