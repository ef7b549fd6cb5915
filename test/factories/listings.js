export const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };

const DEFAULT_SUBCATEGORIES = {
  tuition: 'mathematics',
  hobby: 'guitar',
  fitness: 'yoga',
  language: 'french',
  preschool: 'nursery',
};

/** Builds a body for `POST /listings` that can be published. An undefined field is left out. */
export const buildListingFields = ({ category = 'tuition', ...fields } = {}) => ({
  name: 'Bright Minds Tuition',
  category,
  subcategories: fields.offerings ? undefined : [DEFAULT_SUBCATEGORIES[category]],
  modes: ['at_center'],
  address: '5th Block, Koramangala, Bengaluru 560095',
  addressPrivate: false,
  ...KORAMANGALA,
  timings: [{ dayOfWeek: 1, start: '16:00', end: '18:00' }],
  feePlans: [{ title: 'Monthly', amount: 250000, period: 'month' }],
  ...fields,
});

export const createDraftListing = (provider, fields) =>
  provider.post('/listings', buildListingFields(fields));

/** Creates a published tuition listing of `provider`. `fields` uses the names of `POST /listings`. */
export const createPublishedListing = async (_backend, provider, fields) => {
  const { id } = await createDraftListing(provider, fields);
  return provider.post(`/listings/${id}/publish`);
};
