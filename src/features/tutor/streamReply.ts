import { createParser } from 'eventsource-parser';

import { ApiError } from '@/services/api/ApiError';
import { type ApiClient, unwrapResponse } from '@/services/api/client';

import type { MessageInput, TutorEvent } from './types';

// The server pings every 5 s, so a connection that is idle for this long has been lost.
const IDLE_TIMEOUT_MS = 20_000;

interface StreamOptions {
  questionId: string;
  message: MessageInput;
  /** Also aborted here, after `IDLE_TIMEOUT_MS` without data. */
  controller: AbortController;
  onEvent: (event: TutorEvent) => void;
}

async function readChunk(
  reader: ReadableStreamDefaultReader<Uint8Array>,
  controller: AbortController,
): Promise<Uint8Array | undefined> {
  const timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  try {
    return (await reader.read()).value;
  } catch {
    throw new ApiError('network');
  } finally {
    clearTimeout(timer);
  }
}

/** Sends `message` and resolves when the stream closes. The reply is whole only if a `done` event came. */
export async function streamReply(
  api: ApiClient,
  { questionId, message, controller, onEvent }: StreamOptions,
): Promise<void> {
  const body = await unwrapResponse(
    api.POST('/tutor/{question_id}', {
      params: { path: { question_id: questionId } },
      body: message,
      parseAs: 'stream',
      signal: controller.signal,
    }),
  );
  if (!body) {
    throw new ApiError('network');
  }
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as TutorEvent) });
  for (let chunk = await readChunk(reader, controller); chunk; chunk = await readChunk(reader, controller)) {
    parser.feed(decoder.decode(chunk, { stream: true }));
  }
}
