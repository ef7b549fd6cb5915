import { MAX_COMPARED_LISTINGS } from '@chalklane/common/compare';
import { useBrowsing } from '../context/BrowsingContext';
import { useToast } from '../context/ToastContext';

/** The listings selected for Compare, each `{id, name, searchSummary}`, shared by all screens. */
export const useComparison = () => {
  const { comparedListings, setComparedListings } = useBrowsing();
  const { showToast } = useToast();
  const isCompared = (id) => comparedListings.some((listing) => listing.id === id);

  const toggleCompared = ({ id, name }, searchSummary) => {
    if (isCompared(id)) {
      setComparedListings(comparedListings.filter((listing) => listing.id !== id));
    } else if (comparedListings.length < MAX_COMPARED_LISTINGS) {
      setComparedListings([...comparedListings, { id, name, searchSummary }]);
    } else {
      showToast(
        `You can compare up to ${MAX_COMPARED_LISTINGS} listings. Remove one first.`,
        'info',
      );
    }
  };

  return {
    comparedListings,
    isCompared,
    toggleCompared,
    clearComparison: () => setComparedListings([]),
  };
};
