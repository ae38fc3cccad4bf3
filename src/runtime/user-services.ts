import * as v from 'valibot';

import type { CallFunction } from '@/api-client/callables';
import { ConnectionError, isRefusal } from '@/api-client/errors';
import { createListenerRegistry } from '@/api-client/listener-registry';
import { createUserQueries } from '@/api-client/queries/user-queries';
import { createQueryClient } from '@/api-client/query-client';
import { createConnectionMonitor } from '@/services/connection-monitor';
import { createPushRegistration } from '@/services/notifications/push-registration';
import { createReminderScheduler } from '@/services/notifications/reminder-scheduler';
import { createOfferAnswers } from '@/services/offer-answers';
import { createOfflineCache } from '@/services/offline-cache';
import { createPendingWrites } from '@/services/pending-writes';
import { createPersistedStore } from '@/services/persisted-store';
import { createMessageOutbox } from '@/services/trip/message-outbox';
import { createTripEngine } from '@/services/trip/trip-engine';
import type { CoreServices, UserContext } from '@/services/user-context';
import { JOB_SORT_FIELDS } from '@/utils/job-sorting';

export interface UserSession {
  userId: string;
  signal: AbortSignal;
  onAuthorisationLost(): void;
}

/** Builds the services of one signed-in user. It reads no storage and starts nothing. */
export function createUserServices(services: CoreServices, { userId, signal, onAuthorisationLost }: UserSession) {
  const { api, clock } = services;
  const checkConnection = () => connection.checkConnection();
  const callAsUser = api.createCaller(userId);
  const callFunction: CallFunction = (name, request, options) =>
    callAsUser(name, request, options).catch((error: unknown) => {
      if (error instanceof ConnectionError && name !== 'getServerTime') checkConnection();
      if (isRefusal(error, 'not_authorised')) onAuthorisationLost();
      throw error;
    });

  const queryClient = createQueryClient();
  const listeners = createListenerRegistry({ api, queryClient, signal, onStreamInterrupted: checkConnection });
  const queries = createUserQueries(userId, clock.getTime());
  const context: UserContext = { ...services, userId, signal, callFunction, listeners, queries };
  const connection = createConnectionMonitor(context);
  const pendingWrites = createPendingWrites(context);
  const trip = createTripEngine(context);

  return {
    ...context,
    queryClient,
    connection,
    pendingWrites,
    trip,
    offlineCache: createOfflineCache(context, connection),
    offerAnswers: createOfferAnswers(context),
    messageOutbox: createMessageOutbox(context, connection),
    readMessageIdsStore: createPersistedStore(context, 'trip/read-message-ids', v.array(v.string()), []),
    pushRegistration: createPushRegistration(context),
    reminders: createReminderScheduler(context, pendingWrites, trip),
    jobSortStore: createPersistedStore(context, 'job-sort', v.picklist(JOB_SORT_FIELDS), 'pickup_time'),
  };
}

export type UserServices = ReturnType<typeof createUserServices>;
