import { useAuth } from '../context/AuthContext';
import { useBrowsing } from '../context/BrowsingContext';
import { useSetShortlisted, useShortlist } from './shortlist';
import { useRequestSignIn } from './useRequestSignIn';

/** A guest is asked to sign in, and the listing is shortlisted once they have. */
export const useShortlistToggle = (listingId) => {
  const { user } = useAuth();
  const { shortlistAfterSignIn } = useBrowsing();
  const requestSignIn = useRequestSignIn();
  const { data: isStored = false } = useShortlist({
    select: ({ items }) => items.some(({ id }) => id === listingId),
  });
  const { mutate: setShortlisted, isPending, variables } = useSetShortlisted();
  // A recycled list row may hold another listing's mutation.
  const isShortlisted =
    isPending && variables.listingId === listingId ? variables.isShortlisted : isStored;

  const toggleShortlisted = () => {
    if (user) {
      setShortlisted({ listingId, isShortlisted: !isShortlisted });
    } else {
      shortlistAfterSignIn(listingId);
      requestSignIn({
        reason: 'Sign in to keep a shortlist',
        onCancel: () => shortlistAfterSignIn(null),
      });
    }
  };
  return { isShortlisted, toggleShortlisted };
};
