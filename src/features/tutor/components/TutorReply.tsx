import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Mascot, MIN_TOUCH_SIZE, Row, spacing, Stack } from '@/design-system';

import { Bubble } from './Bubble';
import { ReplyActions, type ReplyActionsProps } from './ReplyActions';
import { ReplyMarkdown } from './ReplyMarkdown';
import { TypingIndicator } from './TypingIndicator';
import { useStreamedTextStore } from '../stores';
import type { Message } from '../types';

const MASCOT_SIZE = 48;

interface TutorReplyProps extends Omit<ReplyActionsProps, 'isReported'> {
  reply: Message;
  isStreaming: boolean;
}

export function TutorReply({ reply, isStreaming, ...actions }: TutorReplyProps): ReactElement {
  const streamedText = useStreamedTextStore((textByReplyId) => textByReplyId[reply.id]);
  const text = reply.isComplete ? reply.text : (streamedText ?? reply.text);
  if (text === '' && !isStreaming) {
    return <Stack style={styles.reply} />;
  }
  return (
    <Stack style={styles.reply}>
      <Row gap="xxs" align="flex-end">
        <Stack align="center" style={styles.mascot}>
          <Mascot size={MASCOT_SIZE} expression={isStreaming ? 'think' : 'smile'} isAnimated={isStreaming} />
        </Stack>
        <Bubble sender="tutor">{text === '' ? <TypingIndicator /> : <ReplyMarkdown text={text} />}</Bubble>
      </Row>
      <Row gap="sm" style={styles.footer}>
        {isStreaming ? (
          text !== '' && <TypingIndicator />
        ) : (
          <ReplyActions {...actions} isReported={reply.isReported} />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  reply: { paddingTop: spacing.sm, paddingRight: spacing.xs },
  mascot: { width: MASCOT_SIZE, marginLeft: -spacing.xxs },
  // The fixed height keeps the thread still when the actions replace the typing indicator.
  footer: { minHeight: MIN_TOUCH_SIZE, paddingLeft: MASCOT_SIZE + spacing.md },
});
