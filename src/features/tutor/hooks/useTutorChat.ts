import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getErrorCode } from '@/services/api/ApiError';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

import { useReplyStream } from './useReplyStream';
import { getDraft, setDraft } from '../stores';
import { appendPendingExchange } from '../thread';
import type { Message, MessageInput, Thread } from '../types';

export interface TutorChat {
  messages: Message[];
  suggestions: string[];
  isReplying: boolean;
  /** Why the last message did not reach the server. Its text is back in the composer. */
  sendError: Error | null;
  sendMessage: (text: string) => void;
  /** Sends the message that `sendError` refers to again. */
  resendMessage: () => void;
  /** Asks again for the last reply, which is incomplete. */
  retryReply: () => void;
}

export function useTutorChat(
  questionId: string,
  thread: Thread,
  onReplyComplete: (reply: Message) => void,
): TutorChat {
  const openPaywall = useOpenPaywall();
  const { mutate, variables, error, isPending } = useMutation({ mutationFn: useReplyStream(questionId) });
  const unsentMessage =
    error && !thread.messages.some(({ id }) => id === variables.id) ? variables : undefined;

  function submitMessage(message: MessageInput): void {
    const isStored = thread.messages.some(({ id }) => id === message.id);
    if (getDraft(questionId).trim() === message.text) {
      setDraft(questionId, '');
    }
    mutate(message, {
      onSuccess: (reply) => reply.isComplete && onReplyComplete(reply),
      onError: (refusal) => {
        if (!isStored && getDraft(questionId) === '') {
          setDraft(questionId, message.text);
        }
        if (getErrorCode(refusal) === 'quota_exceeded') {
          openPaywall('tutorTurns', () => submitMessage(message));
        }
      },
    });
  }

  function retryReply(): void {
    const message = thread.messages.at(-2);
    if (message) {
      submitMessage({ id: message.id, text: message.text });
    }
  }

  return {
    messages: isPending ? appendPendingExchange(thread.messages, variables) : thread.messages,
    suggestions: thread.suggestions,
    isReplying: isPending,
    sendError: unsentMessage && getErrorCode(error) !== 'quota_exceeded' ? error : null,
    // The server may have stored a message whose response was lost; the same id keeps it at one turn.
    sendMessage: (text) =>
      submitMessage(text === unsentMessage?.text ? unsentMessage : { id: randomUUID(), text }),
    resendMessage: () => unsentMessage && submitMessage(unsentMessage),
    retryReply,
  };
}
