import { View } from 'react-native';
import { Icon } from '../ui';

export const DELIVERY_STATES = {
  sending: { icon: 'time-outline', label: 'Sending' },
  failed: { icon: 'alert-circle', label: 'Not sent' },
  sent: { icon: 'checkmark', label: 'Sent' },
  read: { icon: 'checkmark-done', label: 'Read' },
};

/** The clock or ticks of one's own message. `state` is a key of DELIVERY_STATES. */
export const DeliveryIcon = ({ state, color }) => (
  <View role="img" aria-label={DELIVERY_STATES[state].label}>
    <Icon name={DELIVERY_STATES[state].icon} size={16} color={color} />
  </View>
);
