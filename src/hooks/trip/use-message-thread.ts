import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createMessagesQuery } from '@/api-client/queries/messages';
import { useRuntime } from '@/context/runtime-context';
import type { OutgoingMessage } from '@/services/trip/message-outbox';

import { useLiveQuery } from '../use-live-query';

export function useOutgoingMessages(journeyId: string): OutgoingMessage[] {
  const messages = useStore(useRuntime().messageOutbox.store);
  return messages.filter((message) => message.journey_id === journeyId);
}

/** The messages that the server has, which are undefined while loading, and the driver's that it does not have yet. */
export function useMessageThread(journeyId: string) {
  const { messageOutbox } = useRuntime();
  const { data: messages, error } = useLiveQuery(createMessagesQuery(journeyId));
  const outgoingMessages = useOutgoingMessages(journeyId);

  useEffect(() => {
    if (!messages) return;
    messageOutbox.removeMessages(({ id }) => messages.some((message) => message.id === id)).catch(console.error);
  }, [messageOutbox, messages]);

  return {
    messages,
    outgoingMessages: outgoingMessages.filter(({ id }) => !messages?.some((message) => message.id === id)),
    hasFailed: error !== undefined,
  };
}
