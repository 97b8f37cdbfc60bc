import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing, StateView } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

import { ChildMessage } from './ChildMessage';
import { TutorReply } from './TutorReply';
import { useFollowEnd } from '../hooks/useFollowEnd';
import type { ReplySpeech } from '../hooks/useReplySpeech';
import type { Message } from '../types';

function EmptyThread(): ReactElement {
  const { t } = useTranslation();
  return useActiveChild().archived ? (
    <StateView expression="asleep" title={t('tutor.empty.archived')} />
  ) : (
    <StateView expression="smile" title={t('tutor.empty.title')} hint={t('tutor.empty.hint')} />
  );
}

interface MessageListProps {
  messages: Message[];
  isReplying: boolean;
  speech: ReplySpeech;
  onReport: (replyId: string) => void;
}

export function MessageList({ messages, isReplying, speech, onReport }: MessageListProps): ReactElement {
  const followEndProps = useFollowEnd<Message>(messages.length);
  return (
    <FlashList
      {...followEndProps}
      data={messages}
      // A thread only grows, and a pending reply changes its id once the server has stored it.
      keyExtractor={(_message, index) => String(index)}
      getItemType={({ role }) => role}
      renderItem={({ item, index }) =>
        item.role === 'child' ? (
          <ChildMessage text={item.text} />
        ) : (
          <TutorReply
            reply={item}
            isStreaming={isReplying && index === messages.length - 1}
            isSpeaking={item.id === speech.speakingReplyId}
            onToggleSpeech={() => speech.toggleSpeech(item)}
            onReport={() => onReport(item.id)}
          />
        )
      }
      ListEmptyComponent={EmptyThread}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs } });
