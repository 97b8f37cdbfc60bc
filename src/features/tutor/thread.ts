import type { Message, MessageInput, Thread } from './types';

/** Replaces the messages that `thread` already has, and appends the others. */
export function upsertMessages(thread: Thread, ...messages: Message[]): Thread {
  const messagesById = new Map([...thread.messages, ...messages].map((message) => [message.id, message]));
  return { ...thread, messages: [...messagesById.values()] };
}

/** A server that restarted mid-stream stored less of an incomplete reply than the phone received. */
export function keepReceivedText(message: Message, cachedThread: Thread | undefined): Message {
  const cachedText = cachedThread?.messages.find(({ id }) => id === message.id)?.text ?? '';
  return !message.isComplete && cachedText.length > message.text.length
    ? { ...message, text: cachedText }
    : message;
}

/** Shows `input` and an empty reply until the server has stored them. */
export function appendPendingExchange(messages: Message[], input: MessageInput): Message[] {
  if (messages.some(({ id }) => id === input.id)) {
    return messages;
  }
  const fields = { createdAt: new Date().toISOString(), isReported: false };
  return [
    ...messages,
    { ...fields, ...input, role: 'child', isComplete: true },
    { ...fields, id: `${input.id}-reply`, text: '', role: 'tutor', isComplete: false },
  ];
}
