import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipBar } from '../../../components/ui';
import { useRecentSearches } from '../../../hooks/search';
import { spacing } from '../../../styles/theme';

const EXAMPLE_SEARCHES = ['Class 10 maths', 'Spoken English', 'Guitar', 'Yoga'];

/** The latest searches, or examples until there are some. */
export const RecentSearches = ({ onSearch }) => {
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  const hasSearches = recentSearches.length > 0;
  return (
    <View
      role="group"
      aria-label={hasSearches ? 'Recent searches' : 'Example searches'}
      style={styles.bar}
    >
      <ChipBar>
        {(hasSearches ? recentSearches : EXAMPLE_SEARCHES).map((text) => (
          <Chip
            key={text}
            icon={hasSearches ? 'time-outline' : 'search-outline'}
            label={text}
            onPress={() => onSearch(text)}
          />
        ))}
        {hasSearches && (
          <Button
            title="Clear"
            aria-label="Clear recent searches"
            variant="text"
            size="small"
            onPress={clearRecentSearches}
          />
        )}
      </ChipBar>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
