import { getListingLabel } from '@chalklane/common/listings/labels';
import { MAX_CAPACITY, newBatchSchema } from '@chalklane/common/schemas/batches';
import {
  FormScreen,
  NumberField,
  ScheduleFields,
  SelectField,
  TextField,
  useSchemaForm,
} from '../../../components/forms';
import { QueryScreen, Screen } from '../../../components/layout';
import { NoListingState } from '../../../components/listings/NoListingState';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useToast } from '../../../context/ToastContext';
import { useBatch, useSaveBatch } from '../../../hooks/batches';

const EMPTY_BATCH = { name: '', subject: '', days: [], start: '16:00', end: '17:00', capacity: 20 };

const BatchForm = ({ batch, listings = [], onSaved, ...screenProps }) => {
  const form = useSchemaForm(newBatchSchema, batch);
  const saveBatch = useSaveBatch(batch.id);
  const submitBatch = async ({ archived, ...fields }) =>
    onSaved(await saveBatch.mutateAsync(fields));

  return (
    <FormScreen form={form} onSubmit={submitBatch} {...screenProps}>
      {listings.length > 1 && (
        <SelectField
          form={form}
          name="listingId"
          label="Listing"
          options={listings.map((listing) => ({
            value: listing.id,
            label: getListingLabel(listing, listings),
          }))}
        />
      )}
      <TextField
        form={form}
        name="name"
        label="Batch name"
        placeholder="Class 10 evening"
        autoCapitalize="words"
      />
      <TextField form={form} name="subject" label="Subject" placeholder="Maths" isOptional />
      <ScheduleFields form={form} />
      <NumberField
        form={form}
        name="capacity"
        label="Capacity"
        icon="people-outline"
        hint={`The most students that it can take, up to ${MAX_CAPACITY}`}
      />
    </FormScreen>
  );
};

/** A screen that needs a batch in one listing passes `listingId`, and is returned to afterwards. */
const NewBatch = ({ navigation, listingId }) => {
  const { listingsQuery, listings, activeListing } = useListingScope();
  const closeEditor = ({ id }) =>
    listingId ? navigation.goBack() : navigation.replace('Batch', { batchId: id });
  return (
    <QueryScreen title="New batch" query={listingsQuery}>
      {() =>
        activeListing ? (
          <BatchForm
            title="New batch"
            submitLabel="Create batch"
            batch={{ ...EMPTY_BATCH, listingId: listingId ?? activeListing.id }}
            listings={listingId ? [] : listings}
            onSaved={closeEditor}
          />
        ) : (
          <Screen title="New batch">
            <NoListingState />
          </Screen>
        )
      }
    </QueryScreen>
  );
};

const ExistingBatch = ({ navigation, batchId }) => {
  const { showToast } = useToast();
  const closeEditor = () => {
    showToast('Batch saved');
    navigation.goBack();
  };
  return (
    <QueryScreen title="Edit batch" query={useBatch(batchId)}>
      {(batch) => <BatchForm title="Edit batch" batch={batch} onSaved={closeEditor} />}
    </QueryScreen>
  );
};

export const BatchEditorScreen = ({ navigation, route }) =>
  route.params?.batchId ? (
    <ExistingBatch navigation={navigation} batchId={route.params.batchId} />
  ) : (
    <NewBatch navigation={navigation} listingId={route.params?.listingId} />
  );
