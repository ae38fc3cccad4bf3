import type { Journey } from './documents';
import { HOUR_MS, MINUTE_MS } from './durations';
import { isActionAllowed, isActiveStatus, isScheduledStatus, UNASSIGNED_STATUSES } from './journey-status';
import { getEndTime } from './schedule';

/** How long before the pickup `no_driver_near_pickup` is raised. No other timed alert is pushed earlier. */
export const NO_DRIVER_LEAD_TIME_MS = 60 * MINUTE_MS;
const NOT_STARTED_LEAD_TIME_MS = 15 * MINUTE_MS;
const DEFERRED_ALERT_LEAD_TIME_MS = 48 * HOUR_MS;
/** `duration_minutes` is an estimate, so a trip is late to finish only after this margin. */
const FINISH_TOLERANCE_MS = 15 * MINUTE_MS;

/** What is wrong with a journey, most urgent first. */
const DISPATCH_ALERTS = [
  'driver_without_access',
  'no_driver_near_pickup',
  'not_started',
  'late_to_pickup',
  'reassignment_requested',
  'late_to_finish',
  'needs_driver',
  'unacknowledged_change',
] as const;
export type DispatchAlert = (typeof DISPATCH_ALERTS)[number];

/** Owners get one push for each of these. */
export const PUSHED_DISPATCH_ALERTS = ['driver_without_access', 'no_driver_near_pickup', 'not_started'] as const;
export type PushedDispatchAlert = (typeof PUSHED_DISPATCH_ALERTS)[number];

const DEFERRED_ALERTS: readonly DispatchAlert[] = ['needs_driver', 'unacknowledged_change'];

/** What the documents related to a journey say about it. An omitted value is false. */
export interface DispatchAlertContext {
  isDriverAccessRemoved?: boolean;
  hasOpenOffer?: boolean;
  hasUnacknowledgedNotice?: boolean;
}

export function isLateToStart(journey: Pick<Journey, 'status' | 'pickup_time'>, nowMs: number): boolean {
  return journey.status === 'assigned' && nowMs > journey.pickup_time;
}

export function listDispatchAlerts(journey: Journey, context: DispatchAlertContext, nowMs: number): DispatchAlert[] {
  const { status } = journey;
  const timeToPickupMs = journey.pickup_time - nowMs;
  const isUnassigned = UNASSIGNED_STATUSES.includes(status);
  const isLateToPickup = status === 'en_route_pickup' && timeToPickupMs < 0;

  const conditions: Record<DispatchAlert, boolean | undefined> = {
    driver_without_access: isScheduledStatus(status) && context.isDriverAccessRemoved,
    no_driver_near_pickup: isUnassigned && timeToPickupMs <= NO_DRIVER_LEAD_TIME_MS,
    not_started: status === 'assigned' && timeToPickupMs <= NOT_STARTED_LEAD_TIME_MS,
    late_to_pickup: isLateToPickup,
    // Once the passenger is on board, the owner has no way to answer a request.
    reassignment_requested: journey.reassignment_request !== null && isActionAllowed('reassign', status),
    late_to_finish: isActiveStatus(status) && !isLateToPickup && nowMs > getEndTime(journey) + FINISH_TOLERANCE_MS,
    needs_driver: isUnassigned && timeToPickupMs > NO_DRIVER_LEAD_TIME_MS && !context.hasOpenOffer,
    unacknowledged_change: context.hasUnacknowledgedNotice,
  };
  return DISPATCH_ALERTS.filter((alert) => conditions[alert]);
}

/** The alerts of `journey` that are pushed. None of them depends on offers or notices. */
export function listPushedDispatchAlerts(
  journey: Journey,
  context: Pick<DispatchAlertContext, 'isDriverAccessRemoved'>,
  nowMs: number,
): PushedDispatchAlert[] {
  const alerts = listDispatchAlerts(journey, context, nowMs);
  return PUSHED_DISPATCH_ALERTS.filter((alert) => alerts.includes(alert));
}

/** Whether `alerts` put a journey under "Needs you". `DEFERRED_ALERTS` do so only near the pickup. */
export function isAttentionRequired(alerts: readonly DispatchAlert[], pickupTimeMs: number, nowMs: number): boolean {
  const isPickupNear = pickupTimeMs - nowMs <= DEFERRED_ALERT_LEAD_TIME_MS;
  return alerts.some((alert) => isPickupNear || !DEFERRED_ALERTS.includes(alert));
}
