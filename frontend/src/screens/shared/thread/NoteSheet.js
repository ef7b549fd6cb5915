import { getDateAtOffset, shiftDate } from '@chalklane/common/dates';
import { leadNoteSchema, MAX_NOTE_LENGTH } from '@chalklane/common/schemas/leads';
import { useController } from 'react-hook-form';
import { DateField, FormSheet, TextField, useSchemaForm } from '../../../components/forms';
import { Chip, ChipGroup, Column } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useUpdateLead } from '../../../hooks/leads';

const DateShortcuts = ({ form, today }) => {
  const { field } = useController({ control: form.control, name: 'followUpDate' });
  const shortcuts = [
    { label: 'None', date: null },
    { label: 'Tomorrow', date: shiftDate(today, 1) },
    { label: 'In 3 days', date: shiftDate(today, 3) },
    { label: 'In a week', date: shiftDate(today, 7) },
  ];
  return (
    <ChipGroup role="radiogroup" aria-label="Follow-up shortcuts">
      {shortcuts.map(({ label, date }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={field.value === date}
          onPress={() => field.onChange(date)}
        />
      ))}
    </ChipGroup>
  );
};

export const NoteSheet = ({ lead, onClose }) => {
  const form = useSchemaForm(leadNoteSchema, { note: lead.note, followUpDate: lead.followUpDate });
  const updateLead = useUpdateLead(lead.id);
  const { showToast } = useToast();
  const today = getDateAtOffset(lead.utcOffsetMinutes);

  const saveNote = async (changes) => {
    await updateLead.mutateAsync(changes);
    showToast('Saved');
  };

  return (
    <FormSheet title="Note and follow-up" form={form} onSubmit={saveNote} onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label="Private note"
        hint="Only you can see it."
        placeholder="Wants to start after the half-yearly exams"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      <Column gap="xs">
        <DateField
          form={form}
          name="followUpDate"
          label="Remind me on my Dashboard"
          minimum={today}
          initialValue={today}
        />
        <DateShortcuts form={form} today={today} />
      </Column>
    </FormSheet>
  );
};
