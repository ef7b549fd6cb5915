import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useColors } from '../../styles/theme';

export const Spinner = ({ size = 'large' }) => (
  <ActivityIndicator
    aria-label="Loading"
    size={size}
    color={useColors().primary}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
