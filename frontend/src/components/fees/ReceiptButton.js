import { formatReceiptNumber } from '@chalklane/common/fees/format';
import { useShareReceipt } from '../../hooks/fees';
import { Button } from '../ui';

/** Opens the share sheet with the PDF receipt of a payment that the server has numbered. */
export const ReceiptButton = ({ payment }) => {
  const { shareReceipt, isPending } = useShareReceipt(payment);
  return (
    <Button
      variant="secondary"
      size="small"
      icon="receipt-outline"
      title="Receipt"
      aria-label={`Receipt ${formatReceiptNumber(payment.receiptNumber)}`}
      loading={isPending}
      onPress={shareReceipt}
    />
  );
};
