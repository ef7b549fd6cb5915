import { feeFiltersSchema } from '@chalklane/common/schemas/fees';
import { useMemo } from 'react';
import { z } from 'zod';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useBatches } from '../../../hooks/batches';
import { useScopedBatches } from '../../../hooks/listingScope';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

const { shape } = feeFiltersSchema;

// A deep link may hold any text, so an invalid parameter falls back to its default.
const paramsSchema = z.object({
  status: shape.status.unwrap().or(z.literal('all')).catch('unpaid'),
  batchId: shape.batchId.catch(undefined),
  month: shape.month.catch(undefined),
});

/**
 * Converts the Fees screen's route `params` and search text into FeeFilters. `scope` is the part
 * that the totals, the ledger and the reminders follow; `batches` are those of the selected listing.
 */
export const useFeeFilters = (params, searchText) => {
  const { status, batchId, month } = paramsSchema.parse(params ?? {});
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const selectedListingId = useListingScope().listingId;
  const { batches } = useScopedBatches();
  const allBatches = useBatches().data?.items ?? [];

  // A link may name a batch of another listing than the selected one.
  const listingId = batchId ? undefined : selectedListingId;
  const scope = useMemo(() => ({ listingId, batchId, month }), [listingId, batchId, month]);
  const filters = useMemo(
    () => ({ ...scope, q, status: status === 'all' ? undefined : status }),
    [scope, q, status],
  );
  return {
    filters,
    scope,
    status,
    batch: allBatches.find(({ id }) => id === batchId),
    batches,
  };
};
