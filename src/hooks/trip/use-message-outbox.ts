import type { Journey } from '@landau/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createMessagesQuery } from '@/api-client/queries/messages';
import { useRuntime } from '@/context/runtime-context';
import type { OutgoingMessage } from '@/services/trip/message-outbox';

import { useLiveQuery } from '../use-live-query';
import { useStorageRequest } from './use-storage-request';

/** The driver's messages, of every journey, that have not yet appeared in their thread. */
export function useOutgoingMessages(): OutgoingMessage[] {
  return useStore(useRuntime().messageOutbox.store);
}

export function useMessageDraft(journey: Journey) {
  const { draftStore, addMessage } = useRuntime().messageOutbox;
  const setDraft = (text: string) => draftStore.setState({ [journey.id]: text });

  return {
    draft: useStore(draftStore, (drafts) => drafts[journey.id] ?? ''),
    setDraft,
    sendRequest: useStorageRequest(async (body: string) => {
      await addMessage(journey, body);
      setDraft('');
    }),
  };
}

export function useFailedMessageActions() {
  const { retryMessage, removeMessages } = useRuntime().messageOutbox;
  return {
    retryMessage,
    discardMessage: (message: OutgoingMessage) => removeMessages(({ id }) => id === message.id),
  };
}

/** Removes each message of `journeyId` from the outbox once the server has it, as it can despite a failed request. */
export function useOutboxReconciliation(journeyId: string): void {
  const { removeMessages } = useRuntime().messageOutbox;
  const outgoingMessages = useOutgoingMessages();
  const { data: thread, error } = useLiveQuery(createMessagesQuery(journeyId));

  useEffect(() => {
    removeMessages(({ id, journey_id, status }) => {
      if (journey_id !== journeyId) return false;
      // The rules deny the thread of a journey that has been reassigned.
      return thread?.some((message) => message.id === id) || (status === 'sent' && error === 'denied');
    }).catch(console.error);
  }, [removeMessages, journeyId, outgoingMessages, thread, error]);
}
