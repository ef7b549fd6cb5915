import { MAX_CAPACITY } from '@chalklane/common/schemas/batches';
import { formatCount } from '@chalklane/common/text';
import { Column, Notice, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useSaveBatch } from '../../../hooks/batches';

const describeColumns = ({ name, phone, date }) => {
  const headings = [...name, ...phone, ...date].map((heading) => `“${heading}”`).join(', ');
  return `Read from ${headings}.${phone.length === 0 ? ' No phone column was found.' : ''}`;
};

const CapacityNotice = ({ batch, unseatedCount }) => {
  const { showError } = useToast();
  const saveBatch = useSaveBatch(batch.id);
  const capacity = Math.min(batch.capacity + unseatedCount, MAX_CAPACITY);
  return (
    <Notice
      tone="warning"
      title={`No seat for ${formatCount(unseatedCount, 'student')}`}
      message={`${batch.name} takes ${batch.capacity}.`}
      action={
        capacity > batch.capacity && {
          title: `Raise the capacity to ${capacity}`,
          loading: saveBatch.isPending,
          onPress: () => saveBatch.mutate({ capacity }, { onError: showError }),
        }
      }
    />
  );
};

export const ImportSummary = ({ batch, preview: { items, addedCount, headings } }) => {
  const countRows = (outcome) => items.filter((row) => row.outcome === outcome).length;
  const invalidCount = countRows('invalid');
  const unseatedCount = countRows('full');
  return (
    <Column gap="md">
      <Column>
        <Text variant="heading">
          {addedCount} of {formatCount(items.length, 'row')} ready to add
        </Text>
        {headings && (
          <Text variant="small" color="muted">
            {describeColumns(headings)}
          </Text>
        )}
      </Column>
      {unseatedCount > 0 && <CapacityNotice batch={batch} unseatedCount={unseatedCount} />}
      {invalidCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(invalidCount, 'row')} can’t be read`}
          message="You can add the others now, and import the corrected list later."
        />
      )}
    </Column>
  );
};
