import { formatShortMonth } from '@chalklane/common/dates';
import { formatMoney } from '@chalklane/common/money';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../../styles/theme';
import { Card, Column, Row, Text } from '../ui';

/** Collected, due and overdue in one currency, above a bar of their shares. */
export const FeeTotalsCard = ({ totals }) => {
  const colors = useColors();
  const { currency, collectionMonth } = totals;
  const figures = [
    {
      label: collectionMonth ? `Collected in ${formatShortMonth(collectionMonth)}` : 'Collected',
      amount: totals.collected,
      tone: 'success',
    },
    { label: 'Due', amount: totals.due, tone: 'warning' },
    { label: 'Overdue', amount: totals.overdue, tone: 'danger' },
  ];
  const totalAmount = totals.collected + totals.due + totals.overdue;
  if (totalAmount === 0) return null;

  return (
    <Card>
      <Row wrap justify="space-between">
        {figures.map(({ label, amount, tone }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatMoney(amount, currency)}`}
          >
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" color={amount > 0 ? tone : 'muted'}>
              {formatMoney(amount, currency)}
            </Text>
          </Column>
        ))}
      </Row>
      <Row aria-hidden style={styles.bar}>
        {figures
          .filter(({ amount }) => amount > 0)
          .map(({ label, amount, tone }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: (100 * amount) / totalAmount, backgroundColor: colors[tone] },
              ]}
            />
          ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { gap: 2 },
  segment: { height: 6, minWidth: spacing.xs, borderRadius: radius.round },
});
