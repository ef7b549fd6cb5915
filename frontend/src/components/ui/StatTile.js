import { StyleSheet } from 'react-native';
import { maxFontScales } from '../../styles/typography';
import { Card } from './Card';
import { Icon, IconCircle } from './Icon';
import { Column, Row } from './Layout';
import { MaxFontScale, Text } from './Text';

/** One figure. Put tiles in a StatGrid. */
export const StatTile = ({ icon, tone, value, label, caption, onPress }) => (
  <Card onPress={onPress} gap="sm" style={styles.tile}>
    <Row justify="space-between">
      <IconCircle name={icon} tone={tone} size={36} />
      {onPress && <Icon name="chevron-forward" size={16} />}
    </Row>
    <Column>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Column>
  </Card>
);

/** Lays StatTiles out in two columns. */
export const StatGrid = ({ children }) => (
  <Row wrap gap="md" align="stretch">
    <MaxFontScale value={maxFontScales.compact}>{children}</MaxFontScale>
  </Row>
);

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '45%' } });
