import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Screen } from '../../components/layout';
import { List } from '../../components/lists/List';
import { UpdateCard } from '../../components/updates/UpdateCard';
import { useMarkUpdateRead, useReceivedUpdates } from '../../hooks/updates';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** The list renders only the rows at the viewport, so a rendered update counts as read. */
const ReceivedUpdate = ({ update, isNew, isVisible, onRead }) => {
  const { id, readAt } = update;
  useEffect(() => {
    if (isVisible && !readAt) onRead(id);
  }, [id, readAt, isVisible, onRead]);
  return <UpdateCard update={update} isNew={isNew} />;
};

export const UpdatesScreen = () => {
  const query = useReceivedUpdates();
  const { mutate: markRead } = useMarkUpdateRead();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  // An update keeps its badge until the screen is left.
  const [newIds, setNewIds] = useState([]);

  const readUpdate = useCallback(
    (id) => {
      setNewIds((ids) => [...ids, id]);
      markRead(id);
    },
    [markRead],
  );

  return (
    <Screen title="Updates">
      <List
        query={query}
        renderItem={({ item }) => (
          <ReceivedUpdate
            update={item}
            isNew={!item.readAt || newIds.includes(item.id)}
            isVisible={isFocused && isAppActive}
            onRead={readUpdate}
          />
        )}
        empty={{
          icon: 'megaphone-outline',
          tone: 'fitness',
          title: 'No updates yet',
          message: 'When a teacher sends news to your class, it appears here.',
        }}
      />
    </Screen>
  );
};
