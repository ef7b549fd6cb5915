import { getCategory, getSubcategory } from '@chalklane/common/catalogue';
import { formatDistance } from '@chalklane/common/geo';
import { suggestSearches } from '@chalklane/common/search/suggest';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useListingSuggestions } from '../../hooks/search';
import { useSearchPoint } from '../../hooks/useSearchPoint';
import { radius } from '../../styles/theme';
import { ScrollBody } from '../layout';
import { ListingCover } from '../listings/ListingCover';
import { ListRow, RowGroup, Section } from '../ui';

const SearchRow = ({ suggestion: { text, filters }, onSearch }) => {
  const category = getCategory(
    filters.category ?? getSubcategory(filters.subcategory)?.categories[0],
  );
  return (
    <ListRow
      icon={category?.icon ?? 'search-outline'}
      tone={category?.key}
      title={text}
      onPress={() => onSearch(text)}
    />
  );
};

/** Completions of the typed `text` from the catalogue, then the nearby listings that it names. */
export const Suggestions = ({ text, onSearch }) => {
  const navigation = useNavigation();
  const listings = useListingSuggestions(useSearchPoint().point, text);
  return (
    <ScrollBody>
      <RowGroup>
        {suggestSearches(text).map((suggestion) => (
          <SearchRow key={suggestion.text} suggestion={suggestion} onSearch={onSearch} />
        ))}
        <ListRow
          icon="search-outline"
          tone="muted"
          title={`Search for “${text}”`}
          onPress={() => onSearch(text)}
        />
      </RowGroup>
      {listings.length > 0 && (
        <Section title="Tutors and centres">
          <RowGroup>
            {listings.map(({ id, name, category, coverUrl, ...listing }) => (
              <ListRow
                key={id}
                leading={
                  <ListingCover
                    name={name}
                    category={category}
                    photoUrl={coverUrl}
                    style={styles.cover}
                  />
                }
                title={name}
                subtitle={joinCaption([
                  formatDistance(listing.distanceKm, listing.locationApproximate),
                  listing.locality,
                ])}
                onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  cover: { width: 36, height: 36, borderRadius: radius.control },
});
