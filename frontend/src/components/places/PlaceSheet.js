import { MAX_PLACE_QUERY_LENGTH } from '@chalklane/common/schemas/places';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { MIN_PLACE_QUERY_LENGTH, useLocateDevice, usePlaceSuggestions } from '../../hooks/places';
import { spacing } from '../../styles/theme';
import { QueryView } from '../layout';
import { Sheet } from '../modals/Sheet';
import { Column, EmptyState, ListRow, Notice, SearchBar } from '../ui';
import { PlaceCredit } from './PlaceCredit';

const Suggestions = ({ places, onSelect }) => {
  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        tone="muted"
        title="We couldn’t find that place"
        message="Check the spelling, add the town, or try the PIN code."
      />
    );
  }
  return (
    <>
      {places.map((place) => (
        <ListRow
          key={place.placeId}
          icon={place.precision === 'town' ? 'business-outline' : 'location-outline'}
          tone="muted"
          title={place.label}
          subtitle={place.region}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
      <PlaceCredit style={styles.inset} />
    </>
  );
};

const CurrentLocationRow = ({ onSelect }) => {
  const locateDevice = useLocateDevice();
  return (
    <>
      <ListRow
        icon="locate"
        title="Use my current location"
        subtitle={locateDevice.isPending && 'Finding you…'}
        trailing={null}
        disabled={locateDevice.isPending}
        onPress={() => locateDevice.mutate(undefined, { onSuccess: (place) => onSelect(place) })}
      />
      {locateDevice.isError && (
        <Column role="alert" style={styles.inset}>
          <Notice tone="warning" message={locateDevice.error.message} />
        </Column>
      )}
    </>
  );
};

/**
 * Finds a place by name or by GPS, calls `onSelect(place)` and closes. Each of `shortcuts` is a
 * ListRow's props with the `place` that it selects, or its own `onPress`; falsy ones are skipped.
 * Suggestions favour `nearPoint`, or else the user's home.
 */
export const PlaceSheet = ({ title, shortcuts = [], nearPoint, onSelect, onClose }) => {
  const { user } = useAuth();
  const homePoint = user?.homeLabel ? { lat: user.homeLat, lng: user.homeLng } : undefined;
  const [text, setText] = useState('');
  const suggestionsQuery = usePlaceSuggestions(text, nearPoint ?? homePoint);

  const selectPlace = (place) => {
    onSelect(place);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose} isTall isPadded={false}>
      <Column style={styles.inset}>
        <SearchBar
          value={text}
          onChangeText={setText}
          placeholder="Area, town or PIN code"
          maxLength={MAX_PLACE_QUERY_LENGTH}
        />
      </Column>
      {text.trim().length >= MIN_PLACE_QUERY_LENGTH ? (
        <QueryView query={suggestionsQuery}>
          {({ items }) => <Suggestions places={items} onSelect={selectPlace} />}
        </QueryView>
      ) : (
        <>
          <CurrentLocationRow onSelect={selectPlace} />
          {shortcuts.filter(Boolean).map(({ place, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              tone="muted"
              trailing={null}
              onPress={() => selectPlace(place)}
              {...rowProps}
            />
          ))}
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
