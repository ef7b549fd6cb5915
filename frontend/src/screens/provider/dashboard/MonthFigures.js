import { formatMonth, formatShortMonth } from '@chalklane/common/dates';
import { formatCompactAmount } from '@chalklane/common/fees/format';
import { sumTotalsByCurrency } from '@chalklane/common/fees/lists';
import { sumProperty } from '@chalklane/common/fees/record';
import { formatMoney } from '@chalklane/common/money';
import { useNavigation } from '@react-navigation/native';
import { BarChart } from '../../../components/charts/BarChart';
import { Card, Column, Section, StatGrid, StatTile, Text } from '../../../components/ui';

/** Returns `{month, collected}` in `currency` for each month since the first that has a payment. */
const listMonthlyCollections = ({ pastCollections, feeTotals }, currency) => {
  const collections = [
    ...pastCollections,
    ...feeTotals.map((totals) => ({ ...totals, month: totals.collectionMonth })),
  ].filter((collection) => collection.currency === currency);
  const months = [...new Set(collections.map(({ month }) => month))].sort();
  const sums = months.map((month) => ({
    month,
    collected: sumProperty(
      collections.filter((collection) => collection.month === month),
      'collected',
    ),
  }));
  const firstIndex = sums.findIndex(({ collected }) => collected > 0);
  return firstIndex === -1 ? [] : sums.slice(firstIndex);
};

const CollectionChart = ({ months, currency }) => (
  <Card>
    <Column>
      <Text variant="bodyStrong">Fees collected</Text>
      <Text variant="small" color="muted">
        {formatMoney(sumProperty(months, 'collected'), currency)} since{' '}
        {formatMonth(months[0].month)}
      </Text>
    </Column>
    <BarChart
      title={`Fees collected in ${currency}`}
      tone="success"
      bars={months.map(({ month, collected }) => ({
        label: formatShortMonth(month),
        value: collected,
        valueLabel: formatCompactAmount(collected, currency),
      }))}
    />
  </Card>
);

/** This month's collection in each currency, and its attendance. Figures without data are left out. */
export const MonthFigures = ({ dashboard }) => {
  const navigation = useNavigation();
  const { feeTotals, monthPercent } = dashboard;
  const currencyFigures = sumTotalsByCurrency(feeTotals)
    .map(({ currency, collected, due, overdue }) => ({
      currency,
      collected,
      unpaid: due + overdue,
      months: listMonthlyCollections(dashboard, currency),
    }))
    .filter(({ unpaid, months }) => unpaid + sumProperty(months, 'collected') > 0);
  if (currencyFigures.length === 0 && monthPercent === null) return null;

  return (
    <Section title={formatMonth(feeTotals[0].collectionMonth)}>
      <StatGrid>
        {currencyFigures.map(({ currency, collected, unpaid }) => (
          <StatTile
            key={currency}
            icon="cash-outline"
            tone="success"
            value={formatMoney(collected, currency)}
            label="Collected"
            caption={unpaid > 0 ? `${formatMoney(unpaid, currency)} unpaid` : 'Nothing unpaid'}
            onPress={() =>
              navigation.navigate('Fees', { status: collected > 0 ? 'paid' : 'unpaid' })
            }
          />
        ))}
        {monthPercent !== null && (
          <StatTile
            icon="checkmark-done-outline"
            tone="primary"
            value={`${monthPercent}%`}
            label="Attendance"
            caption="Present or late"
            onPress={() => navigation.navigate('AttendanceInsights')}
          />
        )}
      </StatGrid>
      {currencyFigures
        .filter(({ collected, months }) => sumProperty(months, 'collected') > collected)
        .map(({ currency, months }) => (
          <CollectionChart key={currency} months={months} currency={currency} />
        ))}
    </Section>
  );
};
