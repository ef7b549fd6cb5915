/** Keeps the read cache in step with the server's events, which carry ids and no records. */
import { notificationKeys } from '../hooks/notifications';
import { leadKeys } from './leadKeys';

/** One write publishes several events; those that arrive together share their refetches. */
const BATCH_DELAY_MS = 20;

/** The query roots that a notification of each kind makes stale. */
const ROOTS_BY_KIND = {
  absence: ['attendance', 'myClasses'],
  schedule: ['attendance', 'myClasses', 'updates'],
  enrolment: ['batches', 'students', 'myClasses', 'fees', 'updates', 'reviews', 'dashboard'],
  fee: ['fees', 'myClasses', 'dashboard'],
  update: ['updates'],
  review: ['reviews', 'listings'],
  verification: ['verification', 'listings', 'dashboard'],
  account: ['listings', 'reviews', 'myClasses', 'fees', 'updates', 'leads', 'dashboard'],
};

const listRootKeys = (kinds) =>
  kinds.flatMap((kind) => ROOTS_BY_KIND[kind] ?? []).map((root) => [root]);

const listMessageKeys = ({ leadId }) => [
  leadKeys.thread(leadId),
  leadKeys.lists,
  notificationKeys.unreadCounts,
];

const STALE_KEYS_BY_EVENT = {
  'message:new': listMessageKeys,
  'message:read': listMessageKeys,
  'lead:new': () => [leadKeys.all, ['dashboard']],
  // Rosters read a learner's phone through the lead.
  'lead:changed': () => [leadKeys.all, ['dashboard'], ['batches'], ['students']],
  'fee:changed': () => [['fees']],
  'notification:new': ({ kinds }) => [notificationKeys.all, ...listRootKeys(kinds)],
  'notification:read': () => [notificationKeys.all],
  'connection:ready': () => [leadKeys.all, notificationKeys.all],
};

/** Invalidation alone would accept the reply of a first fetch that began before the change. */
export const refetchQueries = async (queryClient, queryKeys) => {
  await Promise.all(
    queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey, type: 'active' })),
  );
  for (const queryKey of queryKeys) {
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
};

/** Creates the `onEvent` of one `Realtime.connect` call. */
export const createEventHandler = (queryClient) => {
  const staleKeys = [];
  let hasConnected = false;

  const scheduleRefetch = (queryKeys) => {
    if (staleKeys.length === 0) {
      setTimeout(() => refetchQueries(queryClient, staleKeys.splice(0)), BATCH_DELAY_MS);
    }
    staleKeys.push(...queryKeys);
  };

  return (event) => {
    scheduleRefetch(STALE_KEYS_BY_EVENT[event.type]?.(event) ?? []);
    if (event.type !== 'connection:ready') return;
    // A first connect follows launch, focus or going online, on which queries refetch by themselves.
    if (hasConnected) scheduleRefetch(listRootKeys(Object.keys(ROOTS_BY_KIND)));
    hasConnected = true;
  };
};
