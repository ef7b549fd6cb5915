import { formatDate, getDateAtOffset } from '@chalklane/common/dates';
import { TodaySessions } from '../../../components/attendance/TodaySessions';
import { QueryView, Screen, ScrollBody } from '../../../components/layout';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { useDashboard } from '../../../hooks/dashboard';
import { CountTiles } from './CountTiles';
import { FollowUps } from './FollowUps';
import { MonthFigures } from './MonthFigures';
import { RemainingSteps, WelcomeSteps } from './SetupSteps';

const DashboardContent = ({ dashboard, today }) => {
  const { setup } = dashboard;
  if (!setup.hasLeads && !setup.hasStudents) return <WelcomeSteps setup={setup} />;
  return (
    <>
      <CountTiles dashboard={dashboard} />
      {setup.batchId && <TodaySessions sessions={dashboard.todaySessions} />}
      <FollowUps followUps={dashboard.followUps} today={today} />
      <MonthFigures dashboard={dashboard} />
      <RemainingSteps setup={setup} />
    </>
  );
};

export const DashboardScreen = () => {
  const query = useDashboard();
  const hasListing = Boolean(query.data?.setup.listingId);
  const today = hasListing ? getDateAtOffset(query.data.utcOffsetMinutes) : null;
  return (
    <Screen title="Dashboard" subtitle={today && formatDate(today)}>
      {/* The switcher fetches the listings, so it waits until the launch's own call has ended. */}
      {(query.data || query.isPaused || query.isError) && <ListingSwitcher allowsAll />}
      <QueryView query={query}>
        {(dashboard) => (
          <ScrollBody query={query} gap="xl">
            <DashboardContent dashboard={dashboard} today={today} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};
