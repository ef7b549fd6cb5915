import { ListRow } from '../ui';
import { Sheet } from './Sheet';

/** A menu. Each of `actions` is a ListRow's props, with an `id` if titles repeat; falsy ones are skipped. */
export const ActionSheet = ({ title, actions, onClose }) => (
  <Sheet title={title} onClose={onClose} isPadded={false}>
    {actions.filter(Boolean).map(({ id, onPress, ...rowProps }) => (
      <ListRow
        key={id ?? rowProps.title}
        trailing={null}
        onPress={() => {
          onClose();
          onPress();
        }}
        {...rowProps}
      />
    ))}
  </Sheet>
);
