import { newUpdateSchema } from '@chalklane/common/schemas/updates';
import { formatCount } from '@chalklane/common/text';
import { useState } from 'react';
import { SubmitButton, useSchemaForm, useUnsavedChangesGuard } from '../../../components/forms';
import { QueryScreen, QueryView, Screen, Toolbar } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { NoListingState } from '../../../components/listings/NoListingState';
import { SegmentedControl, Text } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useToast } from '../../../context/ToastContext';
import { useBatches } from '../../../hooks/batches';
import { useSendUpdate, useUpdateAudience } from '../../../hooks/updates';
import { SentUpdates } from './SentUpdates';
import { UpdateComposer } from './UpdateComposer';

const VIEWS = [
  { value: 'write', label: 'Write', icon: 'create-outline' },
  { value: 'sent', label: 'Sent', icon: 'paper-plane-outline' },
];

const messageSchema = newUpdateSchema.pick({ title: true, body: true });

const SendFooter = ({ form, audience, onSend }) => (
  <>
    <SubmitButton
      form={form}
      title="Send"
      icon="paper-plane-outline"
      disabled={audience?.recipientCount === 0 || audience?.remainingSendCount === 0}
      onSubmit={onSend}
    />
    {audience && (
      <Text variant="caption" color="muted" align="center">
        {audience.remainingSendCount > 0
          ? `${formatCount(audience.remainingSendCount, 'send')} left today`
          : 'No sends left today. You can send more tomorrow.'}
      </Text>
    )}
  </>
);

/** A screen that was opened from `initialBatch` stays in that batch's listing. */
const Notifier = ({ activeListing, allBatches, initialBatch }) => {
  const listingId = initialBatch?.listingId ?? activeListing.id;
  const batches = allBatches.filter((batch) => batch.listingId === listingId);
  const [selectedId, setSelectedId] = useState(initialBatch?.id);
  const batch = batches.find(({ id }) => id === selectedId);
  const target = { listingId, batchId: batch?.id };

  const [view, setView] = useState('write');
  const form = useSchemaForm(messageSchema, { title: '', body: '' });
  const audience = useUpdateAudience(target).data;
  const sendUpdate = useSendUpdate();
  const { showToast } = useToast();
  useUnsavedChangesGuard(form.formState.isDirty);

  const sendMessage = async (message) => {
    await sendUpdate.mutateAsync({ ...target, ...message });
    form.reset();
    setView('sent');
    showToast('Update sent');
  };

  return (
    <Screen
      title="Notify"
      footer={
        view === 'write' && <SendFooter form={form} audience={audience} onSend={sendMessage} />
      }
    >
      {!initialBatch && <ListingSwitcher />}
      <Toolbar>
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'write' ? (
        <UpdateComposer
          form={form}
          batches={batches}
          batch={batch}
          audience={audience}
          onSelectBatch={setSelectedId}
        />
      ) : (
        <SentUpdates listingId={listingId} onWrite={() => setView('write')} />
      )}
    </Screen>
  );
};

export const NotifyScreen = ({ route }) => {
  const { listingsQuery, activeListing } = useListingScope();
  const batchesQuery = useBatches();
  if (!activeListing) {
    return (
      <Screen title="Notify">
        <QueryView query={listingsQuery}>{() => <NoListingState />}</QueryView>
      </Screen>
    );
  }
  return (
    <QueryScreen title="Notify" query={batchesQuery}>
      {({ items }) => (
        <Notifier
          activeListing={activeListing}
          allBatches={items}
          initialBatch={items.find(({ id }) => id === route.params?.batchId)}
        />
      )}
    </QueryScreen>
  );
};
