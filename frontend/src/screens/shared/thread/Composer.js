import { MAX_MESSAGE_LENGTH, newMessageSchema } from '@chalklane/common/schemas/leads';
import { formatCount } from '@chalklane/common/text';
import { useState } from 'react';
import { Column, IconButton, Input, Row, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useDraft, useSendMessage } from '../../../hooks/messages';
import { createStyles, radius } from '../../../styles/theme';
import { QuickRepliesSheet } from './QuickRepliesSheet';

const CONTROL_SIZE = 48;
const MAX_INPUT_HEIGHT = 132;

/** The text that is being typed. It starts from the stored draft, and writes through to it. */
const useDraftText = (leadId) => {
  const draft = useDraft(leadId);
  const [typedText, setTypedText] = useState(null);
  const setText = (text) => {
    setTypedText(text);
    draft.setValue(text || null);
  };
  return [typedText ?? draft.value, setText];
};

export const Composer = ({ lead, hasQuickReplies }) => {
  const styles = useStyles();
  const { showError } = useToast();
  const sendMessage = useSendMessage(lead.id);
  const [text, setText] = useDraftText(lead.id);
  const [isChoosingReply, setIsChoosingReply] = useState(false);
  const { data: newMessage } = newMessageSchema.safeParse({ text });
  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;

  const sendText = () => {
    setText('');
    sendMessage(newMessage.text).catch((error) => {
      setText(text);
      showError(error);
    });
  };

  const appendReply = (reply) => setText([text.trim(), reply].filter(Boolean).join('\n\n'));

  return (
    <>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger">
          {formatCount(excessLength, 'character')} too long. Shorten it, or send it in two parts.
        </Text>
      )}
      <Row align="flex-end">
        <Column fill>
          <Input
            label="Message"
            placeholder="Message"
            multiline
            value={text}
            onChangeText={setText}
            style={styles.frame}
            inputStyle={styles.input}
            trailing={
              hasQuickReplies && (
                <IconButton
                  icon="flash-outline"
                  color="primary"
                  label="Quick replies"
                  onPress={() => setIsChoosingReply(true)}
                  style={styles.quickRepliesButton}
                />
              )
            }
          />
        </Column>
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label="Send"
          disabled={!newMessage}
          onPress={sendText}
          style={styles.sendButton}
        />
      </Row>
      {isChoosingReply && (
        <QuickRepliesSheet
          lead={lead}
          onSelect={appendReply}
          onClose={() => setIsChoosingReply(false)}
        />
      )}
    </>
  );
};

const useStyles = createStyles((colors) => ({
  frame: { gap: 0, paddingLeft: CONTROL_SIZE / 3, borderRadius: CONTROL_SIZE / 2 },
  input: { minHeight: CONTROL_SIZE - 2, maxHeight: MAX_INPUT_HEIGHT, lineHeight: 22 },
  quickRepliesButton: { alignSelf: 'flex-end', margin: 1 },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
