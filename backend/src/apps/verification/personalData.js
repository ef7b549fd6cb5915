import * as queries from './queries.js';

export const exportPersonalData = async ({ db }, user) => {
  const requests = await queries.listOwnerRequests(db, user.id);
  return {
    verificationRequests: requests.map(({ listingId, status, reason, documents, createdAt }) => ({
      listingId,
      status,
      reason,
      documents,
      createdAt,
    })),
  };
};

export const deletePersonalData = ({ db }, user) => queries.deleteOwnerRequests(db, user.id);
