import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as shortlistApi from '../api/shortlist';
import { useAuth } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';

const SHORTLIST_KEY = ['shortlist'];

export const useShortlist = (options) =>
  useQuery({
    queryKey: SHORTLIST_KEY,
    queryFn: shortlistApi.getShortlist,
    enabled: useAuth().user?.role === 'learner',
    ...options,
  });

/** A mutation of `{listingId, isShortlisted}`. It stays pending until the shortlist is refetched. */
export const useSetShortlisted = () => {
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: shortlistApi.setShortlisted,
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: 'shortlist' },
    onSuccess: (_reply, { isShortlisted }) => {
      showToast(isShortlisted ? 'Added to your shortlist' : 'Removed from your shortlist');
      return queryClient.invalidateQueries({ queryKey: SHORTLIST_KEY });
    },
    onError: showError,
  });
};
