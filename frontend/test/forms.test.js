import { amountSchema } from '@chalklane/common/schemas/fields';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { AmountField, FormSheet, useSchemaForm } from '../src/components/forms';
import { DialogProvider } from '../src/context/DialogContext';

const AmountSheet = (props) => {
  const form = useSchemaForm(z.object({ amount: amountSchema }), { amount: null });
  return (
    <FormSheet title="Fee" form={form} {...props}>
      <AmountField form={form} name="amount" label="Amount" currency="INR" />
    </FormSheet>
  );
};

const renderSheetWithText = async (text, onSubmit = jest.fn()) => {
  const onClose = jest.fn();
  render(<AmountSheet onSubmit={onSubmit} onClose={onClose} />, { wrapper: DialogProvider });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), text));
  return { onSubmit, onClose };
};

test('a typed amount is submitted in minor units', async () => {
  const { onSubmit, onClose } = await renderSheetWithText('Rs. 2,500/-');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit).toHaveBeenCalledWith({ amount: 250000 });
});

test('text that is not an amount stays in the field, with a message', async () => {
  await renderSheetWithText('12,50');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Enter an amount, such as 2500');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,50');
});

test('a failed save shows its reason and keeps the sheet open', async () => {
  const { onClose } = await renderSheetWithText('500', () => Promise.reject(new Error('Refused')));
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Refused');
  expect(onClose).not.toHaveBeenCalled();
});

test('closing an edited sheet asks first', async () => {
  const { onClose } = await renderSheetWithText('500');
  fireEvent.press(screen.getByLabelText('Close'));
  await screen.findByText('Discard your changes?');
  expect(onClose).not.toHaveBeenCalled();
});
