import { MAX_RADIUS_KM } from '@chalklane/common/schemas/search';
import { clearSearchFilters, listSearchChips } from '@chalklane/common/search/searchState';

/** Returns the EmptyState props of a search without results, whose actions call `onChange(search)`. */
export const describeEmptyResults = ({ search, widerRadius, onChange }) => {
  const hasFilters = listSearchChips(search).length > 0;
  const clearAction = hasFilters && {
    title: 'Clear filters',
    onPress: () => onChange(clearSearchFilters(search)),
  };
  if (widerRadius) {
    return {
      icon: 'expand-outline',
      title: `Nothing within ${search.radius} km`,
      message: 'There are matches a little further away.',
      action: {
        title: `Widen to ${widerRadius} km`,
        onPress: () => onChange({ ...search, radius: widerRadius }),
      },
      secondaryAction: clearAction,
    };
  }
  return {
    icon: 'search-outline',
    title: `Nothing within ${MAX_RADIUS_KM} km`,
    message: hasFilters
      ? 'Try fewer filters or other words.'
      : 'Nobody has listed here yet. Tap the place at the top to look somewhere else.',
    action: clearAction,
  };
};
