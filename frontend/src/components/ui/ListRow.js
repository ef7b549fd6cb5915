import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Icon, IconCircle } from './Icon';
import { Column, Row } from './Layout';
import { MaxFontScale, Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` replaces the `icon` circle, and `trailing` replaces the chevron of a pressable row. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  style,
  ...props
}) => {
  const content = (
    <Row gap="md" style={[styles.row, style]}>
      <MaxFontScale value={maxFontScales.grid}>
        {icon ? <IconCircle name={icon} tone={tone} size={36} /> : leading}
      </MaxFontScale>
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      <MaxFontScale value={maxFontScales.compact}>
        {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
      </MaxFontScale>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...props}>
      {content}
    </Touchable>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
