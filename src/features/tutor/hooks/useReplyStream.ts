import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { ApiError } from '@/services/api/ApiError';
import { PLAN_QUERY_KEY } from '@/services/plan/queries';
import { useServices } from '@/services/ServicesProvider';

import { useUpdateThread } from './useThread';
import { useStreamedTextStore } from '../stores';
import { streamReply } from '../streamReply';
import { keepReceivedText, upsertMessages } from '../thread';
import type { Message, MessageInput, TutorEvent } from '../types';

/**
 * Returns a function that sends a message, streams its reply into the cached thread, and resolves
 * with as much of the reply as arrived. It rejects only if the message was not stored.
 * Unmounting closes the stream.
 */
export function useReplyStream(questionId: string): (message: MessageInput) => Promise<Message> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const updateThread = useUpdateThread(questionId);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cacheReply(reply: Message, suggestions?: string[]): void {
    updateThread((thread) => ({
      ...upsertMessages(thread, keepReceivedText(reply, thread)),
      suggestions: suggestions ?? thread.suggestions,
    }));
  }

  return async (message) => {
    let reply: Message | undefined;

    function handleEvent(event: TutorEvent): void {
      if (event.type === 'start') {
        reply = event.reply;
        updateThread((thread) =>
          upsertMessages(thread, event.message, keepReceivedText(event.reply, thread)),
        );
      } else if (event.type === 'text' && reply) {
        reply = { ...reply, text: event.isFirst ? event.text : reply.text + event.text };
        useStreamedTextStore.setState({ [reply.id]: reply.text }, true);
      } else if (event.type === 'done' && reply) {
        reply = { ...reply, isComplete: true };
        cacheReply(reply, event.suggestions);
      }
    }

    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      await streamReply(api, { questionId, message, controller, onEvent: handleEvent });
    } catch (error) {
      if (!reply) {
        throw error;
      }
    } finally {
      void queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
    }
    if (!reply) {
      throw new ApiError('network');
    }
    cacheReply(reply);
    return reply;
  };
}
