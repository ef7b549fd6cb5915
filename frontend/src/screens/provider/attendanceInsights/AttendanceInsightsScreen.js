import { useState } from 'react';
import { Screen, Toolbar } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { SegmentedControl } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { BatchTrends } from './BatchTrends';
import { FollowUpLists } from './FollowUpLists';

const VIEWS = [
  { value: 'followUp', label: 'Follow up', icon: 'flag-outline' },
  { value: 'trends', label: 'Trends', icon: 'stats-chart-outline' },
];

export const AttendanceInsightsScreen = () => {
  const { listingId } = useListingScope();
  const [view, setView] = useState('followUp');
  return (
    <Screen title="Attendance overview">
      <ListingSwitcher allowsAll />
      <Toolbar>
        <SegmentedControl options={VIEWS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'trends' ? (
        <BatchTrends listingId={listingId} />
      ) : (
        <FollowUpLists listingId={listingId} />
      )}
    </Screen>
  );
};
