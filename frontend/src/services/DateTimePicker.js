import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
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

/** The library's component would reset the open dialog to `value` whenever its parent renders. */
const AndroidDialog = ({ pickerProps, onConfirm, onCancel }) => {
  const { mode } = pickerProps;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    Keyboard.dismiss();
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
};

const IosSheet = ({ title, pickerProps, onConfirm, onCancel }) => {
  const colors = useColors();
  const [selection, setSelection] = useState(pickerProps.value);
  return (
    <Sheet
      title={title}
      isPadded={false}
      onClose={onCancel}
      footer={<Button title="Done" onPress={() => onConfirm(selection)} />}
    >
      <Column align="center">
        <NativePicker
          {...pickerProps}
          value={selection}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Column>
    </Sheet>
  );
};

const PlatformPicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

/** iOS shows the nearest date within the bounds, but sends no event for it. */
const clampDate = (date, minimum, maximum) => {
  if (minimum && date < minimum) return minimum;
  if (maximum && date > maximum) return maximum;
  return date;
};

export const DateTimePicker = ({ mode, title, value, minimum, maximum, onConfirm, onCancel }) => (
  <PlatformPicker
    title={title}
    pickerProps={{
      mode,
      value: parseISO(mode === 'date' ? clampDate(value, minimum, maximum) : `2000-01-01T${value}`),
      minimumDate: minimum ? parseISO(minimum) : undefined,
      maximumDate: maximum ? parseISO(maximum) : undefined,
    }}
    onConfirm={(date) => onConfirm(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'))}
    onCancel={onCancel}
  />
);
