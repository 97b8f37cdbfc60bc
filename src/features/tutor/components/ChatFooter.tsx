import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, Chip, Notice, SCREEN_PADDING, spacing } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';
import { usePlanQuery } from '@/services/plan/queries';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import { Composer } from './Composer';
import { useIsHeightConstrained } from '../hooks/useIsHeightConstrained';
import type { TutorChat } from '../hooks/useTutorChat';

/** What the child can do next: recover from a failure, see the plans, or send a suggestion. */
function NextActions({ chat }: { chat: TutorChat }): ReactElement | null {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isHeightConstrained = useIsHeightConstrained();
  const hasNoTurnsLeft = usePlanQuery().data?.tutorTurns.remaining === 0;

  if (chat.sendError) {
    return <ErrorNotice error={chat.sendError} onRetry={chat.resendMessage} />;
  }
  if (!chat.isReplying && chat.messages.at(-1)?.isComplete === false) {
    const action = <Button variant="link" label={t('common.retry')} onPress={chat.retryReply} />;
    return <Notice message={t('tutor.notice.interrupted')} action={action} />;
  }
  // A reply without suggestions ends the chat or comforts a child in distress, where no offer belongs.
  if (isHeightConstrained || chat.suggestions.length === 0) {
    return null;
  }
  if (hasNoTurnsLeft) {
    const action = (
      <Button variant="link" label={t('common.seePlans')} onPress={() => openPaywall('tutorTurns')} />
    );
    return <Notice message={t('tutor.notice.noTurnsLeft')} action={action} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionsContent}
    >
      {chat.suggestions.map((text) => (
        <Chip key={text} label={text} disabled={chat.isReplying} onPress={() => chat.sendMessage(text)} />
      ))}
    </ScrollView>
  );
}

/** The composer, or the reason why the child cannot send a message now. */
export function ChatFooter({ questionId, chat }: { questionId: string; chat: TutorChat }): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const isOnline = useIsOnline();

  if (child.archived) {
    return <ArchivedChildNotice />;
  }
  if (!isOnline) {
    return <OfflineNotice message={t('tutor.notice.offline')} />;
  }
  return (
    <>
      <NextActions chat={chat} />
      <Composer questionId={questionId} isBusy={chat.isReplying} onSend={chat.sendMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SCREEN_PADDING },
  suggestionsContent: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING },
});
