import { formatMoney, formatPlainAmount, parseAmount } from '@chalklane/common/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Input, Text } from '../ui';
import { Field } from './Field';

/** The field keeps the text as typed, and the form holds `parseText(text)`. */
const ParsedField = ({
  form,
  name,
  label,
  isOptional,
  hint,
  characterLimit,
  parseText,
  formatValue,
  ...inputProps
}) => {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control: form.control, name });
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(parseText(typedText), value);
  const isEmpty = value === null || value === undefined || Number.isNaN(value);
  const formattedText = isEmpty ? '' : formatValue(value);
  const text = isTypedTextCurrent ? typedText : formattedText;

  const changeText = (nextText) => {
    setTypedText(nextText);
    onChange(parseText(nextText));
  };

  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={fieldState.error?.message}
      counter={characterLimit && `${text.length} / ${characterLimit}`}
    >
      <Input
        ref={ref}
        label={label}
        value={text}
        onChangeText={changeText}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
};

/** `characterLimit` shows a counter; the schema enforces the limit, so pasted text is never cut. */
export const TextField = (props) => (
  <ParsedField parseText={String} formatValue={String} {...props} />
);

const parseNumber = (text) => (text.trim() === '' ? null : Number(text));

/** The form holds a number: null when empty, NaN when the text is not a number. */
export const NumberField = (props) => (
  <ParsedField inputMode="numeric" parseText={parseNumber} formatValue={String} {...props} />
);

/** The form holds minor units of `currency`: null when empty, NaN when the text is not an amount. */
export const AmountField = ({ currency, ...props }) => (
  <ParsedField
    inputMode="decimal"
    leading={<Text color="muted">{formatMoney(0, currency).replace('0', '').trim()}</Text>}
    parseText={(text) => (text.trim() === '' ? null : (parseAmount(text, currency) ?? NaN))}
    formatValue={(amount) => formatPlainAmount(amount, currency)}
    {...props}
  />
);
