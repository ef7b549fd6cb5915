import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as leadsApi from '../api/leads';
import { listCachedLeads } from '../offline/cachedLeads';
import { leadKeys } from '../offline/leadKeys';
import { TRANSIENT_QUERY, usePagedQuery } from './queryHelpers';

export const useListingEnquiryQuery = (listingId) =>
  useQuery({
    queryKey: leadKeys.enquiry(listingId),
    queryFn: () => leadsApi.getListingEnquiry(listingId),
  });

/** Both values are null until they are known, and when the listing has none. Works for guests. */
export const useListingEnquiry = (listingId) => {
  const { data } = useListingEnquiryQuery(listingId);
  return {
    leadId: data?.openLead?.id ?? data?.latestLeadId ?? null,
    replyTimeLabel: data?.replyTimeLabel ?? null,
  };
};

export const getLeadsOptions = (filters) => ({
  queryKey: leadKeys.list(filters),
  fetchPage: (cursor) => leadsApi.listLeads({ ...filters, cursor }),
  ...(filters.q && { ...TRANSIENT_QUERY, placeholderData: keepPreviousData }),
});

/** `filters` holds any of `status`, `unread`, `listingId` and `q`. */
export const useLeads = (filters) => usePagedQuery(getLeadsOptions(filters));

/** Starts from the inbox's copy of the lead, so a thread opens at once, and offline. */
export const useLead = (leadId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: leadKeys.detail(leadId),
    queryFn: () => leadsApi.getLead(leadId),
    initialData: () => listCachedLeads(queryClient).find(({ id }) => id === leadId),
    initialDataUpdatedAt: 0,
    staleTime: 0,
  });
};

/** A mutation whose reply is the changed lead. */
const useLeadMutation = (sendRequest) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(variables),
    onSuccess: (lead) => {
      queryClient.setQueryData(leadKeys.detail(lead.id), lead);
      for (const queryKey of [leadKeys.all, ['dashboard']]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
};

export const useSendEnquiry = () => useLeadMutation(leadsApi.sendEnquiry);

export const useUpdateLead = (leadId) =>
  useLeadMutation((changes) => leadsApi.updateLead(leadId, changes));

/** A mutation of a boolean: whether the other party of the thread is to be blocked. */
export const useSetBlocked = (leadId) =>
  useLeadMutation((isBlocked) =>
    isBlocked ? leadsApi.blockOtherParty(leadId) : leadsApi.unblockOtherParty(leadId),
  );
