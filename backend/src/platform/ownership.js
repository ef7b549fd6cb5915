/** The subquery that scopes a table's `listingId` to one provider. */
export const selectOwnedListingIds = (db, ownerId) =>
  db('listings').where({ ownerId }).select('id');
