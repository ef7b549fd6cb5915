import { createContext, useContext, useMemo, useState } from 'react';
import { useOwnListings } from '../hooks/listings';
import { useStoredState } from '../hooks/useStoredState';

const NO_LISTINGS = [];

const ListingScopeContext = createContext(null);

/** Remembers which of a provider's listings the provider screens show. */
export const ListingScopeProvider = ({ children }) => {
  const {
    value: selectedId,
    setValue: selectListing,
    isLoaded,
  } = useStoredState('listingScope', null);
  const [activeId, setActiveId] = useState(null);
  const value = useMemo(
    () => ({ selectedId, selectListing, isLoaded, activeId, setActiveId }),
    [selectedId, selectListing, isLoaded, activeId],
  );
  return <ListingScopeContext value={value}>{children}</ListingScopeContext>;
};

/** The stored selection alone, with no API call. `selectedId` may name a listing that is gone. */
export const useListingSelection = () => useContext(ListingScopeContext);

/**
 * `listingId` is undefined while "All listings" is selected. `activeListing` is for screens that
 * need exactly one, and is undefined if there is none. `activateListing` changes it without leaving
 * "All listings", so the other branches' leads and classes stay in view.
 */
export const useListingScope = () => {
  const { selectedId, selectListing, activeId, setActiveId } = useListingSelection();
  const listingsQuery = useOwnListings();
  const listings = listingsQuery.data?.items ?? NO_LISTINGS;
  // A single listing counts as all listings, whose queries are the prefetched ones.
  const selectedListing =
    listings.length > 1 ? listings.find(({ id }) => id === selectedId) : undefined;
  return {
    listingsQuery,
    listings,
    listingId: selectedListing?.id,
    activeListing: selectedListing ?? listings.find(({ id }) => id === activeId) ?? listings[0],
    selectListing,
    activateListing: selectedListing ? selectListing : setActiveId,
  };
};
