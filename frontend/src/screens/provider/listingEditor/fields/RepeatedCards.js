import { StyleSheet } from 'react-native';
import { Button, Card } from '../../../../components/ui';
import { spacing } from '../../../../styles/theme';

/** A card of `children(index)` for each of `keys`, with buttons that add and remove one. */
export const RepeatedCards = ({
  noun,
  addLabel = `Add another ${noun}`,
  keys,
  maxCount = Infinity,
  onAdd,
  onRemove,
  children,
}) => (
  <>
    {keys.map((key, index) => (
      <Card key={key} gap="lg" role="group" aria-label={`${noun} ${index + 1}`}>
        {children(index)}
        {keys.length > 1 && (
          <Button
            title={`Remove this ${noun}`}
            icon="trash-outline"
            variant="dangerText"
            size="small"
            onPress={() => onRemove(index)}
            style={styles.remove}
          />
        )}
      </Card>
    ))}
    {keys.length < maxCount && (
      <Button title={addLabel} icon="add" variant="secondary" onPress={onAdd} />
    )}
  </>
);

const styles = StyleSheet.create({
  remove: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
