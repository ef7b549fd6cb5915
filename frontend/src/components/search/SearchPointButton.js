import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNearestPlace } from '../../hooks/useNearestPlace';
import { useSearchPoint } from '../../hooks/useSearchPoint';
import { TOUCH_TARGET } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Icon, Row, Text, Touchable } from '../ui';
import { SearchPointSheet } from './SearchPointSheet';

const SOURCES = {
  device: { icon: 'navigate', caption: 'Near your location', fallbackLabel: 'Current location' },
  home: { icon: 'home', caption: 'Near home', fallbackLabel: 'Your home' },
  place: { icon: 'location', caption: 'Searching near' },
  map: { icon: 'map', caption: 'Searching near', fallbackLabel: 'This map area' },
};

/**
 * Names the search point and opens the sheet that changes it. `isLookupDeferred` holds back the
 * request for the name of an unnamed point.
 */
export const SearchPointButton = ({ isLookupDeferred = false }) => {
  const { point, isLocating } = useSearchPoint();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nearestPlace = useNearestPlace(point?.label || isLookupDeferred ? null : point).data;
  const { icon, caption, fallbackLabel } = SOURCES[point?.source ?? 'place'];
  const placeholder = isLocating ? 'Finding you…' : 'Choose a place';
  const label = point ? (point.label ?? nearestPlace?.label ?? fallbackLabel) : placeholder;
  return (
    <>
      <Touchable
        aria-label={`${caption}: ${label}. Change place`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Row gap="xs">
          <Icon name={icon} size={12} color="primary" />
          <Text
            variant="captionStrong"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {caption}
          </Text>
        </Row>
        <Row gap="xs">
          <Text
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {label}
          </Text>
          <Icon name="chevron-down" size={16} color="text" />
        </Row>
      </Touchable>
      {isSheetOpen && <SearchPointSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
