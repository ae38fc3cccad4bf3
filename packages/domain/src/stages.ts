import type { ChangeNotice, Journey } from './documents';
import { HOUR_MS, MINUTE_MS } from './durations';
import { STAGES, type JourneyStatus, type Stage } from './journey-status';

const START_WINDOW_MS = 90 * MINUTE_MS;
const MAX_POSTPONEMENT_MS = 12 * HOUR_MS;

export const DECLARATION_STATEMENTS = ['rested', 'unimpaired', 'fit'] as const;
export type Declaration = Record<(typeof DECLARATION_STATEMENTS)[number], boolean>;

export type StartRefusalReason = 'start_window_not_open' | 'active_trip_exists';
export type StageRefusalReason = 'status_not_allowed' | 'declaration_required' | StartRefusalReason;

/** Returns the index of `status` in `STAGES`, or -1 if it is not a stage. */
export function getStageIndex(status: JourneyStatus): number {
  return STAGES.findIndex((stage) => stage === status);
}

export function getNextStage(status: JourneyStatus): Stage | null {
  const stageIndex = getStageIndex(status);
  return stageIndex === -1 ? null : (STAGES[stageIndex + 1] ?? null);
}

export function isStepBack(fromStatus: JourneyStatus, toStatus: JourneyStatus): boolean {
  return fromStatus === 'arrived_pickup' && toStatus === 'en_route_pickup';
}

export function isStageTransitionAllowed(fromStatus: JourneyStatus, toStatus: JourneyStatus): boolean {
  return toStatus === getNextStage(fromStatus) || isStepBack(fromStatus, toStatus);
}

export function isDeclarationComplete(declaration: Declaration | null | undefined): boolean {
  return DECLARATION_STATEMENTS.every((statement) => declaration?.[statement] === true);
}

export function getEarliestStartTime(journey: Pick<Journey, 'pickup_time'>): number {
  return journey.pickup_time - START_WINDOW_MS;
}

/**
 * Returns the pickup time by which a start is judged: the one that was in force at `knownAtMs`, according to the
 * driver's `notices`, or the current one if that is over 12 hours later.
 */
export function getPickupTimeAtStart(
  journey: Pick<Journey, 'pickup_time'>,
  notices: readonly ChangeNotice[],
  knownAtMs: number,
): number {
  const [nextNotice] = notices
    .filter((notice) => notice.created_at > knownAtMs)
    .sort((first, second) => first.created_at - second.created_at);
  if (!nextNotice) return journey.pickup_time;

  const oldValue = nextNotice.changes.find(({ field }) => field === 'pickup_time')?.old_value;
  const pickupTimeMs = typeof oldValue === 'number' ? oldValue : nextNotice.journey_summary.pickup_time;
  return journey.pickup_time - pickupTimeMs > MAX_POSTPONEMENT_MS ? journey.pickup_time : pickupTimeMs;
}

/** Returns why the driver of `journey` cannot start it at `nowMs`, or null if they can. */
export function getStartRefusalReason(
  journey: Pick<Journey, 'pickup_time'>,
  hasActiveTrip: boolean,
  nowMs: number,
): StartRefusalReason | null {
  if (nowMs < getEarliestStartTime(journey)) return 'start_window_not_open';
  return hasActiveTrip ? 'active_trip_exists' : null;
}

interface StageRequest {
  toStatus: JourneyStatus;
  declaration: Declaration | null | undefined;
  occurredAtMs: number;
  hasActiveTrip: boolean;
}

/** Returns why `change` cannot be applied to `journey`, or null if it can. */
export function getStageRefusalReason(
  journey: Pick<Journey, 'status' | 'pickup_time'>,
  change: StageRequest,
): StageRefusalReason | null {
  if (!isStageTransitionAllowed(journey.status, change.toStatus)) return 'status_not_allowed';
  if (journey.status !== 'assigned') return null;
  if (!isDeclarationComplete(change.declaration)) return 'declaration_required';
  return getStartRefusalReason(journey, change.hasActiveTrip, change.occurredAtMs);
}
