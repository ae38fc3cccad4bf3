import { EarningSchema, type PaymentStatus, type TimeRange } from '@landau/domain';
import * as v from 'valibot';

import type { ApiClient } from '../api-client';
import { createCollectionQuery, createDocumentQuery, type QueryFilter } from '../live-query';

export type PaymentStatusFilter = PaymentStatus | 'all';

/** A total carries its range and currency, so that a stored one is never taken for another period's. */
export const EarningsTotalSchema = v.object({
  range: v.object({ startMs: v.number(), endMs: v.number() }),
  currency: v.string(),
  amountMinor: v.number(),
  journeyCount: v.number(),
});
export type EarningsTotal = v.InferOutput<typeof EarningsTotalSchema>;

/** The driver's earnings, most recently completed first. */
export function createEarningsQuery(driverId: string, statusFilter: PaymentStatusFilter, maxCount: number) {
  const filters: QueryFilter[] = [['driver_id', '==', driverId]];
  if (statusFilter !== 'all') filters.push(['payment_status', '==', statusFilter]);
  return createCollectionQuery('earnings', EarningSchema, {
    filters,
    order: ['completed_at', 'desc'],
    limit: maxCount,
  });
}

export function createEarningQuery(journeyId: string) {
  return createDocumentQuery(`earnings/${journeyId}`, EarningSchema);
}

export async function fetchEarningsTotal(
  api: ApiClient,
  { driverId, currency, range }: { driverId: string; currency: string; range: TimeRange },
): Promise<EarningsTotal> {
  const filters: QueryFilter[] = [
    ['driver_id', '==', driverId],
    ['currency', '==', currency],
    ['completed_at', '>=', new Date(range.startMs)],
    ['completed_at', '<', new Date(range.endMs)],
  ];
  const { sum, documentCount } = await api.fetchSum({ collection: 'earnings', filters }, 'amount_minor');
  return { range, currency, amountMinor: sum, journeyCount: documentCount };
}
