import { type ReactElement, useState } from 'react';

import { Screen } from '@/design-system';
import type { Question } from '@/services/scans/types';

import { ChatFooter } from './ChatFooter';
import { MessageList } from './MessageList';
import { PinnedQuestion } from './PinnedQuestion';
import { ReportReplySheet } from './ReportReplySheet';
import { TutorHeader } from './TutorHeader';
import { useIsHeightConstrained } from '../hooks/useIsHeightConstrained';
import { useReplySpeech } from '../hooks/useReplySpeech';
import { useTutorChat } from '../hooks/useTutorChat';
import type { Thread } from '../types';

export function Chat({ question, thread }: { question: Question; thread: Thread }): ReactElement {
  const isHeightConstrained = useIsHeightConstrained();
  const speech = useReplySpeech();
  const chat = useTutorChat(question.id, thread, speech.announceReply);
  const [reportedReplyId, setReportedReplyId] = useState<string>();
  return (
    <Screen
      isScrollable={false}
      header={<TutorHeader />}
      footer={<ChatFooter questionId={question.id} chat={chat} />}
    >
      {!isHeightConstrained && <PinnedQuestion question={question} />}
      <MessageList
        messages={chat.messages}
        isReplying={chat.isReplying}
        speech={speech}
        onReport={setReportedReplyId}
      />
      {reportedReplyId !== undefined && (
        <ReportReplySheet
          questionId={question.id}
          replyId={reportedReplyId}
          onClose={() => setReportedReplyId(undefined)}
        />
      )}
    </Screen>
  );
}
