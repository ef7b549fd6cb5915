import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useSetShortlisted } from '../hooks/shortlist';
import { getAudience } from '../navigation/audience';
import { useAuth } from './AuthContext';

const BrowsingContext = createContext(null);

/** Holds what a visitor has chosen while browsing. It outlasts signing in, and ends on signing out. */
export const BrowsingProvider = ({ children }) => {
  const audience = getAudience(useAuth().user);
  const [previousAudience, setPreviousAudience] = useState(audience);
  const [chosenPoint, setChosenPoint] = useState(null);
  const [comparedListings, setComparedListings] = useState([]);
  const pendingShortlistIdRef = useRef(null);
  const { mutate: setShortlisted } = useSetShortlisted();

  if (audience !== previousAudience) {
    setPreviousAudience(audience);
    if (audience === 'guest') {
      setChosenPoint(null);
      setComparedListings([]);
    }
  }

  useEffect(() => {
    if (audience === 'onboarding') return;
    const listingId = pendingShortlistIdRef.current;
    pendingShortlistIdRef.current = null;
    if (listingId && audience === 'learner') setShortlisted({ listingId, isShortlisted: true });
  }, [audience, setShortlisted]);

  const value = useMemo(
    () => ({
      chosenPoint,
      setChosenPoint,
      comparedListings,
      setComparedListings,
      shortlistAfterSignIn: (listingId) => {
        pendingShortlistIdRef.current = listingId;
      },
    }),
    [chosenPoint, comparedListings],
  );
  return <BrowsingContext value={value}>{children}</BrowsingContext>;
};

export const useBrowsing = () => useContext(BrowsingContext);
