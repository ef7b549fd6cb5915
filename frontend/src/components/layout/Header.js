import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { HEADER_HEIGHT, spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { NotificationBell } from '../notifications/NotificationBell';
import { Column, IconButton, MaxFontScale, Row, Text } from '../ui';

/** `titleControl` takes the place of `title` and `subtitle`. */
export const Header = ({ title, subtitle, titleControl, leading, actions, isTabRoot, onBack }) => {
  const navigation = useNavigation();
  const hasBackButton = Boolean(onBack) || (!isTabRoot && navigation.canGoBack());
  return (
    <MaxFontScale value={maxFontScales.compact}>
      <Row gap="xs" style={[styles.header, !hasBackButton && styles.withoutBackButton]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label="Back"
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        {leading && <Column style={styles.leading}>{leading}</Column>}
        <Column fill>
          {titleControl ?? (
            <Text
              role="heading"
              aria-level={1}
              variant={isTabRoot ? 'title' : 'subheading'}
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
        {isTabRoot && <NotificationBell />}
      </Row>
    </MaxFontScale>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  leading: { marginRight: spacing.sm },
  withoutBackButton: { paddingLeft: spacing.lg },
});
