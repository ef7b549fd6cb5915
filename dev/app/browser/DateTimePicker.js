import { Sheet } from '@chalklane/frontend/src/components/modals/Sheet';
import { Button, InputFrame } from '@chalklane/frontend/src/components/ui';
import { fonts } from '@chalklane/frontend/src/styles/typography';
import { useState } from 'react';

const INPUT_STYLE = {
  flex: 1,
  height: 46,
  paddingRight: 12,
  border: 0,
  outline: 0,
  background: 'none',
  font: `16px ${fonts.regular}`,
};

export const DateTimePicker = ({ mode, title, value, minimum, maximum, onConfirm, onCancel }) => {
  const [selection, setSelection] = useState({ value, isValid: true });
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          title="Done"
          disabled={!selection.isValid}
          onPress={() => onConfirm(selection.value)}
        />
      }
    >
      <InputFrame>
        <input
          required
          aria-label={title}
          type={mode}
          value={selection.value}
          min={minimum}
          max={maximum}
          onChange={({ target }) =>
            setSelection({ value: target.value, isValid: target.validity.valid })
          }
          style={INPUT_STYLE}
        />
      </InputFrame>
    </Sheet>
  );
};
