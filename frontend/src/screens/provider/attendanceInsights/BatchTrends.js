import { formatPercent } from '@chalklane/common/attendance/marks';
import { formatShortMonth } from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { getNoBatchState } from '../../../components/batches/getNoBatchState';
import { BarChart } from '../../../components/charts/BarChart';
import { List } from '../../../components/lists/List';
import { Card, Icon, Row, Text } from '../../../components/ui';
import { useBatchTrends } from '../../../hooks/attendanceReports';
import { useBatchListingCaption } from '../../../hooks/listingScope';

const TrendCard = ({ trend: { batchId, batchName, months } }) => {
  const navigation = useNavigation();
  const getListingCaption = useBatchListingCaption();
  const bars = months.map(({ month, percent }) => ({
    label: formatShortMonth(month),
    value: percent,
    valueLabel: formatPercent(percent),
  }));
  return (
    <Card onPress={() => navigation.navigate('MonthRegister', { batchId })}>
      <Row justify="space-between">
        <Text variant="bodyStrong" numberOfLines={2}>
          {joinCaption([batchName, getListingCaption(batchId)])}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {months.some(({ percent }) => percent !== null) ? (
        <BarChart title="Attendance by month" bars={bars} maxValue={100} />
      ) : (
        <Text variant="small" color="muted">
          No attendance in the last six months
        </Text>
      )}
    </Card>
  );
};

export const BatchTrends = ({ listingId }) => {
  const navigation = useNavigation();
  return (
    <List
      query={useBatchTrends(listingId)}
      keyExtractor={({ batchId }) => batchId}
      renderItem={({ item }) => <TrendCard trend={item} />}
      empty={getNoBatchState(
        navigation,
        'Add a batch and take its register to see its attendance month by month.',
      )}
    />
  );
};
