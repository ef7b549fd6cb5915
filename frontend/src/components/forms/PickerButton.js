import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { InputFrame, Text, Touchable } from '../ui';

/** Looks like an input, shows the chosen `text`, and opens a picker. */
export const PickerButton = ({ label, icon, text, placeholder = 'Choose', hasError, onPress }) => (
  <Touchable aria-label={`${label}: ${text || placeholder}`} onPress={onPress}>
    <InputFrame icon={icon} hasError={hasError}>
      <Text color={text ? 'text' : 'muted'} style={styles.text}>
        {text || placeholder}
      </Text>
    </InputFrame>
  </Touchable>
);

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
