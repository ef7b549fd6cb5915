import { View } from 'react-native';
import { createStyles, radius } from '../../styles/theme';
import { List } from '../lists/List';
import { Avatar, Divider, ListRow } from '../ui';

/** A List of students whose rows join into one card. `getRowProps(item)` returns a ListRow's props. */
export const StudentList = ({ items, getRowProps, ...listProps }) => {
  const styles = useStyles();
  const renderRow = ({ item, index }) => {
    const rowProps = getRowProps(item);
    return (
      <View
        style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}
      >
        <ListRow leading={<Avatar name={rowProps.title} />} {...rowProps} />
      </View>
    );
  };
  return (
    <List items={items} renderItem={renderRow} ItemSeparatorComponent={Divider} {...listProps} />
  );
};

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
