import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../ui';
import { Field } from './Field';

/** Selects from `options`, each `{value, label}`. With `isMultiple`, `value` is an array. */
export const ChipSelect = ({
  label,
  options,
  value,
  onChange,
  isMultiple,
  isOptional,
  children,
  ...fieldProps
}) => {
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  const toggleOption = (option) => {
    if (!isSelected(option)) onChange(isMultiple ? [...value, option.value] : option.value);
    else if (isMultiple) onChange(value.filter((other) => other !== option.value));
    else if (isOptional) onChange(null);
  };

  return (
    <Field label={label} isOptional={isOptional} {...fieldProps}>
      <ChipGroup role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
        {children}
      </ChipGroup>
    </Field>
  );
};

export const ChipsField = ({ form, name, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ChipSelect
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};
