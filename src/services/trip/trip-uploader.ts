import { SECOND_MS } from '@landau/domain';

import { createRetryingTask } from '@/api-client/retry';

import type { PointQueue } from './point-queue';
import type { StageQueue } from './stage-queue';
import { isTripStartPending } from './stage-state';
import { markTripEnded } from './stage-transitions';
import type { TripContext } from './trip-store';

/** At motorway speed every fix is a point. This interval batches them and keeps the live position under 10 s old. */
const UPLOAD_INTERVAL_MS = 4 * SECOND_MS;

export interface TripUploader {
  /** Sends both queues now. Resolves when each is empty, blocked or waiting for a retry. */
  flushQueues(): Promise<void>;
  /** Flushes at most once per `UPLOAD_INTERVAL_MS`. A call inside the interval schedules a flush for its end. */
  flushThrottled(): Promise<void>;
}

export function createTripUploader(
  { callFunction, clock, signal }: TripContext,
  stageQueue: StageQueue,
  pointQueue: PointQueue,
): TripUploader {
  let lastFlushTimeMs = 0;
  let throttleTimeout: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(throttleTimeout));

  async function sendNextBatch(): Promise<boolean> {
    // The batch is read first, so that the state includes the start of every point in it.
    const batch = await pointQueue.readBatch();
    const state = await stageQueue.readState();
    const points = batch.filter((point) => !isTripStartPending(state, point.journey_id));
    if (points.length === 0) return false;

    const trip = state.activeTrip;
    const { ended_journey_ids } = await callFunction('ingestPoints', {
      points,
      tracking_started_at: trip?.startedAtMs,
    });
    // No listener runs in the background, so this response is what stops tracking there.
    if (trip && ended_journey_ids.includes(trip.journeyId)) {
      await stageQueue.updateState((currentState) =>
        currentState.activeTrip === trip ? markTripEnded(currentState, trip.journeyId) : currentState,
      );
    }
    await pointQueue.removePoints(points);
    return true;
  }

  async function sendNextChange(): Promise<boolean> {
    const wasSent = await stageQueue.sendNextChange();
    // A start releases the points that waited for it.
    if (wasSent) void flushPoints();
    return wasSent;
  }

  async function drainQueue(sendNext: () => Promise<boolean>): Promise<void> {
    while (!signal.aborted && (await sendNext()));
  }

  const flushPoints = createRetryingTask(() => drainQueue(sendNextBatch), signal);
  const flushStages = createRetryingTask(() => drainQueue(sendNextChange), signal);

  async function flushQueues(): Promise<void> {
    await flushStages();
    await flushPoints();
  }

  async function flushThrottled(): Promise<void> {
    clearTimeout(throttleTimeout);
    if (signal.aborted) return;
    // The absolute value keeps a backwards clock correction from extending the interval.
    const remainingMs = UPLOAD_INTERVAL_MS - Math.abs(clock.getTime() - lastFlushTimeMs);
    if (remainingMs > 0) {
      throttleTimeout = setTimeout(flushThrottled, remainingMs);
      return;
    }
    lastFlushTimeMs = clock.getTime();
    await flushQueues();
  }

  return { flushQueues, flushThrottled };
}
