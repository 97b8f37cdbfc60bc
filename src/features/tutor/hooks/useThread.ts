import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { useServices } from '@/services/ServicesProvider';

import { keepReceivedText, upsertMessages } from '../thread';
import type { Message, ReportReason, Thread } from '../types';

function getThreadQueryKey(questionId: string): string[] {
  return ['tutor', questionId];
}

export function useThreadQuery(questionId: string): UseQueryResult<Thread> {
  const { api } = useServices();
  return useQuery({
    queryKey: getThreadQueryKey(questionId),
    // The suggestions follow the account's language and the question's verdict, which other screens change.
    staleTime: 0,
    queryFn: async ({ client, queryKey, signal }) => {
      const params = { path: { question_id: questionId } };
      const thread = await unwrapResponse(api.GET('/tutor/{question_id}', { params, signal }));
      const cachedThread = client.getQueryData<Thread>(queryKey);
      return {
        ...thread,
        messages: thread.messages.map((message) => keepReceivedText(message, cachedThread)),
      };
    },
  });
}

/** Returns a function that changes the cached thread, and discards any older response still in flight. */
export function useUpdateThread(questionId: string): (update: (thread: Thread) => Thread) => void {
  const queryClient = useQueryClient();
  const queryKey = getThreadQueryKey(questionId);
  return (update) => {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Thread>(queryKey, (thread) => thread && update(thread));
  };
}

export function useReportReplyMutation(
  questionId: string,
  replyId: string,
): UseMutationResult<Message, Error, ReportReason> {
  const { api } = useServices();
  const updateThread = useUpdateThread(questionId);
  return useMutation({
    mutationFn: (reason) =>
      unwrapResponse(
        api.PUT('/tutor/{question_id}/replies/{reply_id}/report', {
          params: { path: { question_id: questionId, reply_id: replyId } },
          body: { reason },
        }),
      ),
    onSuccess: (reply) => updateThread((thread) => upsertMessages(thread, keepReceivedText(reply, thread))),
  });
}
