import { formatCount } from '@chalklane/common/text';
import { List } from '../../../components/lists/List';
import { Button, Column, ProgressBar, Text } from '../../../components/ui';
import { UpdateCard } from '../../../components/updates/UpdateCard';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useSentUpdates } from '../../../hooks/updates';

const SentUpdate = ({ update }) => {
  const { title, body, listingName, batchName, recipientCount, accountCount, readCount } = update;
  const unlinkedCount = recipientCount - update.linkedCount;
  const { files } = useServices();
  const { showError } = useToast();
  const shareUpdate = () =>
    files.shareText(`${title}\n\n${body}\n\n${listingName}`).catch(showError);

  return (
    <UpdateCard
      update={update}
      source={`To ${batchName ?? 'all students'}`}
      detail={formatCount(recipientCount, 'student')}
    >
      {accountCount > 0 && (
        <Column gap="sm">
          <Text variant="smallStrong">
            Read by {readCount} of {formatCount(accountCount, 'family', 'families')} on the app
          </Text>
          <ProgressBar percent={(100 * readCount) / accountCount} />
        </Column>
      )}
      {unlinkedCount > 0 && (
        <Button
          title={`Share with ${unlinkedCount} not on the app`}
          icon="share-social-outline"
          variant="secondary"
          size="small"
          onPress={shareUpdate}
        />
      )}
    </UpdateCard>
  );
};

export const SentUpdates = ({ listingId, onWrite }) => (
  <List
    query={useSentUpdates(listingId)}
    renderItem={({ item }) => <SentUpdate update={item} />}
    empty={{
      icon: 'megaphone-outline',
      tone: 'fitness',
      title: 'Nothing sent yet',
      message: 'Your updates appear here, with how many families have read each.',
      action: { title: 'Write an update', onPress: onWrite },
    }}
  />
);
