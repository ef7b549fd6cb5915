export const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };

/** Creates a published tuition listing of `provider`. `fields` uses the names of `POST /listings`. */
export const createPublishedListing = async (backend, provider, fields = {}) => {
  const [listing] = await backend
    .db('listings')
    .insert({
      ownerId: provider.user.id,
      name: 'Bright Minds Tuition',
      category: 'tuition',
      subcategories: ['mathematics'],
      modes: ['at_center'],
      address: '5th Block, Koramangala, Bengaluru 560095',
      locality: 'Koramangala, Bengaluru',
      addressPrivate: false,
      ...KORAMANGALA,
      feeFrom: 250000,
      feePeriod: 'month',
      published: true,
      ...fields,
    })
    .returning('*');
  await backend
    .db('timings')
    .insert({ listingId: listing.id, dayOfWeek: 1, start: '16:00', end: '18:00' });
  await backend
    .db('feePlans')
    .insert({ listingId: listing.id, title: 'Monthly', amount: 250000, period: 'month' });
  return listing;
};
