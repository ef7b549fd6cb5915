/** A bounded copy of a provider's fee records, from which any filtered list can be built offline. */
import { getDateAtOffset } from '@chalklane/common/dates';
import { buildFeeList, listStatuses } from '@chalklane/common/fees/lists';
import * as feesApi from '../api/fees';
import { feeKeys } from './feeKeys';
import { fetchListPrefix } from './prefetchedData';

// Each part is one row of the stored cache, so `maxFeeCount` keeps it within the row size limit.
const SNAPSHOT_PARTS = [
  { status: 'unpaid', maxFeeCount: 1500 },
  { status: 'paid', maxFeeCount: 1000 },
  { status: 'waived', maxFeeCount: 500 },
];

export const SNAPSHOT_QUERIES = SNAPSHOT_PARTS.map(({ status, maxFeeCount }) => ({
  queryKey: feeKeys.snapshot(status),
  queryFn: () => fetchListPrefix((params) => feesApi.listFees({ ...params, status }), maxFeeCount),
}));

/** Sums over a truncated snapshot would be too low, so only the server's unfiltered totals are kept. */
const selectServerTotals = ({ totals }, { listingId, batchId, studentId, month }) => {
  if (batchId || studentId || month) return [];
  return totals.filter((listingTotals) => !listingId || listingTotals.listingId === listingId);
};

/**
 * Builds the list for `filters` from `parts`, the data of SNAPSHOT_QUERIES. `isPartial` is true if
 * the server may have more records that match.
 */
export const buildSnapshotList = (parts, listings, filters) => {
  const feesById = new Map(parts.flatMap(({ items }) => items.map((fee) => [fee.id, fee])));
  const list = buildFeeList(
    [...feesById.values()],
    listings.map((listing) => ({ ...listing, today: getDateAtOffset(listing.utcOffsetMinutes) })),
    filters,
  );
  const truncatedStatuses = SNAPSHOT_PARTS.filter((_, index) => parts[index].nextCursor).flatMap(
    ({ status }) => listStatuses(status),
  );
  if (truncatedStatuses.length === 0) return list;
  return {
    ...list,
    totals: selectServerTotals(parts[0], filters),
    isPartial: listStatuses(filters.status).some((status) => truncatedStatuses.includes(status)),
  };
};
