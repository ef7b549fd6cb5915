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
import { useResumableWrites } from '../../../hooks/useResumableWrites';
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

/** Lists the audiences that can be chosen. An audience gets one update for each of its `targets`. */
const listChoices = (listings, listingId, batches) =>
  [
    {
      id: 'listing',
      title: 'All students',
      subtitle: 'Every running batch',
      icon: 'albums-outline',
      targets: [{ listingId }],
    },
    listings.length > 1 && {
      id: 'allListings',
      title: `All students of all ${listings.length} listings`,
      icon: 'storefront-outline',
      targets: listings.map(({ id }) => ({ listingId: id })),
    },
    ...batches
      .filter((batch) => batch.listingId === listingId)
      .map(({ id, name, activeCount }) => ({
        id,
        title: name,
        subtitle: formatCount(activeCount, 'student'),
        icon: 'people-outline',
        targets: [{ listingId, batchId: id }],
      })),
  ].filter(Boolean);

/** A screen that was opened from `initialBatch` stays in that batch's listing. */
const Notifier = ({ allBatches, initialBatch }) => {
  const { listings, activeListing } = useListingScope();
  const listingId = initialBatch?.listingId ?? activeListing.id;
  const batches = allBatches.filter((batch) => !batch.archived || batch === initialBatch);
  const choices = listChoices(listings, listingId, batches);
  const [choiceId, setChoiceId] = useState(initialBatch?.id);
  const choice = choices.find(({ id }) => id === choiceId) ?? choices[0];

  const [view, setView] = useState('write');
  const form = useSchemaForm(messageSchema, { title: '', body: '' });
  const audience = useUpdateAudience(choice.targets);
  const sendUpdates = useResumableWrites(useSendUpdate().mutateAsync);
  const { showToast } = useToast();
  useUnsavedChangesGuard(form.formState.isDirty);

  const sendMessage = async (message) => {
    const { targets } = audience ?? choice;
    await sendUpdates(targets.map((target) => ({ ...target, ...message })));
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
          choices={choices}
          choice={choice}
          audience={audience}
          onChoose={setChoiceId}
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
          allBatches={items}
          initialBatch={items.find(({ id }) => id === route.params?.batchId)}
        />
      )}
    </QueryScreen>
  );
};
