import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { createStyles, spacing, useColors } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { Sheet } from '../modals/Sheet';
import { Button, InputFrame } from '../ui';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** iOS draws the picker as a wheel, which is too tall to sit inside a form. */
const WheelSelect = ({ label, text, hasError, children }) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerButton
        label={label}
        icon="chevron-expand-outline"
        text={text}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button title="Done" onPress={closeSheet} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
};

/** Selects one of many `options`, each `{value, label}`. The form's value must be among them. */
export const SelectField = ({ form, name, label, options, ...fieldProps }) => {
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedIndex = options.findIndex(({ value }) => value === field.value);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={(_value, index) => field.onChange(options[index].value)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} error={fieldState.error?.message} {...fieldProps}>
      {isWheel ? (
        <WheelSelect
          label={label}
          text={options[selectedIndex]?.label}
          hasError={fieldState.invalid}
        >
          {picker}
        </WheelSelect>
      ) : (
        <InputFrame hasError={fieldState.invalid}>{picker}</InputFrame>
      )}
    </Field>
  );
};

const useStyles = createStyles((colors) => ({
  wheelItem: { color: colors.text },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    marginRight: spacing.sm,
    borderWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
  },
}));
