import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListingCard } from '../../../components/listings/ListingCard';
import { Card, Text } from '../../../components/ui';
import { spacing } from '../../../styles/theme';

/** The card of a pin, or a row of cards for `count` listings that share one point. */
export const SelectedCards = ({ listings, count, searchSummary }) => {
  const [rowWidth, setRowWidth] = useState(0);
  // The edge of the next card shows that the row scrolls.
  const cardWidth = rowWidth - 2 * spacing.lg - (count > 1 ? spacing.lg : 0);
  return (
    <ScrollView
      role="group"
      aria-label="Selected listings"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      contentContainerStyle={styles.row}
    >
      {rowWidth > 0 &&
        listings.map((listing) => (
          <ListingCard
            key={listing.id}
            listing={listing}
            searchSummary={searchSummary}
            isCompact
            style={{ width: cardWidth }}
          />
        ))}
      {count > listings.length && (
        <Card>
          <Text variant="smallStrong">{count - listings.length} more in the list</Text>
        </Card>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
