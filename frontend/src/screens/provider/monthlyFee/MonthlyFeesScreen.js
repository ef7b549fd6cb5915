import { formatDueDay } from '@chalklane/common/fees/format';
import { formatFee } from '@chalklane/common/listings/format';
import { formatCount, joinCaption } from '@chalklane/common/text';
import { getNoBatchState } from '../../../components/batches/getNoBatchState';
import { Screen } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { List } from '../../../components/lists/List';
import { ListRow, RowGroup } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useBatches } from '../../../hooks/batches';
import { useMonthlyFees } from '../../../hooks/fees';

const describeMonthlyFee = (batch, monthlyFee) =>
  joinCaption(
    monthlyFee
      ? [
          formatFee(monthlyFee.amount, monthlyFee.currency, 'month'),
          `due on the ${formatDueDay(monthlyFee.dueDay)}`,
        ]
      : ['No monthly fee', formatCount(batch.activeCount, 'student')],
  );

/** Every running batch of one listing, with its monthly fee. */
export const MonthlyFeesScreen = ({ navigation }) => {
  const { listingsQuery, activeListing } = useListingScope();
  const batchesQuery = useBatches();
  const monthlyFeesQuery = useMonthlyFees();

  const renderBatch = ({ item: batch }) => {
    const monthlyFee = monthlyFeesQuery.data.items.find(({ batchId }) => batchId === batch.id);
    return (
      <RowGroup>
        <ListRow
          icon={monthlyFee ? 'repeat-outline' : 'add'}
          tone={monthlyFee ? 'success' : 'muted'}
          title={batch.name}
          subtitle={describeMonthlyFee(batch, monthlyFee)}
          onPress={() => navigation.navigate('MonthlyFee', { batchId: batch.id })}
        />
      </RowGroup>
    );
  };

  return (
    <Screen title="Monthly fees">
      <ListingSwitcher />
      <List
        query={[listingsQuery, batchesQuery].find(({ data }) => !data) ?? monthlyFeesQuery}
        items={batchesQuery.data?.items.filter(
          ({ listingId, archived }) => listingId === activeListing?.id && !archived,
        )}
        renderItem={renderBatch}
        empty={getNoBatchState(navigation, 'A monthly fee belongs to a batch.')}
      />
    </Screen>
  );
};
