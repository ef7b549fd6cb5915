import NativePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '../components/modals/Sheet';
import { Button, Column } from '../components/ui';
import { useColors } from '../styles/theme';

/**
 * @typedef {object} DateTimePickerProps The picker is open while it is mounted.
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value `YYYY-MM-DD` or `HH:mm`
 * @property {string} [minimum] the earliest date
 * @property {string} [maximum] the latest date
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

export const DateTimePicker = ({ mode, title, value, minimum, maximum, onConfirm, onCancel }) => {
  const colors = useColors();
  const [selection, setSelection] = useState(() =>
    parseISO(mode === 'date' ? value : `2000-01-01T${value}`),
  );
  const confirmSelection = (date) =>
    onConfirm(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  const pickerProps = {
    mode,
    value: selection,
    minimumDate: minimum ? parseISO(minimum) : undefined,
    maximumDate: maximum ? parseISO(maximum) : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...pickerProps}
        onValueChange={(_event, date) => confirmSelection(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button title="Done" onPress={() => confirmSelection(selection)} />}
    >
      <Column align="center">
        <NativePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Column>
    </Sheet>
  );
};
