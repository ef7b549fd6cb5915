import { DAY_MS } from '@chalklane/common/durations';
import { formatWaitingTime } from '@chalklane/common/leads/format';
import { LEAD_STATUSES } from '@chalklane/common/leads/status';
import { MAX_STATUS_COUNT } from '@chalklane/common/schemas/leads';
import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { Screen, Toolbar } from '../../components/layout';
import { FollowUpBadge } from '../../components/leads/FollowUpBadge';
import { LEAD_STATUS_BADGES, LeadStatusBadge } from '../../components/leads/LeadStatusBadge';
import { ThreadCard } from '../../components/leads/ThreadCard';
import { ListingSwitcher } from '../../components/listings/ListingSwitcher';
import { List } from '../../components/lists/List';
import { Badge, FilterChips, SearchBar } from '../../components/ui';
import { useListingScope } from '../../context/ListingScopeContext';
import { useLeads } from '../../hooks/leads';
import { useNow } from '../../hooks/useNow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No leads match',
  message: 'Try a parent’s name, a student’s name or a word from a message.',
};

const EMPTY_STATUSES = {
  new: {
    icon: 'checkmark-done-outline',
    title: 'Nobody is waiting',
    message: 'New enquiries stay here until you reply.',
  },
  contacted: {
    icon: 'chatbubble-ellipses-outline',
    title: 'No contacted leads',
    message: 'Reply to a new lead and it moves here.',
  },
  converted: {
    icon: 'school-outline',
    title: 'No converted leads yet',
    message: 'When someone joins, open their lead and tap Convert to student.',
  },
  lost: {
    icon: 'close-circle-outline',
    title: 'No lost leads',
    message: 'Mark a lead as lost to set it aside. You can reopen it later.',
  },
};

/** The next step towards a first lead: publish, then verify, then share. */
const getFirstLeadAdvice = (listings) => {
  const publishedListings = listings.filter(({ published }) => published);
  if (publishedListings.length === 0) {
    return {
      message: 'Publish your listing so that learners nearby can find you. It’s free.',
      actionTitle: 'Publish a listing',
      screen: 'MyListings',
    };
  }
  if (publishedListings.some(({ verification }) => ['none', 'rejected'].includes(verification))) {
    return {
      message: 'Get your listing verified. Parents can choose to see verified teachers only.',
      actionTitle: 'Get verified',
      screen: 'Verification',
    };
  }
  return {
    message: 'Share your link or put up your poster to reach more learners.',
    actionTitle: 'Promote your listing',
    screen: 'Promote',
  };
};

const formatStatusCount = (count) =>
  count >= MAX_STATUS_COUNT ? `${MAX_STATUS_COUNT.toLocaleString('en-IN')}+` : count;

const listStatusOptions = (statusCounts) => [
  { value: undefined, label: 'All' },
  ...LEAD_STATUSES.map((status) => ({
    value: status,
    label: LEAD_STATUS_BADGES[status].label,
    count: formatStatusCount(statusCounts?.[status]),
  })),
];

const LeadCard = ({ lead, showsListing, now }) => (
  <ThreadCard
    lead={lead}
    now={now}
    caption={joinCaption([
      lead.studentName && `For ${lead.studentName}`,
      showsListing && lead.listingName,
    ])}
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
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const status = LEAD_STATUSES.find((candidate) => candidate === route.params?.status);
  const leadsQuery = useLeads({ listingId, status, q });
  // The unfiltered list supplies the counts, so they stay in place while another tab loads.
  const allLeads = useLeads({ listingId }).data;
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
          <FilterChips
            options={listStatusOptions(allLeads?.statusCounts)}
            value={status}
            onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
          />
        </>
      )}
      <List
        key={`${listingId}:${status}`}
        query={leadsQuery}
        empty={getEmptyState()}
        keyboardDismissMode="on-drag"
        renderItem={({ item: lead }) => (
          <LeadCard lead={lead} showsListing={listings.length > 1 && !listingId} now={now} />
        )}
      />
    </Screen>
  );
};
