import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as listingsApi from '../api/listings';
import { useAuth } from '../context/AuthContext';
import { useInvalidatingMutation } from './queryHelpers';
import { useStoredState } from './useStoredState';

const listingKeys = {
  all: ['listings'],
  own: ['listings', 'own'],
  editable: (id) => ['listings', 'editable', id],
};

const DRAFT_KEYS = [listingKeys.own, ['dashboard']];
// Other domains' replies repeat a listing's name, currency or time zone.
const LIVE_KEYS = [
  listingKeys.all,
  ['dashboard'],
  ['batches'],
  ['attendance'],
  ['fees'],
  ['leads'],
];

export const OWN_LISTINGS_OPTIONS = {
  queryKey: listingKeys.own,
  queryFn: listingsApi.listOwnListings,
};

export const useOwnListings = () =>
  useQuery({ ...OWN_LISTINGS_OPTIONS, enabled: useAuth().user?.role === 'provider' });

/** The id of the draft that exists on this device only, or null. */
export const useNewListingId = () => useStoredState('newListingId', null);

/** The editor's form values that the server does not have yet, or null. */
export const useStoredEdits = (listingId) => useStoredState(`listingEdits:${listingId}`, null);

/** Always refetches on mount. Offline, it falls back to the listing's row in the provider's list. */
export const useEditableListing = (id, { enabled }) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: listingKeys.editable(id),
    queryFn: () => listingsApi.getOwnListing(id),
    enabled,
    refetchOnMount: 'always',
    initialData: () =>
      queryClient.getQueryData(listingKeys.own)?.items.find((row) => row.id === id),
  });
};

/** Mutations of one scope run in order, so a slow save cannot overwrite a later one. */
const useListingMutation = (sendRequest) => {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'listings' },
    mutationFn: (variables) => sendRequest(variables),
    onSuccess: (listing) => {
      for (const queryKey of listing.status === 'draft' ? DRAFT_KEYS : LIVE_KEYS) {
        queryClient.invalidateQueries({ queryKey });
      }
      queryClient.setQueryData(listingKeys.editable(listing.id), listing);
    },
  });
};

const saveListing = async ({ id, isNew, changes }) => {
  try {
    return await (isNew ? listingsApi.createListing : listingsApi.updateListing)(id, changes);
  } catch (error) {
    // The sweep deletes a photo that waited in unsaved edits for two weeks.
    if (error.status !== 404 || !changes.photos?.length) throw error;
    throw new Error('A new photo has expired. Remove it and add it again.', { cause: error });
  }
};

export const useSaveListing = () => useListingMutation(saveListing);

export const usePublishListing = () => useListingMutation(listingsApi.publishListing);

export const useUnpublishListing = () => useListingMutation(listingsApi.unpublishListing);

export const useDuplicateListing = () => useListingMutation(listingsApi.duplicateListing);

export const useDeleteDraft = () => useInvalidatingMutation(listingsApi.deleteDraft, DRAFT_KEYS);
