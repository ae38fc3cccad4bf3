import type { Journey } from './documents';
import { MINUTE_MS } from './durations';
import { isActiveStatus, UNASSIGNED_STATUSES } from './journey-status';
import { getEndTime } from './schedule';

/** `duration_minutes` is an estimate, so a trip is late to finish only after this margin. */
const FINISH_TOLERANCE_MS = 15 * MINUTE_MS;

/** Why a journey needs the owner, most urgent first. */
export const DISPATCH_ALERTS = [
  'reassignment_requested',
  'late_to_start',
  'needs_driver',
  'late_to_finish',
  'unacknowledged_change',
] as const;
export type DispatchAlert = (typeof DISPATCH_ALERTS)[number];

export function isLateToStart(journey: Pick<Journey, 'status' | 'pickup_time'>, nowMs: number): boolean {
  return journey.status === 'assigned' && nowMs > journey.pickup_time;
}

export function listDispatchAlerts(
  journey: Journey,
  related: { hasOpenOffer: boolean; hasUnacknowledgedNotice: boolean },
  nowMs: number,
): DispatchAlert[] {
  const conditions: Record<DispatchAlert, boolean> = {
    reassignment_requested: journey.reassignment_request !== null,
    late_to_start: isLateToStart(journey, nowMs),
    needs_driver: UNASSIGNED_STATUSES.includes(journey.status) && !related.hasOpenOffer,
    late_to_finish: isActiveStatus(journey.status) && nowMs > getEndTime(journey) + FINISH_TOLERANCE_MS,
    unacknowledged_change: related.hasUnacknowledgedNotice,
  };
  return DISPATCH_ALERTS.filter((alert) => conditions[alert]);
}
