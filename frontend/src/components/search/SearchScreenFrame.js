import { replaceSearchText } from '@chalklane/common/search/searchState';
import { useSearchPoint } from '../../hooks/useSearchPoint';
import { Screen, ScrollBody } from '../layout';
import { CompareBar } from '../listings/CompareBar';
import { Button } from '../ui';
import { FilterBar } from './FilterBar';
import { SearchBox } from './SearchBox';
import { SearchPointButton } from './SearchPointButton';
import { SearchPointPrompt } from './SearchPointPrompt';

/**
 * The controls that Results and Map share, around `children(point)`. `viewToggle` holds the props of
 * the Button that opens the other of the two.
 */
export const SearchScreenFrame = ({ search, onChange, viewToggle, children }) => {
  const { point } = useSearchPoint();
  return (
    <Screen
      titleControl={<SearchPointButton />}
      actions={<Button variant="text" size="small" {...viewToggle} />}
    >
      <SearchBox text={search.q} onSearch={(text) => onChange(replaceSearchText(search, text))}>
        <FilterBar search={search} onChange={onChange} />
        {point ? (
          children(point)
        ) : (
          <ScrollBody>
            <SearchPointPrompt />
          </ScrollBody>
        )}
        <CompareBar />
      </SearchBox>
    </Screen>
  );
};
