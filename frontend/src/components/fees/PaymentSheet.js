import { getDateAtOffset } from '@chalklane/common/dates';
import { METHOD_LABELS } from '@chalklane/common/fees/format';
import { PAYMENT_METHODS } from '@chalklane/common/fees/record';
import { formatMoney } from '@chalklane/common/money';
import { paymentSchema } from '@chalklane/common/schemas/fees';
import { joinCaption } from '@chalklane/common/text';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useToast } from '../../context/ToastContext';
import { useChangeFee } from '../../hooks/feeWrites';
import { useStoredState } from '../../hooks/useStoredState';
import { AmountField, ChipsField, DateField, FormSheet, useSchemaForm } from '../forms';

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({ value, label: METHOD_LABELS[value] }));

const SHORTFALL_OPTIONS = [
  { value: 'partPayment', label: 'Part payment' },
  { value: 'discount', label: 'Discount' },
];

const createFormSchema = (balance) =>
  paymentSchema
    .extend({ shortfallKind: z.string().nullable() })
    .refine(({ amount, shortfallKind }) => amount >= balance || shortfallKind, {
      path: ['shortfallKind'],
      error: 'Choose part payment or discount',
    });

const describeShortfall = (shortfallKind, amountText) => {
  if (shortfallKind === 'partPayment') return `${amountText} stays due.`;
  if (shortfallKind === 'discount') return `${amountText} is taken off, and the fee is paid.`;
  return `This is ${amountText} less than the balance.`;
};

const PaymentForm = ({ fee, defaultMethod, onMethodUsed, onClose }) => {
  const { balance, currency } = fee;
  const today = getDateAtOffset(fee.utcOffsetMinutes);
  const changeFee = useChangeFee();
  const { showToast } = useToast();
  const form = useSchemaForm(createFormSchema(balance), {
    amount: balance,
    shortfallKind: null,
    method: defaultMethod,
    paidAt: today,
  });
  // One id for the life of the sheet, so that no repeated submit can record a second payment.
  const [id] = useState(randomUUID);
  const values = useWatch({ control: form.control });

  const savePayment = async ({ shortfallKind, ...payment }) => {
    const discount = shortfallKind === 'discount' ? Math.max(balance - payment.amount, 0) : 0;
    await changeFee(fee, { type: 'pay', id, ...payment, discount });
    onMethodUsed(payment.method);
    showToast(`${formatMoney(payment.amount, currency)} received from ${fee.studentName}`);
  };

  return (
    <FormSheet
      title={`Payment from ${fee.studentName}`}
      form={form}
      submitLabel="Save payment"
      onSubmit={savePayment}
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label="Amount received"
        currency={currency}
        hint={joinCaption([fee.note, `Balance ${formatMoney(balance, currency)}`])}
        selectTextOnFocus
      />
      {values.amount > 0 && values.amount < balance && (
        <ChipsField
          form={form}
          name="shortfallKind"
          label="Part payment or discount?"
          options={SHORTFALL_OPTIONS}
          hint={describeShortfall(
            values.shortfallKind,
            formatMoney(balance - values.amount, currency),
          )}
        />
      )}
      <ChipsField form={form} name="method" label="Paid by" options={METHOD_OPTIONS} />
      <DateField form={form} name="paidAt" label="Paid on" maximum={today} />
    </FormSheet>
  );
};

/** Records a payment of `fee`, starting from the method that was used last. */
export const PaymentSheet = (props) => {
  const { value: method, setValue: setMethod, isLoaded } = useStoredState('paymentMethod', 'cash');
  return isLoaded && <PaymentForm defaultMethod={method} onMethodUsed={setMethod} {...props} />;
};
