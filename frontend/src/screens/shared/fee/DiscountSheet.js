import { formatMoney } from '@chalklane/common/money';
import { discountSchema } from '@chalklane/common/schemas/fees';
import { AmountField, FormSheet, useSchemaForm } from '../../../components/forms';
import { useToast } from '../../../context/ToastContext';
import { useChangeFee } from '../../../hooks/feeWrites';

export const DiscountSheet = ({ fee, onClose }) => {
  const form = useSchemaForm(discountSchema, { amount: null });
  const changeFee = useChangeFee();
  const { showToast } = useToast();

  const saveDiscount = async ({ amount }) => {
    const { balance } = await changeFee(fee, { type: 'discount', amount });
    showToast(`Discount given. The balance is ${formatMoney(balance, fee.currency)}.`);
  };

  return (
    <FormSheet
      title={`Discount for ${fee.studentName}`}
      form={form}
      submitLabel="Give discount"
      onSubmit={saveDiscount}
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label="Amount to take off"
        currency={fee.currency}
        hint={`Balance ${formatMoney(fee.balance, fee.currency)}`}
      />
    </FormSheet>
  );
};
