import { summarizeSearch } from '@chalklane/common/search/searchState';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import { useMapResults } from '../../../hooks/search';
import { spacing } from '../../../styles/theme';
import { getRegionAround, getRegionBounds, getRegionContaining } from '../../../utils/mapRegions';
import { MapStatus } from './MapStatus';
import { SelectedCards } from './SelectedCards';
import { useResultMarkers } from './useResultMarkers';
import { useSearchArea } from './useSearchArea';

export const ResultMap = ({ point, search, onChange }) => {
  const { MapView } = useServices().map;
  const mapRef = useRef(null);
  const circle = { lat: point.lat, lng: point.lng, radiusKm: search.radius };
  const [initialRegion] = useState(() => getRegionAround(point, search.radius));
  const [region, setRegion] = useState(initialRegion);
  const resultsQuery = useMapResults(point, search, getRegionBounds(region));
  const { isViewOutsideCircle, searchVisibleArea } = useSearchArea({
    mapRef,
    circle,
    region,
    onRadiusChange: (radius) => onChange({ ...search, radius }),
  });
  const { markers, selection, clearSelection } = useResultMarkers({
    point,
    search,
    results: resultsQuery.data,
    onZoom: (bounds) => mapRef.current.moveTo(getRegionContaining(bounds)),
  });

  return (
    <Column fill>
      <MapView
        ref={mapRef}
        label="Map of the results"
        initialRegion={initialRegion}
        circle={circle}
        markers={markers}
        onRegionChange={setRegion}
        onPress={clearSelection}
        style={StyleSheet.absoluteFill}
      />
      {isViewOutsideCircle && (
        <Column align="center" style={[styles.overlay, styles.top]}>
          <Chip icon="search" label="Search this area" isSelected onPress={searchVisibleArea} />
        </Column>
      )}
      <Column style={[styles.overlay, styles.bottom, !selection && styles.centered]}>
        {selection ? (
          <SelectedCards
            key={selection.listings[0].id}
            listings={selection.listings}
            count={selection.count}
            searchSummary={summarizeSearch(search)}
          />
        ) : (
          <MapStatus query={resultsQuery} />
        )}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  top: { top: spacing.sm },
  // Google's logo, in the map's bottom corner, must stay uncovered.
  bottom: { bottom: spacing.xxl },
  centered: { alignItems: 'center', paddingHorizontal: spacing.lg },
});
