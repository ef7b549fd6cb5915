import { formatMessageDay } from '@chalklane/common/leads/format';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Badge, Button, Column, IconButton, Row, Spinner, Text } from '../../../components/ui';
import { useMessageQueue } from '../../../context/MessageQueueContext';
import { useLoadOlderMessages } from '../../../hooks/messages';
import { useNow } from '../../../hooks/useNow';
import { createStyles, getShadow, radius, spacing } from '../../../styles/theme';
import { EnquiryDetails } from './EnquiryDetails';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';

/** Within this share of the list's height from its end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const getRowKey = (row) => row.key;

const isScrolledBack = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);

const UnreadDivider = () => {
  const styles = useStyles();
  return (
    <Row style={styles.separator}>
      <View style={styles.unreadLine} />
      <Text variant="captionStrong" color="primary">
        New messages
      </Text>
      <View style={styles.unreadLine} />
    </Row>
  );
};

/** Shows ThreadRows from the end, and loads the page at `olderCursor` when the top comes near. */
export const MessageList = ({ lead, rows, olderCursor, otherPartyName }) => {
  const styles = useStyles();
  const now = useNow();
  const queue = useMessageQueue();
  const loadOlder = useLoadOlderMessages(lead.id);
  const listRef = useRef(null);
  const [selectedRow, setSelectedRow] = useState(null);
  const [hasJumpButton, setHasJumpButton] = useState(false);

  const sendingKey = rows.at(-1).deliveryState === 'sending' ? rows.at(-1).key : null;
  useEffect(() => {
    if (sendingKey) listRef.current.scrollToEnd({ animated: false });
  }, [sendingKey]);

  const loadOlderPage = () => {
    if (olderCursor && !loadOlder.isPending) loadOlder.mutate(olderCursor);
  };

  const renderHeader = () => {
    if (!olderCursor) return <EnquiryDetails lead={lead} />;
    if (loadOlder.isPending) return <Spinner size="small" />;
    return <Button variant="text" title="Load earlier messages" onPress={loadOlderPage} />;
  };

  const renderRow = ({ item: row, index }) => (
    <Column>
      {row.startsDay && (
        <Row justify="center" style={styles.separator}>
          <Badge tone="muted" label={formatMessageDay(row.sentAt, now)} />
        </Row>
      )}
      {row.isFirstUnread && index > 0 && <UnreadDivider />}
      <MessageBubble
        row={row}
        otherPartyName={otherPartyName}
        onPress={() => setSelectedRow(row)}
        onRetry={() => queue.retryEntry(row.entry)}
      />
    </Column>
  );

  return (
    <Column fill>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={<View style={styles.header}>{renderHeader()}</View>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setHasJumpButton(isScrolledBack(nativeEvent))}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {hasJumpButton && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          onPress={() => listRef.current.scrollToEnd({ animated: true })}
          style={styles.jumpButton}
        />
      )}
      {selectedRow && <MessageSheet row={selectedRow} onClose={() => setSelectedRow(null)} />}
    </Column>
  );
};

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { minHeight: 76, justifyContent: 'center', paddingTop: spacing.xl },
  separator: { paddingTop: spacing.md },
  unreadLine: { flex: 1, height: 1, backgroundColor: colors.primary },
  jumpButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...getShadow(colors),
  },
}));
