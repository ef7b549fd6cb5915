import { formatMonth, getDateAtOffset, getMonth, shiftMonth } from '@chalklane/common/dates';
import { useForm } from 'react-hook-form';
import { SelectField } from '../../../components/forms';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { listBatchOptions } from './batchOptions';

const FUTURE_MONTH_COUNT = 2;
const PAST_MONTH_COUNT = 60;

const listMonthOptions = (currentMonth) =>
  Array.from({ length: FUTURE_MONTH_COUNT + 1 + PAST_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(currentMonth, FUTURE_MONTH_COUNT - index);
    return { value: month, label: formatMonth(month) };
  });

/** Calls `onApply({batchId, month})`, each undefined for "all". */
export const FeeFilterSheet = ({ batches, scope, onApply, onClose }) => {
  const { listings, activeListing } = useListingScope();
  const currentMonth = getMonth(getDateAtOffset(activeListing?.utcOffsetMinutes ?? 0));
  const form = useForm({
    defaultValues: { batchId: scope.batchId ?? null, month: scope.month ?? null },
  });

  const applyFilters = form.handleSubmit(({ batchId, month }) => {
    onApply({ batchId: batchId ?? undefined, month: month ?? undefined });
    onClose();
  });

  return (
    <Sheet
      title="Filter fees"
      onClose={onClose}
      footer={<Button title="Show fees" onPress={applyFilters} />}
    >
      <SelectField
        form={form}
        name="batchId"
        label="Batch"
        options={[{ value: null, label: 'All batches' }, ...listBatchOptions(batches, listings)]}
      />
      <SelectField
        form={form}
        name="month"
        label="Due in"
        options={[{ value: null, label: 'Any month' }, ...listMonthOptions(currentMonth)]}
      />
    </Sheet>
  );
};
