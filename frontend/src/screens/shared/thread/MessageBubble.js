import { formatMessageTime } from '@chalklane/common/leads/format';
import { useWindowDimensions, View } from 'react-native';
import { DELIVERY_STATES, DeliveryIcon } from '../../../components/leads/DeliveryIcon';
import { Button, Column, Row, Text, Touchable } from '../../../components/ui';
import { createStyles, getShadow, spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 4;
const CAPTION_CHARACTER_WIDTH = 7;
const DELIVERY_ICON_WIDTH = 20;

const describeMessage = ({ isOwn, text, sentAt, deliveryState }, otherPartyName) =>
  [
    `${isOwn ? 'You' : otherPartyName}: ${text}`,
    formatMessageTime(sentAt),
    DELIVERY_STATES[deliveryState]?.label,
  ]
    .filter(Boolean)
    .join(', ');

const getAppearance = ({ isOwn, deliveryState }) => {
  if (deliveryState === 'failed')
    return { style: 'failed', textColor: 'text', metaColor: 'danger' };
  return isOwn
    ? { style: 'own', textColor: 'chalk', metaColor: 'chalk' }
    : { style: 'received', textColor: 'text', metaColor: 'muted' };
};

/** One ThreadRow's message. The time shares the last line when there is room, and wraps otherwise. */
export const MessageBubble = ({ row, otherPartyName, onPress, onRetry }) => {
  const styles = useStyles();
  const { style, textColor, metaColor } = getAppearance(row);
  const tailStyle = row.isOwn ? styles.ownTail : styles.receivedTail;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.grid);
  const time = formatMessageTime(row.sentAt);
  const metaWidth =
    time.length * CAPTION_CHARACTER_WIDTH * fontScale + (row.isOwn ? DELIVERY_ICON_WIDTH : 0);
  return (
    <Column
      align={row.isOwn ? 'flex-end' : 'flex-start'}
      style={row.startsGroup ? styles.firstOfGroup : styles.inGroup}
    >
      <Touchable
        aria-label={describeMessage(row, otherPartyName)}
        onPress={onPress}
        onLongPress={onPress}
        hitSlop={2}
        style={[styles.bubble, styles[style], row.startsGroup && tailStyle]}
      >
        <Text color={textColor}>
          {row.text}
          {/* Reserves room on the last line for the time, which is drawn over it. */}
          <View style={{ width: spacing.sm + metaWidth, height: spacing.md }} />
        </Text>
        <Row gap="xs" style={styles.meta}>
          <Text variant="caption" color={metaColor} maxFontSizeMultiplier={maxFontScales.grid}>
            {time}
          </Text>
          {row.deliveryState && (
            <DeliveryIcon
              state={row.deliveryState}
              color={row.deliveryState === 'read' ? 'accent' : metaColor}
            />
          )}
        </Row>
      </Touchable>
      {row.deliveryState === 'failed' && (
        <Row role="alert" gap="xs" style={styles.failure}>
          <Text variant="caption" color="danger" align="right">
            Not sent. {row.entry.failure}
          </Text>
          <Button variant="text" size="small" icon="refresh" title="Retry" onPress={onRetry} />
        </Row>
      )}
    </Column>
  );
};

const useStyles = createStyles((colors) => ({
  firstOfGroup: { paddingTop: spacing.sm, paddingBottom: 2 },
  inGroup: { paddingVertical: 2 },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { backgroundColor: colors.board },
  received: { backgroundColor: colors.card, ...getShadow(colors) },
  failed: { backgroundColor: colors.dangerTint },
  ownTail: { borderTopRightRadius: TAIL_RADIUS },
  receivedTail: { borderTopLeftRadius: TAIL_RADIUS },
  meta: { position: 'absolute', right: spacing.md, bottom: 6 },
  failure: { maxWidth: '92%' },
}));
