import { STAR_VALUES } from '@chalklane/common/reviews';
import { formatCount } from '@chalklane/common/text';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Field } from '../forms';
import { Card, Icon, Row, Text, Touchable } from '../ui';

const STAR_LABELS = { 1: 'Poor', 2: 'Fair', 3: 'Good', 4: 'Very good', 5: 'Excellent' };

export const StarsField = ({ form, name, label }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Card gap="xs">
        <Row role="radiogroup" aria-label={label} gap="xs" justify="center">
          {STAR_VALUES.map((stars) => (
            <Touchable
              key={stars}
              role="radio"
              aria-checked={stars === field.value}
              aria-label={formatCount(stars, 'star')}
              onPress={() => field.onChange(stars)}
              style={styles.star}
            >
              <Icon
                name={stars <= field.value ? 'star' : 'star-outline'}
                color={stars <= field.value ? 'accent' : 'inputBorder'}
                size={38}
              />
            </Touchable>
          ))}
        </Row>
        <Text variant="smallStrong" color={field.value ? 'text' : 'muted'} align="center">
          {STAR_LABELS[field.value] ?? 'Tap a star'}
        </Text>
      </Card>
    </Field>
  );
};

const styles = StyleSheet.create({ star: { padding: spacing.xs } });
