import { useNavigation } from '@react-navigation/native';
import { useReceivedUpdates } from '../../hooks/updates';
import { QueryView } from '../layout';
import { ListRow, RowGroup, Section } from '../ui';
import { UpdateCard } from './UpdateCard';

const PREVIEW_COUNT = 2;

const NoUpdates = () => (
  <RowGroup>
    <ListRow
      icon="megaphone-outline"
      tone="muted"
      title="No updates yet"
      subtitle="News from your teachers will appear here."
    />
  </RowGroup>
);

/** The learner's latest updates, for My classes. */
export const MyUpdatesSection = () => {
  const navigation = useNavigation();
  const query = useReceivedUpdates();
  const { items = [], unreadCount } = query.data ?? {};
  const openFeed = () => navigation.navigate('Updates');

  const renderUpdate = (update) => (
    <UpdateCard key={update.id} update={update} isNew={!update.readAt} onPress={openFeed} />
  );

  return (
    <Section
      title={unreadCount ? `Updates · ${unreadCount} new` : 'Updates'}
      action={
        items.length > 0 && { title: 'See all', 'aria-label': 'See all updates', onPress: openFeed }
      }
    >
      <QueryView query={query}>
        {() => (items.length > 0 ? items.slice(0, PREVIEW_COUNT).map(renderUpdate) : <NoUpdates />)}
      </QueryView>
    </Section>
  );
};
