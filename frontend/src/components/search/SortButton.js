import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../modals/ActionSheet';
import { Button, Icon } from '../ui';
import { spacing } from '../../styles/theme';

const SORTS = {
  distance: { title: 'Nearest', icon: 'navigate-outline' },
  fee: { title: 'Lowest fee', icon: 'pricetag-outline' },
  rating: { title: 'Top rated', icon: 'star-outline' },
};

export const SortButton = ({ sort, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = Object.entries(SORTS).map(([key, option]) => ({
    ...option,
    trailing: key === sort && <Icon name="checkmark" color="primary" />,
    onPress: () => onChange(key),
  }));
  return (
    <>
      <Button
        title={SORTS[sort].title}
        aria-label={`Sort: ${SORTS[sort].title}`}
        icon="swap-vertical"
        variant="text"
        size="small"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <ActionSheet title="Sort by" actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
});
