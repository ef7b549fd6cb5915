import { readSearchState, toSearchParams } from '@chalklane/common/search/searchState';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Screen, ScrollBody } from '../../../components/layout';
import { CompareBar } from '../../../components/listings/CompareBar';
import { ListingCard } from '../../../components/listings/ListingCard';
import { List } from '../../../components/lists/List';
import { describeEmptyResults } from '../../../components/search/describeEmptyResults';
import { SearchBox } from '../../../components/search/SearchBox';
import { SearchPointButton } from '../../../components/search/SearchPointButton';
import { SearchPointPrompt } from '../../../components/search/SearchPointPrompt';
import { Button, Column, Row, SegmentedControl, Text } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useNearbyListings } from '../../../hooks/search';
import { useSearchPoint } from '../../../hooks/useSearchPoint';
import { CategoryTiles } from './CategoryTiles';
import { RecentSearches } from './RecentSearches';

const DEFAULT_SEARCH = readSearchState();

const VIEW_OPTIONS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

const NearbyHeading = ({ onOpenMap }) => (
  <Row>
    <Column fill>
      <Text role="heading" aria-level={1} variant="heading">
        Near you
      </Text>
      <Text variant="caption" color="muted">
        Closest first
      </Text>
    </Column>
    <SegmentedControl
      options={VIEW_OPTIONS}
      value="list"
      onChange={(view) => view === 'map' && onOpenMap()}
      style={styles.viewToggle}
    />
  </Row>
);

export const HomeScreen = ({ navigation }) => {
  const { user } = useAuth();
  const { point } = useSearchPoint();
  const nearbyQuery = useNearbyListings(point, { isEnabled: useIsFocused() });
  const openResults = (params) => navigation.navigate('Results', params);
  const searchForText = (q) => openResults({ q });

  const shortcuts = (
    <>
      <RecentSearches onSearch={searchForText} />
      <CategoryTiles onSelect={(category) => openResults({ category })} />
    </>
  );

  return (
    <Screen
      titleControl={<SearchPointButton isLookupDeferred={nearbyQuery.isPending} />}
      actions={
        !user && (
          <Button
            title="Sign in"
            variant="text"
            size="small"
            onPress={() => navigation.navigate('SignIn')}
          />
        )
      }
    >
      <SearchBox onSearch={searchForText}>
        {point ? (
          <List
            query={nearbyQuery}
            header={
              <>
                {shortcuts}
                <NearbyHeading onOpenMap={() => navigation.navigate('Map')} />
              </>
            }
            empty={describeEmptyResults({
              search: DEFAULT_SEARCH,
              widerRadius: nearbyQuery.data?.widerRadius,
              onChange: (search) => openResults(toSearchParams(search)),
            })}
            renderItem={({ item }) => <ListingCard listing={item} />}
          />
        ) : (
          <ScrollBody>
            {shortcuts}
            <SearchPointPrompt />
          </ScrollBody>
        )}
        <CompareBar />
      </SearchBox>
    </Screen>
  );
};

const styles = StyleSheet.create({ viewToggle: { minWidth: 150 } });
