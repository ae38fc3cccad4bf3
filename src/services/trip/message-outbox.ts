import { JourneySummarySchema, RefusalSchema, type Journey } from '@landau/domain';
import { nanoid } from 'nanoid';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { RefusalError } from '@/api-client/errors';

import type { ConnectionMonitor } from '../connection-monitor';
import { createPersistedStore } from '../persisted-store';
import type { UserContext } from '../user-context';

const OutgoingMessageSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  /** Names the journey once it is no longer the driver's. */
  route: v.optional(v.pick(JourneySummarySchema, ['pickup_address', 'dest_address'])),
  body: v.string(),
  sent_at: v.number(),
  /** `sent` lasts from the response until the thread's listener has the message. */
  status: v.picklist(['sending', 'sent', 'failed']),
  refusalReason: v.optional(RefusalSchema.entries.reason),
  /** The last request got no response, so the server may have the message. */
  isOutcomeUnknown: v.optional(v.boolean()),
});
export type OutgoingMessage = v.InferOutput<typeof OutgoingMessageSchema>;

/** A request that was in flight when the process ended has an unknown outcome, and can be repeated. */
const StoredMessageSchema = v.pipe(
  OutgoingMessageSchema,
  v.transform((message): OutgoingMessage =>
    message.status === 'sending' ? { ...message, status: 'failed', isOutcomeUnknown: true } : message,
  ),
);

/** Keeps the driver's messages until the server has them. Only the driver repeats one, since its text can go stale. */
export function createMessageOutbox(context: UserContext, connection: ConnectionMonitor) {
  const { callFunction, clock } = context;
  const store = createPersistedStore(context, 'trip/messages', v.array(StoredMessageSchema), []);

  const updateMessage = (id: string, changes: Partial<OutgoingMessage>) =>
    store.updateState((messages) =>
      messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
    );

  async function sendMessage({ id, journey_id, body }: OutgoingMessage): Promise<void> {
    // With no request, the message is known not to have been sent.
    if (connection.store.getState().status === 'offline') return updateMessage(id, { status: 'failed' });

    await updateMessage(id, { status: 'sending', refusalReason: undefined });
    try {
      await callFunction('sendPassengerMessage', { message_id: id, journey_id, body });
      await updateMessage(id, { status: 'sent' });
    } catch (error) {
      const refusalReason = error instanceof RefusalError ? error.reason : undefined;
      await updateMessage(id, { status: 'failed', refusalReason, isOutcomeUnknown: refusalReason === undefined });
    }
  }

  return {
    store,
    /** Typed text by journey id, kept in memory so that it survives leaving the thread. */
    draftStore: createStore<Record<string, string>>(() => ({})),
    /** Resolves once the message is in the outbox. Sending continues afterwards. */
    async addMessage({ id, pickup_address, dest_address }: Journey, body: string): Promise<void> {
      const message: OutgoingMessage = {
        id: nanoid(),
        journey_id: id,
        route: { pickup_address, dest_address },
        body,
        sent_at: clock.getTime(),
        status: 'sending',
      };
      await store.updateState((messages) => [...messages, message]);
      void sendMessage(message);
    },
    retryMessage: sendMessage,
    async removeMessages(predicate: (message: OutgoingMessage) => boolean): Promise<void> {
      if (!store.getState().some(predicate)) return;
      await store.updateState((messages) => messages.filter((message) => !predicate(message)));
    },
  };
}
