import { SECOND_MS, type Declaration, type Journey, type Stage } from '@landau/domain';

import { withTimeout } from '@/api-client/with-timeout';

import type { LocationFix, LocationScope } from '../location-service';
import { createTimeCorrection } from '../server-clock';
import type { UserContext } from '../user-context';
import { createPointQueue } from './point-queue';
import { createPointRecorder } from './point-recorder';
import { createStageQueue } from './stage-queue';
import type { JourneyRevision, StageState } from './stage-state';
import { dismissUnrecordedChanges, replaceServerRevisions, startTracking } from './stage-transitions';
import { createTracker } from './tracker';
import { createTripStore } from './trip-store';
import { createTripUploader } from './trip-uploader';

/** Android ends a background job after 15 s. */
const TASK_UPLOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** One user's stage queue, point queue and location tracking. A method rejects only when storage fails. */
export type TripEngine = ReturnType<typeof createTripEngine>;

/** A user must have at most one engine whose `signal` is not aborted, because an engine caches the stored queues. */
export function createTripEngine(userContext: UserContext) {
  const { clock, location, signal } = userContext;
  const store = createTripStore();
  const context = { ...userContext, store };
  const stageQueue = createStageQueue(context);
  const pointQueue = createPointQueue(context);
  const { flushQueues, flushThrottled } = createTripUploader(context, stageQueue, pointQueue);
  const recordPoints = createPointRecorder(context, pointQueue);
  const reconcileTracking = createTracker(context, recordFixes);
  const { readState, updateState } = stageQueue;
  const refreshTracking = () => readState().then(reconcileTracking);

  store.subscribe(({ stages }, previousState) => {
    // Reading the stored trip starts nothing: Android refuses to start its foreground service from a headless launch.
    if (!previousState.isLoaded || stages.activeTrip === previousState.stages.activeTrip) return;
    void reconcileTracking();
    if (stages.activeTrip === null) void flushQueues();
  });

  const unsubscribeFromClock = clock.onCorrection((correctionMs) => {
    if (correctionMs < 0) updateState((state) => correctQueuedTimes(state, correctionMs)).catch(console.error);
  });
  signal.addEventListener('abort', unsubscribeFromClock);

  /** Taps and points are corrected as one series, so that the points stay inside their trip. */
  async function correctQueuedTimes(state: StageState, correctionMs: number): Promise<StageState> {
    const pointTimes = (await pointQueue.readPoints()).map((point) => point.recorded_at);
    const tapTimes = state.pendingChanges.map((change) => change.occurred_at);
    const correctTime = createTimeCorrection([...pointTimes, ...tapTimes], clock.getTime(), correctionMs);
    await pointQueue.updatePoints((point) => ({ ...point, recorded_at: correctTime(point.recorded_at) }));
    const pendingChanges = state.pendingChanges.map((tap) => ({ ...tap, occurred_at: correctTime(tap.occurred_at) }));
    return { ...state, pendingChanges };
  }

  /** Updates outlive their trip when the process is killed before stopping them, or when an upload reports the end. */
  async function stopTrackingIfTripEnded(): Promise<void> {
    if (!signal.aborted && store.getState().stages.activeTrip === null) await reconcileTracking();
  }

  /** Stores the fixes that pass the sampling rule, then waits briefly for their upload. */
  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    if (signal.aborted) return;
    // Holding the stage queue's lock keeps a point from being recorded after the completion time.
    await stageQueue.runExclusive(({ activeTrip }) => (activeTrip ? recordPoints(fixes, activeTrip) : undefined));
    await stopTrackingIfTripEnded();

    // After a timeout the upload continues, and the queue keeps whatever it does not deliver.
    await withTimeout('recordFixes', flushThrottled(), TASK_UPLOAD_TIMEOUT_MS).catch(() => {});
    await stopTrackingIfTripEnded();
  }

  return {
    store,
    /** Reads the stored queues. It sends nothing and leaves location updates as they are. */
    loadQueues: () => Promise.all([readState(), pointQueue.readPoints()]),
    /** Sends both queues now, without waiting for a scheduled retry. Never rejects. */
    flushQueues,
    /** Resolves to null once the change is stored, or to why it is not allowed. Sending continues afterwards. */
    async changeStage(journey: Journey, toStatus: Stage, declaration?: Declaration) {
      const refusalReason = await stageQueue.enqueueChange(journey, toStatus, declaration);
      store.setState({ conflictingChange: undefined });
      void flushQueues();
      return refusalReason;
    },
    /** Makes this phone share the location of a trip that was started on another. A stage change does the same. */
    trackJourney: (journeyId: string) => updateState((state) => startTracking(state, journeyId, clock.getTime())),
    dismissUnrecordedChanges: (journeyId: string) => updateState((state) => dismissUnrecordedChanges(state, journeyId)),
    recordFixes,
    /** Takes the server-confirmed list of the user's journeys from `assigned` through `on_board`. */
    syncJourneys: (journeys: JourneyRevision[]) => updateState((state) => replaceServerRevisions(state, journeys)),
    /** Reads the permission, and starts or stops tracking. Call it at launch and on each return to the foreground. */
    refreshTracking,
    requestPermission: (scope: LocationScope) => location.requestPermission(scope).then(refreshTracking),
    /** Stops location updates. Call it once `signal` is aborted. The queues stay stored under the user. */
    stopTracking: reconcileTracking,
  };
}
