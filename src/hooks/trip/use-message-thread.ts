import { isActiveStatus, type Journey, type Message } from '@landau/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { LiveResult } from '@/api-client/listener-registry';
import { createMessagesQuery } from '@/api-client/queries/messages';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from '../use-live-query';
import { useStoredData } from '../use-stored-data';

// A driver runs one trip at a time, so the phone stores one thread and one list of read ids: the running trip's.

/** The messages of `journey` that the server has. */
export function useMessageThread(journey: Journey): LiveResult<Message[]> {
  const { data, error } = useLiveQuery(createMessagesQuery(journey.id));
  const storedMessages = useStoredData('messages', isActiveStatus(journey.status) ? data : undefined);
  return { data: data ?? (storedMessages?.[0]?.journey_id === journey.id ? storedMessages : undefined), error };
}

/** Messages are compared by id, because a delayed reply is inserted above those that have been read. */
export function useUnreadMessages(journey: Journey): Message[] {
  const readIds = new Set(useStore(useRuntime().readMessageIdsStore));
  const { data: messages = [] } = useMessageThread(journey);
  return messages.filter(({ id, sender }) => sender === 'passenger' && !readIds.has(id));
}

/** Marks the thread of a running `journey` as read while the calling screen is visible. */
export function useReadMarker(journey: Journey): void {
  const { lifecycle, readMessageIdsStore } = useRuntime();
  const { data: messages } = useMessageThread(journey);
  // Location tracking keeps the listeners running while the phone is locked or shows a map app.
  const isInForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isInForeground);
  const isReading = useIsFocused() && isInForeground && isActiveStatus(journey.status);

  useEffect(() => {
    if (isReading && messages) readMessageIdsStore.updateState(() => messages.map(({ id }) => id)).catch(console.error);
  }, [readMessageIdsStore, isReading, messages]);
}
