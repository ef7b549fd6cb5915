import { Platform, StyleSheet } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { radius, spacing } from '../../../styles/theme';
import { getRegionAround } from '../../../utils/mapRegions';
import { PinMarker } from '../../maps/Markers';
import { Button, Card, Column, Section, Text } from '../../ui';

// The circle covers the grid cell to which a private address is rounded.
const PRIVATE_AREA = {
  radiusKm: 0.3,
  note: 'The exact address is private. Ask for it when you enquire.',
};
const TOWN_AREA = {
  radiusKm: 3,
  note: 'This listing is placed at the centre of its town, so the distance is approximate.',
};
const PIN_VIEW_RADIUS_KM = 0.8;
const AREA_VIEW_FACTOR = 4;

/** Returns undefined if the listing's public point is exact. */
const getArea = ({ locationApproximate, addressPrivate }) => {
  if (locationApproximate) return TOWN_AREA;
  return addressPrivate ? PRIVATE_AREA : undefined;
};

/** The phone's maps app finds the route. It gets the address if the point is only the town's. */
const getDirectionsUrl = ({ lat, lng, address, locationApproximate }) => {
  const destination = encodeURIComponent(locationApproximate ? address : `${lat},${lng}`);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
};

const MiniMap = ({ point, area }) => {
  const { isAvailable, MapView } = useServices().map;
  if (!isAvailable) return null;
  const viewRadiusKm = area ? area.radiusKm * AREA_VIEW_FACTOR : PIN_VIEW_RADIUS_KM;
  return (
    <MapView
      key={`${point.lat},${point.lng},${viewRadiusKm}`}
      label="Map of the location"
      initialRegion={getRegionAround(point, viewRadiusKm)}
      markers={area ? [] : [{ key: 'pin', ...point, content: <PinMarker /> }]}
      circle={area && { ...point, radiusKm: area.radiusKm }}
      isStatic
      style={styles.map}
    />
  );
};

export const LocationSection = ({ listing }) => {
  const openUrl = useOpenUrl();
  const { lat, lng, addressPrivate } = listing;
  // The owner's copy of a listing holds the private address, and must still look like a learner's.
  const publicAddress = addressPrivate ? listing.locality : listing.address || listing.locality;
  if (!publicAddress) return null;

  const area = getArea(listing);
  const hasPoint = Number.isFinite(lat);
  return (
    <Section title="Location">
      <Card isPadded={false}>
        {hasPoint && <MiniMap point={{ lat, lng }} area={area} />}
        <Column gap="md" style={styles.address}>
          <Column>
            <Text variant="bodyStrong">{publicAddress}</Text>
            {area && (
              <Text variant="small" color="muted">
                {area.note}
              </Text>
            )}
          </Column>
          {hasPoint && !addressPrivate && (
            <Button
              title="Directions"
              icon="navigate-outline"
              variant="secondary"
              size="small"
              onPress={() => openUrl(getDirectionsUrl(listing))}
            />
          )}
        </Column>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  map: {
    height: 170,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  address: { padding: spacing.lg },
});
