import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { Screen, Toolbar } from '../../components/layout';
import { ThreadCard } from '../../components/leads/ThreadCard';
import { List } from '../../components/lists/List';
import { FilterChips, SearchBar } from '../../components/ui';
import { useLeads } from '../../hooks/leads';
import { useUnreadCounts } from '../../hooks/notifications';
import { useNow } from '../../hooks/useNow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export const MessagesScreen = ({ navigation }) => {
  const now = useNow();
  const { threadCount } = useUnreadCounts();
  const [searchText, setSearchText] = useState('');
  const [unread, setUnread] = useState();
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const leadsQuery = useLeads({ unread, q });
  const hasNoThreads = !unread && !q && leadsQuery.data?.items.length === 0;

  const getEmptyState = () => {
    if (q) {
      return {
        icon: 'search-outline',
        title: 'No conversations match',
        message: 'Try a teacher’s name, your child’s name or a word from a message.',
      };
    }
    if (unread) {
      return {
        icon: 'checkmark-done-outline',
        title: 'You’re all caught up',
        message: 'New replies will show here.',
        action: { title: 'Show all', variant: 'secondary', onPress: () => setUnread(undefined) },
      };
    }
    return {
      icon: 'chatbubbles-outline',
      title: 'No conversations yet',
      message: 'Send an enquiry from any listing. It goes to that teacher alone, and it’s free.',
      action: { title: 'Find a class', onPress: () => navigation.navigate('Home') },
    };
  };

  return (
    <Screen title="Messages">
      {!hasNoThreads && (
        <>
          <Toolbar>
            <SearchBar
              placeholder="Search messages"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Toolbar>
          <FilterChips
            options={[
              { value: undefined, label: 'All' },
              { value: true, label: 'Unread', count: threadCount },
            ]}
            value={unread}
            onChange={setUnread}
          />
        </>
      )}
      <List
        query={leadsQuery}
        empty={getEmptyState()}
        keyboardDismissMode="on-drag"
        renderItem={({ item: lead }) => (
          <ThreadCard
            lead={lead}
            caption={joinCaption([
              lead.studentName && `For ${lead.studentName}`,
              lead.listingLocality,
            ])}
            now={now}
          />
        )}
      />
    </Screen>
  );
};
