import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useOpenEnquiry } from '../../../hooks/signedInRoutes';
import { useComparison } from '../../../hooks/useComparison';
import { useShortlistToggle } from '../../../hooks/useShortlistToggle';
import { spacing, TOUCH_TARGET } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const Toggle = ({ label, icon, checkedColor, isChecked, onPress }) => {
  const color = isChecked ? checkedColor : 'text';
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.toggle}>
      <Icon name={isChecked ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </Text>
    </Touchable>
  );
};

export const ActionBar = ({ listing, searchSummary }) => {
  const { isShortlisted, toggleShortlisted } = useShortlistToggle(listing.id);
  const { isCompared, toggleCompared } = useComparison();
  const openEnquiry = useOpenEnquiry();
  return (
    <Row gap="md">
      <Toggle
        label="Shortlist"
        icon="heart"
        checkedColor="danger"
        isChecked={isShortlisted}
        onPress={toggleShortlisted}
      />
      <Toggle
        label="Compare"
        icon="git-compare"
        checkedColor="primary"
        isChecked={isCompared(listing.id)}
        onPress={() => toggleCompared(listing, searchSummary)}
      />
      <Button
        title="Enquire"
        icon="chatbubble-outline"
        fill
        onPress={() => openEnquiry(listing.id, searchSummary)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
