export const findOwnedListing = (db, ownerId, id) => db('listings').where({ id, ownerId }).first();

export const listOwnedListings = (db, ownerId) =>
  db('listings').where({ ownerId }).orderBy(['createdAt', 'id']);
