import { countFreeSeats } from '@chalklane/common/batches';
import { leadConversionSchema } from '@chalklane/common/schemas/batches';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { BatchChoiceField } from '../../../components/batches/BatchChoiceField';
import { getNoBatchState } from '../../../components/batches/getNoBatchState';
import { StudentNameField } from '../../../components/batches/StudentNameField';
import { ChipSelect, DateField, FormScreen, useSchemaForm } from '../../../components/forms';
import { QueryScreen, Screen } from '../../../components/layout';
import { Button, Column, EmptyState } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useBatches } from '../../../hooks/batches';
import { useConvertLead } from '../../../hooks/enrolments';
import { useLead } from '../../../hooks/leads';
import { useStudents } from '../../../hooks/students';
import { useListingLocale } from '../../../hooks/useListingLocale';

const TITLE = 'Convert to student';
const NO_BATCH_MESSAGE = 'Every student is in a batch, even if it is a batch of one.';

/** Offers the learner's existing students. The server matches them by name. */
const FamilyChips = ({ form, lead: { listingId, learnerId } }) => {
  const students = useStudents({ listingId, learnerId, q: '', filter: 'all' }).data?.items ?? [];
  const studentName = useWatch({ control: form.control, name: 'studentName' });
  if (students.length === 0) return null;
  return (
    <ChipSelect
      label="Already with you"
      hint="Choose one to add a second batch, or type a new name for a sibling"
      options={students.map(({ name }) => ({ value: name, label: name }))}
      value={studentName}
      onChange={(name) => form.setValue('studentName', name, { shouldValidate: true })}
    />
  );
};

/** Frees a seat without leaving the form: BatchEditor returns here after saving. */
const BatchActions = ({ navigation, form, listingId, batches }) => {
  const batchId = useWatch({ control: form.control, name: 'batchId' });
  const isBatchFull = batches.some((batch) => batch.id === batchId && countFreeSeats(batch) <= 0);
  const openEditor = (params) => {
    form.clearErrors('root');
    navigation.navigate('BatchEditor', params);
  };

  const [previousIds, setPreviousIds] = useState(null);
  const addedBatchId = previousIds && batches.find(({ id }) => !previousIds.includes(id))?.id;
  useEffect(() => {
    if (addedBatchId) form.setValue('batchId', addedBatchId, { shouldValidate: true });
  }, [form, addedBatchId]);
  const addBatch = () => {
    setPreviousIds(batches.map(({ id }) => id));
    openEditor({ listingId });
  };

  return (
    <Column gap="sm">
      {isBatchFull && (
        <Button
          variant="secondary"
          size="small"
          icon="people-outline"
          title="Change capacity"
          onPress={() => openEditor({ batchId })}
        />
      )}
      <Button variant="text" size="small" icon="add" title="Add a batch" onPress={addBatch} />
    </Column>
  );
};

const ConversionForm = ({ navigation, lead, batches }) => {
  const { today } = useListingLocale(lead.listingId);
  const form = useSchemaForm(leadConversionSchema, {
    studentName: lead.studentName || lead.learnerName,
    batchId: batches.length === 1 ? batches[0].id : null,
    joinedAt: today,
  });
  const convertLead = useConvertLead(lead.id);
  const { showToast } = useToast();

  const enrolStudent = async (values) => {
    const { studentName, batchId } = await convertLead.mutateAsync(values);
    showToast(`${studentName} added to ${batches.find(({ id }) => id === batchId).name}`);
    navigation.goBack();
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={`Enquiry from ${lead.learnerName}`}
      form={form}
      submitLabel="Add to batch"
      onSubmit={enrolStudent}
    >
      <StudentNameField
        form={form}
        hint={`${lead.learnerName} will see this student’s attendance, fees and updates`}
      />
      <FamilyChips form={form} lead={lead} />
      <DateField form={form} name="joinedAt" label="Joining date" />
      <BatchChoiceField form={form} batches={batches} />
      <BatchActions
        navigation={navigation}
        form={form}
        listingId={lead.listingId}
        batches={batches}
      />
    </FormScreen>
  );
};

const LeadConversion = ({ navigation, lead, allBatches }) => {
  const { listingId } = lead;
  const batches = allBatches.filter((batch) => batch.listingId === listingId && !batch.archived);
  if (batches.length > 0)
    return <ConversionForm navigation={navigation} lead={lead} batches={batches} />;
  return (
    <Screen title={TITLE}>
      <EmptyState {...getNoBatchState(navigation, NO_BATCH_MESSAGE, { listingId })} />
    </Screen>
  );
};

export const ConvertLeadScreen = ({ navigation, route }) => {
  const leadQuery = useLead(route.params.leadId);
  const batchesQuery = useBatches();
  return (
    <QueryScreen title={TITLE} query={leadQuery}>
      {(lead) => (
        <QueryScreen title={TITLE} query={batchesQuery}>
          {({ items }) => <LeadConversion navigation={navigation} lead={lead} allBatches={items} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
};
