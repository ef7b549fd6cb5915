import { feeTermsSchema } from '@chalklane/common/schemas/fees';
import { FeeTermsFields } from '../../../components/fees/FeeTermsFields';
import { FormSheet, useSchemaForm } from '../../../components/forms';
import { useToast } from '../../../context/ToastContext';
import { useChangeFee } from '../../../hooks/feeWrites';

export const CorrectionSheet = ({ fee, onClose }) => {
  const form = useSchemaForm(feeTermsSchema, {
    amount: fee.amount,
    dueDate: fee.dueDate,
    note: fee.note ?? '',
  });
  const changeFee = useChangeFee();
  const { showToast } = useToast();

  const saveCorrection = async (terms) => {
    await changeFee(fee, { type: 'correct', ...terms });
    showToast('Due corrected');
  };

  return (
    <FormSheet title="Correct this due" form={form} onSubmit={saveCorrection} onClose={onClose}>
      <FeeTermsFields form={form} currency={fee.currency} />
    </FormSheet>
  );
};
