import { StyleSheet } from 'react-native';
import { radius, spacing, useColors } from '../../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS = {
  primary: 'information-circle-outline',
  muted: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** An inline message. `action` is `{title, onPress}`. */
export const Notice = ({ title, message, tone = 'primary', icon = TONE_ICONS[tone], action }) => {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <Column fill align="flex-start">
        {Boolean(title) && <Text variant="smallStrong">{title}</Text>}
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  action: { marginLeft: -spacing.md, marginBottom: -spacing.md },
});
