import { formatInboxTime } from '@chalklane/common/leads/format';
import { formatCount } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { useDraft, useUnsentMessages } from '../../hooks/messages';
import { spacing } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Avatar, Card, Column, CountBadge, Row, Text } from '../ui';
import { DeliveryIcon } from './DeliveryIcon';
import { getOtherParty } from './getOtherParty';

const DELIVERY_COLORS = { sending: 'muted', failed: 'danger', sent: 'muted', read: 'primary' };

/** An unsent message comes first, then a draft, then the thread's last message. */
const usePreview = ({ id, lastMessage, unreadCount }, user) => {
  const unsentMessage = useUnsentMessages(id).at(-1);
  const draft = useDraft(id).value.trim();
  if (unsentMessage) {
    const deliveryState = unsentMessage.failure ? 'failed' : 'sending';
    return { text: unsentMessage.details.text, deliveryState };
  }
  if (draft && unreadCount === 0) return { text: draft, isDraft: true };
  if (lastMessage.senderId !== user.id) return { text: lastMessage.text };
  return { text: lastMessage.text, deliveryState: lastMessage.readAt ? 'read' : 'sent' };
};

/** A row of either inbox, which opens the thread. `children` are badges for its last line. */
export const ThreadCard = ({ lead, caption, now, children }) => {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { name, photoUrl } = getOtherParty(lead, user);
  const { text, deliveryState, isDraft } = usePreview(lead, user);
  const isUnread = lead.unreadCount > 0;

  return (
    <Card onPress={() => navigation.navigate('Thread', { leadId: lead.id })}>
      <Row gap="md" align="flex-start">
        <Avatar name={name} photoUrl={photoUrl} size={48} />
        <Column fill style={styles.content}>
          <Row justify="space-between" align="baseline">
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'primary' : 'muted'}
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.time}
            >
              {formatInboxTime(lead.lastMessage.sentAt, now)}
            </Text>
          </Row>
          {Boolean(caption) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {caption}
            </Text>
          )}
          <Row gap="xs">
            {deliveryState && (
              <DeliveryIcon state={deliveryState} color={DELIVERY_COLORS[deliveryState]} />
            )}
            <Text
              variant={isUnread ? 'smallStrong' : 'small'}
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.preview}
            >
              {isDraft && (
                <Text variant="smallStrong" color="primary">
                  Draft:{' '}
                </Text>
              )}
              {text.replace(/\s+/g, ' ')}
            </Text>
            {isUnread && (
              <View role="img" aria-label={formatCount(lead.unreadCount, 'unread message')}>
                <CountBadge count={lead.unreadCount} />
              </View>
            )}
          </Row>
          {children && (
            <Row wrap gap="xs" style={styles.badges}>
              {children}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: 2 },
  time: { flexShrink: 0 },
  preview: { flex: 1 },
  badges: { marginTop: spacing.xs },
});
