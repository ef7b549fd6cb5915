import { useQuery } from '@tanstack/react-query';
import * as updatesApi from '../api/updates';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';

const updateKeys = {
  all: ['updates'],
  audience: (target) => ['updates', 'audience', target],
  sent: (listingId) => ['updates', 'sent', listingId],
  received: ['updates', 'received'],
};

/** `target` is `{listingId, batchId?}`. */
export const useUpdateAudience = (target) =>
  useQuery({
    ...TRANSIENT_QUERY,
    queryKey: updateKeys.audience(target),
    queryFn: () => updatesApi.getAudience(target),
  });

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
