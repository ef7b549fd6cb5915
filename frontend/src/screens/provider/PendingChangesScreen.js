import { formatTimeAgo } from '@chalklane/common/dates';
import { Screen } from '../../components/layout';
import { List } from '../../components/lists/List';
import { Badge, Button, Card, Notice, Row, Text } from '../../components/ui';
import { useConfirm } from '../../context/DialogContext';
import { useOutbox, useOutboxEntries } from '../../context/OutboxContext';

const EntryCard = ({ entry }) => {
  const outbox = useOutbox();
  const confirmAction = useConfirm();

  const discardEntry = async () => {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: `“${entry.label}” will not be saved.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardEntry(entry);
  };

  return (
    <Card gap="sm">
      <Row justify="space-between">
        {entry.failure ? (
          <Badge tone="danger" icon="alert-circle" label="Needs attention" />
        ) : (
          <Badge tone="warning" icon="time-outline" label="Waiting to send" />
        )}
        <Text variant="caption" color="muted">
          {formatTimeAgo(entry.createdAt)}
        </Text>
      </Row>
      <Text variant="bodyStrong">{entry.label}</Text>
      {entry.failure && (
        <>
          <Text variant="small" color="danger">
            {entry.failure}
          </Text>
          <Row>
            <Button fill size="small" variant="outline" title="Discard" onPress={discardEntry} />
            <Button fill size="small" title="Retry" onPress={() => outbox.retryEntry(entry)} />
          </Row>
        </>
      )}
    </Card>
  );
};

export const PendingChangesScreen = () => {
  const entries = useOutboxEntries();
  return (
    <Screen title="Waiting changes">
      <List
        items={entries}
        renderItem={({ item }) => <EntryCard entry={item} />}
        header={
          entries.length > 0 && (
            <Notice message="These are safe on this phone, and are sent in order when you are online." />
          )
        }
        empty={{
          icon: 'cloud-done-outline',
          tone: 'success',
          title: 'Everything is synced',
          message: 'All your attendance and fee changes are saved.',
        }}
      />
    </Screen>
  );
};
