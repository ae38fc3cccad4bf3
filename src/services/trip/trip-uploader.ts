import { LIMITS, SECOND_MS, type Refusal } from '@landau/domain';

import { isRefusal, RefusalError } from '@/api-client/errors';
import { createRetryingTask } from '@/api-client/retry';

import type { PointQueue } from './point-queue';
import type { StageQueue } from './stage-queue';
import { findServerRevision, type StageChange, type StageState } from './stage-state';
import { confirmChange, rejectChanges, resolveConflict, setServerRevision } from './stage-transitions';
import type { TripContext } from './trip-store';

/** The age of the live position at which newer points are uploaded. With the request's latency it stays under 15 s. */
const UPLOAD_INTERVAL_MS = 12.5 * SECOND_MS;

const isClockRefusal = (error: unknown) => isRefusal(error, 'invalid_request') && error.details.field === 'sent_at';

/** The one sender of both queues. It acts on responses alone, because no listener runs in a headless launch. */
export function createTripUploader(context: TripContext, stageQueue: StageQueue, pointQueue: PointQueue) {
  const { userId, callFunction, clock, store, signal } = context;
  let intervalStartMs = 0;
  let throttleTimeout: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(throttleTimeout));

  function applyRefusal(state: StageState, change: StageChange, refusal: Refusal): StageState {
    const { reason, status, version, driver_id: driverId = userId } = refusal;
    const id = change.journey_id;
    // An owner gets `version_conflict`, not `not_assignee`, for a trip that another driver has started.
    if (reason === 'not_assignee' || driverId !== userId || status === 'cancelled') return rejectChanges(state, id);
    if (status === undefined || version === undefined) return rejectChanges(state, id, findServerRevision(state, id));
    return resolveConflict(state, change, { id, status, version });
  }

  async function sendChange(change: StageChange): Promise<void> {
    const { route, from_status, ...request } = change;
    try {
      const { version } = await callFunction('changeStage', { ...request, sent_at: clock.getTime() });
      await stageQueue.updateState((state) => confirmChange(state, change, version));
    } catch (error) {
      // Authorisation can be restored, and the change is then still valid.
      if (!(error instanceof RefusalError) || error.reason === 'not_authorised' || isClockRefusal(error)) throw error;
      await stageQueue.updateState((state) => applyRefusal(state, change, error.details));
      if (error.reason === 'version_conflict') store.setState({ conflictingChange: change });
    }
  }

  /** Resolves to whether there is more to send. Stages go first: they decide which points the server accepts. */
  async function sendNextRequest(): Promise<boolean> {
    const [change] = (await stageQueue.readState()).pendingChanges;
    if (change) return sendChange(change).then(() => true);

    const points = (await pointQueue.readPoints()).slice(0, LIMITS.maxPointsPerBatch);
    const newestPoint = points.at(-1);
    const { pendingChanges, activeTrip: trip } = store.getState().stages;
    if (pendingChanges.length > 0) return true;
    if (!newestPoint) return false;

    const request = { points, tracking_started_at: trip?.startedAtMs, sent_at: clock.getTime() };
    const { ended_journey_ids: endedIds } = await callFunction('ingestPoints', request);
    if (trip && endedIds.includes(trip.journeyId)) {
      // A stage that was tapped during the request can restore the trip, and with it the rejected points.
      if (store.getState().stages.pendingChanges.length > 0) return true;
      await stageQueue.updateState((state) => setServerRevision(state, trip.journeyId));
    }
    intervalStartMs = newestPoint.recorded_at;
    await pointQueue.updatePoints((point) => (points.some(({ id }) => id === point.id) ? null : point));
    return points.length === LIMITS.maxPointsPerBatch;
  }

  async function recoverFromClockRefusal(error: unknown): Promise<boolean> {
    if (!isClockRefusal(error)) throw error;
    await clock.synchronizeOffset(async () => (await callFunction('getServerTime', {})).server_time);
    return true;
  }

  const flushQueues = createRetryingTask(async () => {
    while (!signal.aborted && (await sendNextRequest().catch(recoverFromClockRefusal)));
  }, signal);

  /** A call inside `UPLOAD_INTERVAL_MS` schedules a flush for its end. */
  async function flushThrottled(): Promise<void> {
    clearTimeout(throttleTimeout);
    // The absolute value keeps a backwards clock correction from extending the interval.
    const remainingMs = UPLOAD_INTERVAL_MS - Math.abs(clock.getTime() - intervalStartMs);
    if (remainingMs <= 0) {
      intervalStartMs = clock.getTime();
      await flushQueues();
    } else if (!signal.aborted) {
      throttleTimeout = setTimeout(flushThrottled, remainingMs);
    }
  }

  return { flushQueues, flushThrottled };
}
