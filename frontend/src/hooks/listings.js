import { useQuery } from '@tanstack/react-query';
import * as listingsApi from '../api/listings';
import { useAuth } from '../context/AuthContext';

export const listingKeys = {
  all: ['listings'],
  own: ['listings', 'own'],
};

export const useOwnListings = () =>
  useQuery({
    queryKey: listingKeys.own,
    queryFn: listingsApi.listOwnListings,
    enabled: useAuth().user?.role === 'provider',
  });
