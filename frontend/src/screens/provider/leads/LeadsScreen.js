import { DAY_MS } from '@chalklane/common/durations';
import { formatWaitingTime } from '@chalklane/common/leads/format';
import { LEAD_STATUSES } from '@chalklane/common/leads/status';
import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { Screen, Toolbar } from '../../../components/layout';
import { FollowUpBadge } from '../../../components/leads/FollowUpBadge';
import { LeadStatusBadge } from '../../../components/leads/LeadStatusBadge';
import { ThreadCard } from '../../../components/leads/ThreadCard';
import { ListingSwitcher } from '../../../components/listings/ListingSwitcher';
import { List } from '../../../components/lists/List';
import { Badge, Notice, SearchBar } from '../../../components/ui';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useListingCaption } from '../../../hooks/listingScope';
import { useNow } from '../../../hooks/useNow';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useProviderLeads } from '../../../hooks/useProviderLeads';
import { EMPTY_STATUSES, getFirstLeadAdvice, NO_MATCHES } from './emptyStates';
import { StatusTabs } from './StatusTabs';

const LeadCard = ({ lead, listingCaption, now }) => (
  <ThreadCard
    lead={lead}
    now={now}
    caption={joinCaption([lead.studentName && `For ${lead.studentName}`, listingCaption])}
  >
    <LeadStatusBadge status={lead.status} />
    {lead.status === 'new' && (
      <Badge
        icon="time-outline"
        tone={now - new Date(lead.createdAt) < DAY_MS ? 'warning' : 'danger'}
        label={formatWaitingTime(lead.createdAt, now)}
      />
    )}
    <FollowUpBadge lead={lead} />
  </ThreadCard>
);

export const LeadsScreen = ({ navigation, route }) => {
  const now = useNow();
  const { listings, listingId } = useListingScope();
  const getListingCaption = useListingCaption();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const status = LEAD_STATUSES.find((candidate) => candidate === route.params?.status);
  const leadsQuery = useProviderLeads({ listingId, status, q });
  // The unfiltered list supplies the counts, so they stay in place while another tab loads.
  const allLeads = useProviderLeads({ listingId }).data;
  const hasNoLeads = allLeads?.items.length === 0;

  const getEmptyState = () => {
    if (!hasNoLeads && (q || status)) return q ? NO_MATCHES : EMPTY_STATUSES[status];
    const { message, actionTitle, screen } = getFirstLeadAdvice(
      listings.filter(({ id }) => !listingId || id === listingId),
    );
    return {
      icon: 'chatbubbles-outline',
      title: 'No leads yet',
      message,
      action: { title: actionTitle, onPress: () => navigation.navigate(screen) },
    };
  };

  return (
    <Screen title="Leads">
      <ListingSwitcher allowsAll />
      {!hasNoLeads && (
        <>
          <Toolbar>
            <SearchBar placeholder="Search leads" value={searchText} onChangeText={setSearchText} />
          </Toolbar>
          <StatusTabs
            counts={allLeads?.statusCounts}
            value={status}
            onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
          />
        </>
      )}
      <List
        key={`${listingId}:${status}`}
        query={leadsQuery}
        header={
          leadsQuery.data?.isPartial && (
            <Notice
              tone="warning"
              message="These are the leads saved on this phone. The rest load when you are online."
            />
          )
        }
        empty={getEmptyState()}
        keyboardDismissMode="on-drag"
        renderItem={({ item: lead }) => (
          <LeadCard lead={lead} listingCaption={getListingCaption(lead.listingId)} now={now} />
        )}
      />
    </Screen>
  );
};
