import { toSearchParams } from '@chalklane/common/search/searchState';
import { ResultList } from '../../components/search/ResultList';
import { SearchScreenFrame } from '../../components/search/SearchScreenFrame';
import { useRouteSearch } from '../../hooks/useRouteSearch';

export const ResultsScreen = ({ navigation }) => {
  const [search, setSearch] = useRouteSearch();
  const viewToggle = {
    title: 'Map',
    icon: 'map-outline',
    onPress: () => navigation.navigate('Map', toSearchParams(search)),
  };
  return (
    <SearchScreenFrame search={search} onChange={setSearch} viewToggle={viewToggle}>
      {(point) => <ResultList point={point} search={search} onChange={setSearch} />}
    </SearchScreenFrame>
  );
};
