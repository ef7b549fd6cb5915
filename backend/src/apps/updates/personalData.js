import { receivedUpdateSchema, sentUpdateSchema } from '@chalklane/common/schemas/updates';
import { listOwnedListings } from '../listings/service.js';
import * as queries from './queries.js';

export const exportPersonalData = async (context, user) => {
  const listingIds = (await listOwnedListings(context, user)).map(({ id }) => id);
  const sent = await queries.listSentUpdates(context.db, listingIds);
  const received = await queries.listReceivedUpdates(context.db, user.id);
  return {
    sentUpdates: sentUpdateSchema.array().parse(sent),
    receivedUpdates: receivedUpdateSchema.array().parse(received),
  };
};

export const countPersonalData = async ({ db }, user) => [
  { count: await queries.countOwnedUpdates(db, user.id), singular: 'sent update' },
];

export const deletePersonalData = ({ db }, user) => queries.deleteOwnedUpdates(db, user.id);
