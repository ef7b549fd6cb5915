/** Reads leads out of the cache, so that a lead or a list that was never fetched opens offline. */
import { LEAD_STATUSES } from '@chalklane/common/leads/status';
import { leadKeys } from './leadKeys.js';

const listQueryLeads = ({ data }) =>
  data.pages?.flatMap(({ items }) => items) ?? data.items ?? [data];

const compareByLastMessage = (first, second) =>
  Date.parse(second.lastMessage.sentAt) - Date.parse(first.lastMessage.sentAt);

/** Lists the most recently fetched copy of each cached lead, in the inbox's order. */
export const listCachedLeads = (queryClient) => {
  const snapshot = queryClient.getQueryState(leadKeys.snapshot);
  // A lead that an older query holds and a complete snapshot lacks has been deleted.
  const minUpdatedAt = snapshot?.data?.nextCursor === null ? snapshot.dataUpdatedAt : 0;
  const leads = [leadKeys.snapshot, leadKeys.lists, leadKeys.details]
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .map(({ state }) => state)
    .filter(({ data, dataUpdatedAt }) => data && dataUpdatedAt >= minUpdatedAt)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)
    .flatMap(listQueryLeads);
  return [...new Map(leads.map((lead) => [lead.id, lead])).values()].sort(compareByLastMessage);
};

const countStatuses = (leads) =>
  Object.fromEntries(
    LEAD_STATUSES.map((status) => [status, leads.filter((lead) => lead.status === status).length]),
  );

const matchesSearch = ({ learnerName, studentName, message, lastMessage }, q) =>
  [learnerName, studentName, message, lastMessage.text]
    .join(' ')
    .toLowerCase()
    .includes(q.toLowerCase());

/**
 * Applies the parameters of `GET /leads` to `leads`. If `isPartial`, the server has more leads, so
 * the list has no `statusCounts`, and is undefined when nothing matches.
 */
export const buildLeadList = (leads, { listingId, status, q = '' }, { isPartial }) => {
  const listingLeads = leads.filter((lead) => !listingId || lead.listingId === listingId);
  const items = listingLeads.filter(
    (lead) => (!status || lead.status === status) && matchesSearch(lead, q),
  );
  if (!isPartial) return { items, statusCounts: countStatuses(listingLeads) };
  return items.length > 0 ? { items, isPartial } : undefined;
};
