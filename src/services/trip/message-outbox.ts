import { RefusalSchema } from '@landau/domain';
import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { RefusalError } from '@/api-client/errors';

import { createStoredValue, getUserKey } from '../storage';
import type { TripDependencies } from './trip-store';

const OutgoingMessageSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  body: v.string(),
  sent_at: v.number(),
  /** `sent` lasts from the response until the thread's listener has the message. */
  status: v.picklist(['sending', 'sent', 'failed']),
  refusalReason: v.optional(RefusalSchema.entries.reason),
});
export type OutgoingMessage = v.InferOutput<typeof OutgoingMessageSchema>;

/** Keeps the driver's messages until the server has them. Only the driver repeats one, since its text can go stale. */
export interface MessageOutbox {
  store: StoreApi<{ messages: OutgoingMessage[]; drafts: Record<string, string> }>;
  load(): Promise<void>;
  /** Resolves once the message is stored, and rejects when it cannot be. Sending continues afterwards. */
  addMessage(journeyId: string, body: string): Promise<void>;
  retryMessage(message: OutgoingMessage): Promise<void>;
  removeMessages(predicate: (message: OutgoingMessage) => boolean): Promise<void>;
  /** Keeps typed text in memory, so that it survives leaving the thread. */
  setDraft(journeyId: string, text: string): void;
}

export function createMessageOutbox({
  userId,
  storage,
  clock,
  call,
}: Omit<TripDependencies, 'location'>): MessageOutbox {
  const storedMessages = createStoredValue(
    storage,
    getUserKey(userId, 'trip/messages'),
    v.array(OutgoingMessageSchema),
  );
  const store: MessageOutbox['store'] = createStore(() => ({ messages: [], drafts: {} }));
  const mutex = new Mutex();
  let isLoaded = false;

  async function readMessages(): Promise<OutgoingMessage[]> {
    if (!isLoaded) {
      // A request that was in flight when the process ended has an unknown outcome, and can be repeated.
      const messages = ((await storedMessages.read()) ?? []).map((message): OutgoingMessage =>
        message.status === 'sending' ? { ...message, status: 'failed' } : message,
      );
      store.setState({ messages });
      isLoaded = true;
    }
    return store.getState().messages;
  }

  function updateMessages(update: (messages: OutgoingMessage[]) => OutgoingMessage[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const messages = update(await readMessages());
      await storedMessages.write(messages);
      store.setState({ messages });
    });
  }

  /** A failed write is tolerated: a stored `sending` reads as `failed`, and repeating a message is idempotent. */
  function setStatus(id: string, status: OutgoingMessage['status'], refusalReason?: OutgoingMessage['refusalReason']) {
    return mutex.runExclusive(async () => {
      const messages = (await readMessages()).map((message) =>
        message.id === id ? { ...message, status, refusalReason } : message,
      );
      store.setState({ messages });
      await storedMessages.write(messages).catch(console.error);
    });
  }

  async function sendMessage({ id, journey_id, body }: OutgoingMessage): Promise<void> {
    await setStatus(id, 'sending');
    try {
      await call('sendPassengerMessage', { message_id: id, journey_id, body });
      await setStatus(id, 'sent');
    } catch (error) {
      await setStatus(id, 'failed', error instanceof RefusalError ? error.reason : undefined);
    }
  }

  return {
    store,
    async load() {
      await mutex.runExclusive(readMessages);
    },
    async addMessage(journeyId, body) {
      const message: OutgoingMessage = {
        id: nanoid(),
        journey_id: journeyId,
        body,
        sent_at: clock.getTime(),
        status: 'sending',
      };
      await updateMessages((messages) => [...messages, message]);
      void sendMessage(message);
    },
    retryMessage: sendMessage,
    async removeMessages(predicate) {
      if (!store.getState().messages.some(predicate)) return;
      await updateMessages((messages) => messages.filter((message) => !predicate(message)));
    },
    setDraft: (journeyId, text) => store.setState(({ drafts }) => ({ drafts: { ...drafts, [journeyId]: text } })),
  };
}
