import { getDateAtOffset, toDateText } from '@chalklane/common/dates';
import { useOwnListings } from './listings';
import { useNow } from './useNow';

/** Returns an own listing's `country` and `today`. Until the listings load, today is the device's. */
export const useListingLocale = (listingId) => {
  const listing = useOwnListings().data?.items.find(({ id }) => id === listingId);
  const now = useNow();
  return {
    country: listing?.country,
    today: listing ? getDateAtOffset(listing.utcOffsetMinutes, now) : toDateText(now),
  };
};
