import { EarningSchema, type PaymentStatus, type TimeRange } from '@landau/domain';
import {
  collection,
  count,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  sum,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';

import { createCollectionQuery, createDocumentQuery } from '../live-query';
import { withTimeout } from '../with-timeout';

export type PaymentStatusFilter = PaymentStatus | 'all';

export interface EarningsTotal {
  amountMinor: number;
  journeyCount: number;
}

/** The driver's earnings, most recently completed first. */
export function createEarningsQuery(driverId: string, statusFilter: PaymentStatusFilter, maxCount: number) {
  return createCollectionQuery(`earnings/${driverId}/${statusFilter}/${maxCount}`, EarningSchema, (firestore) =>
    query(
      collection(firestore, 'earnings'),
      where('driver_id', '==', driverId),
      ...(statusFilter === 'all' ? [] : [where('payment_status', '==', statusFilter)]),
      orderBy('completed_at', 'desc'),
      limit(maxCount),
    ),
  );
}

export function createEarningQuery(journeyId: string) {
  return createDocumentQuery(`earnings/${journeyId}`, EarningSchema);
}

/** Sums the driver's earnings in `currency` on the server, so it downloads no document. */
export async function fetchEarningsTotal(
  firestore: Firestore,
  { driverId, currency, range }: { driverId: string; currency: string; range: TimeRange },
): Promise<EarningsTotal> {
  const earningsInRange = query(
    collection(firestore, 'earnings'),
    where('driver_id', '==', driverId),
    where('currency', '==', currency),
    where('completed_at', '>=', Timestamp.fromMillis(range.startMs)),
    where('completed_at', '<', Timestamp.fromMillis(range.endMs)),
  );
  const request = getAggregateFromServer(earningsInRange, { amountMinor: sum('amount_minor'), journeyCount: count() });
  return (await withTimeout('fetchEarningsTotal', request)).data();
}
