import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as leadsApi from '../api/leads';
import { createPagedOptions, TRANSIENT_QUERY, usePagedQuery } from './queryHelpers';

export const leadKeys = {
  all: ['leads'],
  lists: ['leads', 'list'],
  list: (filters) => ['leads', 'list', filters],
  detail: (leadId) => ['leads', 'detail', leadId],
  thread: (leadId) => ['leads', 'thread', leadId],
  enquiry: (listingId) => ['leads', 'enquiry', listingId],
};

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

const getLeadsOptions = (filters) => ({
  queryKey: leadKeys.list(filters),
  fetchPage: (cursor) => leadsApi.listLeads({ ...filters, cursor }),
  ...(filters.q && { ...TRANSIENT_QUERY, placeholderData: keepPreviousData }),
});

/** `filters` holds any of `status`, `unread`, `listingId` and `q`. */
export const useLeads = (filters) => usePagedQuery(getLeadsOptions(filters));

/** Fetches ahead the first page of the inbox and of the new leads. */
export const prefetchLeadData = (queryClient) =>
  Promise.all(
    [{}, { status: 'new' }].map((filters) =>
      queryClient.infiniteQuery(createPagedOptions(getLeadsOptions(filters))),
    ),
  );

/** Finds a lead in the most recently fetched list that holds it. */
const findListedLead = (queryClient, leadId) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: leadKeys.lists })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === leadId);

/** Starts from the inbox's copy of the lead, so a thread opens at once, and offline. */
export const useLead = (leadId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: leadKeys.detail(leadId),
    queryFn: () => leadsApi.getLead(leadId),
    initialData: () => findListedLead(queryClient, leadId),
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
