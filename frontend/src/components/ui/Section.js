import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { MaxFontScale, Text } from './Text';

/** A titled part of a screen. `action` is `{title, onPress}`. */
export const Section = ({ title, action, children }) => (
  <Column gap="md">
    <Row justify="space-between">
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {action && (
        <MaxFontScale value={maxFontScales.compact}>
          <Button variant="text" size="small" style={styles.action} {...action} />
        </MaxFontScale>
      )}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
