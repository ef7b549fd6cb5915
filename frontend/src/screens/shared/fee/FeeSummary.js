import { formatDateWithYear } from '@chalklane/common/dates';
import { getHeadlineAmount, STATUS_LABELS } from '@chalklane/common/fees/format';
import { formatMoney } from '@chalklane/common/money';
import { FeeBadges } from '../../../components/fees/FeeBadges';
import { Card, Column, Divider, ProgressBar, Row, Text } from '../../../components/ui';

const listDetails = (fee) => {
  const formatAmount = (amount) => amount > 0 && formatMoney(amount, fee.currency);
  return [
    { label: 'Due date', value: formatDateWithYear(fee.dueDate) },
    { label: fee.note ?? 'Fee', value: formatAmount(fee.amount) },
    { label: 'Discount', value: formatAmount(fee.discountedAmount) },
    { label: 'Waived', value: formatAmount(fee.waivedAmount) },
    { label: 'Paid', value: formatAmount(fee.paidAmount) },
  ].filter(({ value }) => value);
};

export const FeeSummary = ({ fee }) => {
  const label = fee.balance > 0 ? 'Balance' : STATUS_LABELS[fee.status];
  const amountText = formatMoney(getHeadlineAmount(fee), fee.currency);
  const isPartlySettled = fee.balance > 0 && fee.balance < fee.amount;
  return (
    <Card>
      <Column gap="sm">
        <Column accessible role="group" aria-label={`${label}: ${amountText}`}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text variant="display" color={fee.status === 'paid' ? 'success' : 'text'}>
            {amountText}
          </Text>
        </Column>
        <FeeBadges fee={fee} />
      </Column>
      {isPartlySettled ? (
        <ProgressBar tone="success" percent={100 * (1 - fee.balance / fee.amount)} />
      ) : (
        <Divider />
      )}
      <Column gap="sm">
        {listDetails(fee).map((detail, index) => (
          <Row key={index} gap="lg" align="flex-start">
            <Column fill>
              <Text variant="small" color="muted">
                {detail.label}
              </Text>
            </Column>
            <Text variant="smallStrong">{detail.value}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
};
