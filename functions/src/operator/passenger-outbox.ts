import { DAY_MS } from '@landau/domain';

import { collections } from '../database/collections';
import type { PassengerEventJob } from '../database/server-documents';
import { setDocument, type TransactionContext } from '../database/transactions';

const RETRY_PERIOD_MS = DAY_MS;

/** Commits `job` with the change that causes it. `deliverPassengerEvent` sends it afterwards. */
export function enqueuePassengerEvent(context: TransactionContext, job: Omit<PassengerEventJob, 'expires_at'>): void {
  setDocument(context, collections.passengerOutbox.doc(), { ...job, expires_at: context.nowMs + RETRY_PERIOD_MS });
}
