import { getDateAtOffset } from '@chalklane/common/dates';
import { feeTermsSchema } from '@chalklane/common/schemas/fees';
import { idSchema } from '@chalklane/common/schemas/fields';
import { formatCount } from '@chalklane/common/text';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { getNoBatchState } from '../../../components/batches/getNoBatchState';
import { FeeTermsFields } from '../../../components/fees/FeeTermsFields';
import { FormScreen, SelectField, useSchemaForm } from '../../../components/forms';
import { QueryScreen, QueryView, Screen } from '../../../components/layout';
import { EmptyState } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useToast } from '../../../context/ToastContext';
import { useBatches, useRoster } from '../../../hooks/batches';
import { useCreateFees } from '../../../hooks/feeWrites';
import { listBatchOptions } from './batchOptions';

const TITLE = 'Add a due';
const WHOLE_BATCH = null;

const formSchema = feeTermsSchema.extend({ batchId: idSchema, enrolmentId: idSchema.nullable() });

const listPayers = (roster, enrolmentId) =>
  roster.filter(({ id, status }) =>
    enrolmentId === WHOLE_BATCH ? status === 'active' : id === enrolmentId,
  );

const listStudentOptions = (roster) => [
  {
    value: WHOLE_BATCH,
    label: `Whole batch (${formatCount(listPayers(roster, WHOLE_BATCH).length, 'student')})`,
  },
  ...roster.map(({ id, studentName, status }) => ({
    value: id,
    label: status === 'left' ? `${studentName} (left)` : studentName,
  })),
];

/** Empties the field `name` of `form` whenever `dependency` changes. */
const useClearFieldOnChange = (form, name, dependency) => {
  const previousDependency = useRef(dependency);
  useEffect(() => {
    if (previousDependency.current !== dependency) form.setValue(name, null);
    previousDependency.current = dependency;
  }, [form, name, dependency]);
};

const FeeForm = ({ batches, listings, params, navigation }) => {
  const getListing = (batch) => listings.find(({ id }) => id === batch.listingId);
  const getBatch = (batchId) => batches.find(({ id }) => id === batchId) ?? batches[0];
  const initialBatch = getBatch(params.batchId);
  const form = useSchemaForm(formSchema, {
    batchId: initialBatch.id,
    enrolmentId: params.enrolmentId ?? WHOLE_BATCH,
    amount: null,
    dueDate: getDateAtOffset(getListing(initialBatch).utcOffsetMinutes),
    note: '',
  });
  const [batchId, enrolmentId] = useWatch({
    control: form.control,
    name: ['batchId', 'enrolmentId'],
  });
  const batch = getBatch(batchId);
  const listing = getListing(batch);
  const rosterQuery = useRoster(batch.id);
  const enrolments = listPayers(rosterQuery.data?.items ?? [], enrolmentId);
  const createFees = useCreateFees();
  const { showToast } = useToast();
  useClearFieldOnChange(form, 'enrolmentId', batch.id);
  // The form holds minor units, which mean another amount in another currency.
  useClearFieldOnChange(form, 'amount', listing.currency);

  const saveDues = async (values) => {
    if (!rosterQuery.data) throw new Error('The students of this batch haven’t loaded yet');
    if (enrolments.length === 0) throw new Error('This batch has no students yet');
    await createFees({ listing, batch, enrolments, terms: feeTermsSchema.parse(values) });
    showToast(`${formatCount(enrolments.length, 'due')} added`);
    navigation.goBack();
  };

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={enrolments.length > 1 ? `Add for ${enrolments.length} students` : 'Add due'}
      onSubmit={saveDues}
    >
      <SelectField
        form={form}
        name="batchId"
        label="Batch"
        options={listBatchOptions(batches, listings)}
      />
      <QueryView query={rosterQuery}>
        {({ items }) => (
          <SelectField
            form={form}
            name="enrolmentId"
            label="Student"
            options={listStudentOptions(items)}
          />
        )}
      </QueryView>
      <FeeTermsFields form={form} currency={listing.currency} />
    </FormScreen>
  );
};

const NoBatches = ({ navigation }) => (
  <Screen title={TITLE}>
    <EmptyState
      {...getNoBatchState(navigation, 'A due belongs to a student in one of your batches.')}
    />
  </Screen>
);

/** `enrolmentId` preselects a student of the batch `batchId`. */
export const FeeEditorScreen = ({ navigation, route: { params = {} } }) => {
  const { listingsQuery, listings, listingId } = useListingScope();
  const batchesQuery = useBatches();
  const isOffered = (batch) =>
    listings.some(({ id }) => id === batch.listingId) &&
    (batch.id === params.batchId ||
      (!batch.archived && (!listingId || batch.listingId === listingId)));
  const batches = batchesQuery.data?.items.filter(isOffered);
  return (
    <QueryScreen title={TITLE} query={listingsQuery.data ? batchesQuery : listingsQuery}>
      {() =>
        batches.length > 0 ? (
          <FeeForm batches={batches} listings={listings} params={params} navigation={navigation} />
        ) : (
          <NoBatches navigation={navigation} />
        )
      }
    </QueryScreen>
  );
};
