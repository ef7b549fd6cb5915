import { useNavigation } from '@react-navigation/native';
import { Screen, ScrollBody } from '../../../components/layout';
import { OwnListingHeading } from '../../../components/listings/OwnListingHeading';
import {
  Button,
  Card,
  Column,
  IconCircle,
  ListRow,
  RowGroup,
  Section,
  Text,
} from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';

export const PublishedView = ({ listing }) => {
  const navigation = useNavigation();
  const { activateListing } = useListingScope();

  const openPromote = async () => {
    await activateListing(listing.id);
    navigation.replace('Promote');
  };

  return (
    <Screen title="Published" footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
      <ScrollBody gap="xl">
        <Column align="center" gap="sm">
          <IconCircle name="checkmark" tone="success" size={80} />
          <Text role="heading" aria-level={2} variant="title" align="center">
            Your listing is live
          </Text>
          <Text color="muted" align="center">
            Learners near {listing.locality} can find you now. Their enquiries arrive in Leads.
          </Text>
        </Column>
        <Card>
          <OwnListingHeading listing={listing} />
        </Card>
        <Section title="What next">
          <RowGroup>
            <ListRow
              icon="share-social-outline"
              title="Share your listing"
              subtitle="A link, a QR code and a poster"
              onPress={openPromote}
            />
            {!listing.verified && (
              <ListRow
                icon="shield-checkmark-outline"
                tone="success"
                title="Get verified"
                subtitle="Send a document to earn the badge"
                onPress={() => navigation.replace('Verification', { listingId: listing.id })}
              />
            )}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
};
