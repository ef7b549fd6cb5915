import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { getNoBatchState } from '../../../components/batches/getNoBatchState';
import { ShortcutBar } from '../../../components/batches/ShortcutBar';
import { Screen } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { List } from '../../../components/lists/List';
import { Card, Fab, SegmentedControl } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useListingCaption, useScopedBatches } from '../../../hooks/listingScope';
import { useListingLocale } from '../../../hooks/useListingLocale';
import { useWeekAgenda } from '../../../hooks/useWeekAgenda';
import { AgendaDay } from './AgendaDay';
import { BatchCard } from './BatchCard';

const VIEWS = [
  { value: 'running', label: 'Running' },
  { value: 'week', label: 'Week' },
  { value: 'archived', label: 'Archived' },
];

const SHORTCUTS = [
  { screen: 'Students', label: 'Students', icon: 'people-outline', tone: 'tuition' },
  {
    screen: 'AttendanceInsights',
    label: 'Attendance',
    icon: 'stats-chart-outline',
    tone: 'success',
  },
  { screen: 'Holidays', label: 'Holidays', icon: 'sunny-outline', tone: 'fitness' },
];

const NO_ARCHIVED_BATCHES = {
  icon: 'archive-outline',
  tone: 'muted',
  title: 'Nothing archived',
  message: 'Archive a batch when it ends. Its students, attendance and fees are kept.',
};

export const BatchesScreen = ({ navigation }) => {
  const { activeListing } = useListingScope();
  const { today } = useListingLocale(activeListing?.id);
  const { query, batches: scopedBatches } = useScopedBatches();
  const getListingCaption = useListingCaption();
  const [view, setView] = useState('running');

  const hasBatches = scopedBatches.length > 0;
  const batches = scopedBatches.filter(({ archived }) => archived === (view === 'archived'));
  const agendaDays = useWeekAgenda(view === 'week' ? batches : [], today);

  const openEditor = () => navigation.navigate('BatchEditor');
  const openBatch = ({ id }) => navigation.navigate('Batch', { batchId: id });
  const describeBatch = ({ subject, listingId }) =>
    joinCaption([subject, getListingCaption(listingId)]);

  const renderItem = ({ item }) =>
    view === 'week' ? (
      <AgendaDay day={item} describeBatch={describeBatch} onOpenBatch={openBatch} />
    ) : (
      <BatchCard batch={item} caption={describeBatch(item)} onPress={() => openBatch(item)} />
    );

  const noRunningBatches = getNoBatchState(
    navigation,
    'A batch is a group that meets at a set time. Add one to take attendance and track fees.',
  );
  const header = (
    <>
      <Card>
        <ShortcutBar
          shortcuts={SHORTCUTS.map((shortcut) => ({
            ...shortcut,
            onPress: () => navigation.navigate(shortcut.screen),
          }))}
        />
      </Card>
      <SegmentedControl options={VIEWS} value={view} onChange={setView} />
    </>
  );

  return (
    <Screen title="Batches">
      <ListingSwitcher allowsAll />
      <List
        key={view}
        query={query}
        items={view === 'week' && batches.length > 0 ? agendaDays : batches}
        renderItem={renderItem}
        header={hasBatches ? header : undefined}
        empty={hasBatches && view === 'archived' ? NO_ARCHIVED_BATCHES : noRunningBatches}
        hasFab
      />
      {batches.length > 0 && <Fab label="Add a batch" onPress={openEditor} />}
    </Screen>
  );
};
