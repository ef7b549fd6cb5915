import { UNPLACED_ADDRESS_MESSAGE } from '@chalklane/common/listings/publishing';
import { PlaceCredit } from '../../../../components/places/PlaceCredit';
import { Column, ListRow, Notice, RowGroup, Text } from '../../../../components/ui';
import { useAuth } from '../../../../context/AuthContext';
import { usePlaceSuggestions } from '../../../../hooks/places';

const MAX_MATCH_COUNT = 4;

export const AddressMatches = ({ address, onSelect }) => {
  const { homeLat, homeLng } = useAuth().user;
  const query = usePlaceSuggestions(
    address,
    homeLat === null ? undefined : { lat: homeLat, lng: homeLng },
  );

  if (query.isPaused) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="Your address is saved. Confirm its place when you are connected again."
      />
    );
  }
  if (query.isError) {
    return (
      <Notice
        tone="danger"
        message={query.error.message}
        action={{ title: 'Retry', onPress: () => query.refetch() }}
      />
    );
  }
  if (!query.data)
    return (
      query.isFetching && (
        <Notice tone="muted" icon="search-outline" message="Looking for this address…" />
      )
    );
  if (query.data.items.length === 0)
    return <Notice tone="warning" message={`${UNPLACED_ADDRESS_MESSAGE}.`} />;

  return (
    <Column gap="sm" role="group" aria-label="Matching places">
      <Text variant="smallStrong">Tap your place to confirm it</Text>
      <RowGroup>
        {query.data.items.slice(0, MAX_MATCH_COUNT).map((place) => (
          <ListRow
            key={place.placeId}
            icon="location-outline"
            title={place.label}
            subtitle={place.region}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
      <PlaceCredit />
    </Column>
  );
};
