import { useQueries } from '@tanstack/react-query';
import * as updatesApi from '../api/updates';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';

const updateKeys = {
  all: ['updates'],
  audience: (target) => ['updates', 'audience', target],
  sent: (listingId) => ['updates', 'sent', listingId],
  received: ['updates', 'received'],
};

const sumCounts = (audiences, name) => audiences.reduce((sum, audience) => sum + audience[name], 0);

/**
 * Returns the joint audience of `targets`, each `{listingId, batchId?}`, or undefined until it is known.
 * Its `targets` are those that have a recipient.
 */
export const useUpdateAudience = (targets) => {
  const audiences = useQueries({
    queries: targets.map((target) => ({
      ...TRANSIENT_QUERY,
      queryKey: updateKeys.audience(target),
      queryFn: () => updatesApi.getAudience(target),
    })),
  }).map(({ data }) => data);
  if (audiences.includes(undefined)) return undefined;
  return {
    targets: targets.filter((_, index) => audiences[index].recipientCount > 0),
    recipientCount: sumCounts(audiences, 'recipientCount'),
    linkedCount: sumCounts(audiences, 'linkedCount'),
    remainingSendCount: Math.min(...audiences.map(({ remainingSendCount }) => remainingSendCount)),
  };
};

export const useSendUpdate = () => useInvalidatingMutation(updatesApi.sendUpdate, [updateKeys.all]);

export const getSentUpdatesOptions = (listingId) => ({
  queryKey: updateKeys.sent(listingId),
  fetchPage: (cursor) => updatesApi.listSentUpdates({ listingId, cursor }),
  staleTime: 0,
});

export const useSentUpdates = (listingId) => usePagedQuery(getSentUpdatesOptions(listingId));

export const useReceivedUpdates = () =>
  usePagedQuery({ queryKey: updateKeys.received, fetchPage: updatesApi.listReceivedUpdates });

export const useMarkUpdateRead = () =>
  useInvalidatingMutation(updatesApi.markUpdateRead, [updateKeys.received]);
