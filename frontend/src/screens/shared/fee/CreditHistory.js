import { formatDateWithYear, getDateAtOffset } from '@chalklane/common/dates';
import { describePayment, formatReceiptNumber } from '@chalklane/common/fees/format';
import { canRevertCredit } from '@chalklane/common/fees/record';
import { formatMoney } from '@chalklane/common/money';
import { joinCaption } from '@chalklane/common/text';
import { ReceiptButton } from '../../../components/fees/ReceiptButton';
import {
  Badge,
  Button,
  Card,
  Column,
  IconCircle,
  Row,
  Section,
  Text,
} from '../../../components/ui';
import { useConfirmedChange } from './useConfirmedChange';

const CREDIT_KINDS = {
  payment: { label: 'Payment', icon: 'cash-outline', tone: 'success' },
  discount: { label: 'Discount', icon: 'pricetag-outline', tone: 'tuition' },
  waiver: { label: 'Waiver', icon: 'gift-outline', tone: 'language' },
};

const formatListingDate = (fee, timestamp) =>
  formatDateWithYear(getDateAtOffset(fee.utcOffsetMinutes, new Date(timestamp)));

const describeCredit = (fee, credit) => {
  if (credit.kind !== 'payment') return formatListingDate(fee, credit.recordedAt);
  return joinCaption([
    describePayment(credit),
    credit.receiptNumber && `No. ${formatReceiptNumber(credit.receiptNumber)}`,
    credit.discount > 0 && `with ${formatMoney(credit.discount, fee.currency)} discount`,
  ]);
};

const RevertButton = ({ fee, credit }) => {
  const requestChange = useConfirmedChange(fee);
  const amountText = formatMoney(credit.amount + credit.discount, fee.currency);
  const receiptText = credit.kind === 'payment' ? ', and the receipt is cancelled' : '';
  const revertCredit = () =>
    requestChange({
      dialog: {
        title: `Revert this ${credit.kind}?`,
        message: `${amountText} becomes due again${receiptText}.`,
        confirmLabel: `Revert ${credit.kind}`,
        isDestructive: true,
      },
      change: { type: 'revert', creditId: credit.id },
      successMessage: `${CREDIT_KINDS[credit.kind].label} reverted`,
    });
  return <Button variant="dangerText" size="small" title="Revert" onPress={revertCredit} />;
};

const CreditCard = ({ fee, credit, canRevert }) => {
  const { label, icon, tone } = CREDIT_KINDS[credit.kind];
  const isReverted = credit.revertedAt !== null;
  const isActivePayment = credit.kind === 'payment' && !isReverted;
  const hasReceipt = isActivePayment && credit.receiptNumber !== null;
  const isRevertible = canRevert && canRevertCredit(credit, new Date());
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle name={icon} tone={isReverted ? 'muted' : tone} />
        <Column fill gap="sm">
          <Column>
            <Text variant="bodyStrong" color={isReverted ? 'muted' : 'text'}>
              {label} of {formatMoney(credit.amount, fee.currency)}
            </Text>
            <Text variant="small" color="muted">
              {describeCredit(fee, credit)}
            </Text>
            {isActivePayment && !hasReceipt && (
              <Text variant="small" color="muted">
                The receipt is ready once this is sent.
              </Text>
            )}
          </Column>
          {(isReverted || isActivePayment) && (
            <Row wrap>
              {isReverted && (
                <Badge
                  tone="muted"
                  icon="arrow-undo-outline"
                  label={`Reverted ${formatListingDate(fee, credit.revertedAt)}`}
                />
              )}
              {hasReceipt && <ReceiptButton payment={credit} />}
              {isRevertible && <RevertButton fee={fee} credit={credit} />}
            </Row>
          )}
        </Column>
        {isRevertible && !isActivePayment && <RevertButton fee={fee} credit={credit} />}
      </Row>
    </Card>
  );
};

/** The payments, discounts and waivers of `fee`, newest first. */
export const CreditHistory = ({ fee, canRevert = false }) =>
  fee.credits.length > 0 && (
    <Section title="History">
      {[...fee.credits].reverse().map((credit) => (
        <CreditCard key={credit.id} fee={fee} credit={credit} canRevert={canRevert} />
      ))}
    </Section>
  );
