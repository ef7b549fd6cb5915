import { formatDateWithYear, formatTime, toDateText } from '@chalklane/common/dates';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** `onPick(value)` is called while the form still holds the previous value. */
const DateTimeField = ({
  form,
  name,
  label,
  mode,
  icon,
  formatValue,
  initialValue,
  minimum,
  maximum,
  onPick,
  ...fieldProps
}) => {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  const confirmValue = (value) => {
    setIsOpen(false);
    onPick?.(value);
    field.onChange(value);
  };

  return (
    <Field label={label} error={fieldState.error?.message} {...fieldProps}>
      <PickerButton
        label={label}
        icon={icon}
        text={field.value && formatValue(field.value)}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={field.value || initialValue}
          minimum={minimum}
          maximum={maximum}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

/** The form holds `YYYY-MM-DD`. `minimum` and `maximum` bound the picker. */
export const DateField = (props) => (
  <DateTimeField
    mode="date"
    icon="calendar-outline"
    formatValue={formatDateWithYear}
    initialValue={toDateText(new Date())}
    {...props}
  />
);

/** The form holds `HH:mm`. */
export const TimeField = (props) => (
  <DateTimeField
    mode="time"
    icon="time-outline"
    formatValue={formatTime}
    initialValue="16:00"
    {...props}
  />
);
