import { describeSchedule } from '@chalklane/common/batches';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { SessionList } from '../../../components/attendance/TodaySessions';
import { getNoBatchState } from '../../../components/batches/getNoBatchState';
import { Screen } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { List } from '../../../components/lists/List';
import { Card, Chip, ChipBar, ListRow, Section } from '../../../components/ui';
import { useTodaySessions } from '../../../hooks/attendance';
import { useBatchListingCaption, useScopedBatches } from '../../../hooks/listingScope';

/** The Attendance screen without a batch: today's classes, then every batch. */
export const BatchChoice = () => {
  const navigation = useNavigation();
  const { query, batches: scopedBatches } = useScopedBatches();
  const getListingCaption = useBatchListingCaption();
  const sessions = useTodaySessions();
  const batches = scopedBatches.filter(({ archived }) => !archived);

  const renderBatch = ({ item: batch }) => (
    <Card isPadded={false}>
      <ListRow
        title={batch.name}
        subtitle={joinCaption([getListingCaption(batch.id), describeSchedule(batch)])}
        onPress={() => navigation.push('Attendance', { batchId: batch.id })}
      />
    </Card>
  );

  return (
    <Screen title="Attendance">
      <ListingSwitcher allowsAll />
      <ChipBar>
        <Chip
          icon="stats-chart-outline"
          label="Overview"
          onPress={() => navigation.navigate('AttendanceInsights')}
        />
        <Chip
          icon="sunny-outline"
          label="Holidays"
          onPress={() => navigation.navigate('Holidays')}
        />
      </ChipBar>
      <List
        query={query}
        items={batches}
        renderItem={renderBatch}
        header={
          batches.length > 0 && (
            <>
              {sessions && (
                <Section title="Today’s classes">
                  <SessionList sessions={sessions} />
                </Section>
              )}
              <Section title="All batches" />
            </>
          )
        }
        empty={getNoBatchState(
          navigation,
          'Add a batch and its students, and take its register here.',
        )}
      />
    </Screen>
  );
};
