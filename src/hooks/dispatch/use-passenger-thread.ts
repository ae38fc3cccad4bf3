import type { Message } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import { createMessagesQuery } from '@/api-client/queries/messages';

import { useLiveQuery } from '../use-live-query';

export function usePassengerThread(journeyId: string): LiveResult<Message[]> {
  return useLiveQuery(createMessagesQuery(journeyId));
}
