import { toSearchParams } from '@chalklane/common/search/searchState';
import { Toolbar } from '../../../components/layout';
import { ResultList } from '../../../components/search/ResultList';
import { SearchScreenFrame } from '../../../components/search/SearchScreenFrame';
import { Notice } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useRouteSearch } from '../../../hooks/useRouteSearch';
import { ResultMap } from './ResultMap';

const ListWithoutMap = (props) => (
  <>
    <Toolbar>
      <Notice tone="muted" message="This version of the app has no map, so here is the list." />
    </Toolbar>
    <ResultList {...props} />
  </>
);

export const MapScreen = ({ navigation }) => {
  const [search, setSearch] = useRouteSearch();
  const Results = useServices().map.isAvailable ? ResultMap : ListWithoutMap;
  const viewToggle = {
    title: 'List',
    icon: 'list',
    onPress: () => navigation.popTo('Results', toSearchParams(search)),
  };
  return (
    <SearchScreenFrame search={search} onChange={setSearch} viewToggle={viewToggle}>
      {(point) => <Results point={point} search={search} onChange={setSearch} />}
    </SearchScreenFrame>
  );
};
