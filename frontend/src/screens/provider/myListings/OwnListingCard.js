import { getListingName } from '@chalklane/common/listings/labels';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { OwnListingHeading } from '../../../components/listings/OwnListingHeading';
import { MenuButton } from '../../../components/modals/MenuButton';
import { Badge, Button, Card, Divider, Row, Touchable } from '../../../components/ui';
import { useStoredEdits } from '../../../hooks/listings';
import { spacing } from '../../../styles/theme';
import { useListingActions } from './useListingActions';

const STATUS_BADGES = {
  local: { label: 'Draft on this phone', icon: 'cloud-offline-outline', tone: 'warning' },
  draft: { label: 'Draft', icon: 'create-outline', tone: 'warning' },
  published: { label: 'Live', icon: 'radio-outline', tone: 'primary' },
  unpublished: { label: 'Unpublished', icon: 'eye-off-outline', tone: 'muted' },
  taken_down: { label: 'Taken down', icon: 'ban-outline', tone: 'danger' },
};

export const OwnListingCard = ({ listing }) => {
  const navigation = useNavigation();
  const actions = useListingActions(listing);
  const hasEdits = useStoredEdits(listing.id).value !== null;
  const name = getListingName(listing);
  const isDraft = ['local', 'draft'].includes(listing.status);
  const openEditor = () => navigation.navigate('ListingEditor', { listingId: listing.id });

  return (
    <Card isPadded={false}>
      <Touchable onPress={openEditor} style={styles.heading}>
        <OwnListingHeading listing={listing} />
      </Touchable>
      <Divider />
      <Row gap="xs" style={styles.footer}>
        <Row fill wrap gap="xs">
          <Badge {...STATUS_BADGES[listing.status]} />
          {listing.verified && <Badge label="Verified" icon="shield-checkmark" tone="success" />}
          {hasEdits && !isDraft && <Badge label="Unsaved changes" tone="warning" />}
        </Row>
        <Button
          title={isDraft ? 'Continue' : 'Edit'}
          variant="text"
          size="small"
          onPress={openEditor}
        />
        <MenuButton label={`More actions for ${name}`} title={name} actions={actions} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { padding: spacing.lg },
  footer: { padding: spacing.xs, paddingLeft: spacing.lg },
});
