import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A line of small text after an icon. `color` applies to both. */
export const IconLine = ({ icon, text, color, style }) => (
  <Row align="flex-start" style={style}>
    <Icon name={icon} size={18} color={color ?? 'primary'} />
    <Text variant="small" color={color}>
      {text}
    </Text>
  </Row>
);
