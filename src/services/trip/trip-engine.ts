import { SECOND_MS, type Declaration, type Journey, type Stage, type StageRefusalReason } from '@landau/domain';
import type { StoreApi } from 'zustand/vanilla';

import { withTimeout } from '@/api-client/with-timeout';

import type { LocationFix, LocationScope } from '../location-service';
import { createPointQueue } from './point-queue';
import { createPointRecorder } from './point-recorder';
import { createStageQueue } from './stage-queue';
import type { JourneyRevision } from './stage-state';
import { dismissUnrecordedChanges, rebaseChanges, replaceServerRevisions, startTracking } from './stage-transitions';
import { createTracker } from './tracker';
import { createTripStore, type TripDependencies, type TripState } from './trip-store';
import { createTripUploader } from './trip-uploader';

/** Android ends a background job after 15 s. */
const TASK_UPLOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** One user's stage queue, point queue and location tracking. A method rejects only when storage fails. */
export interface TripEngine {
  store: StoreApi<TripState>;
  /** Reads the stored queues. It sends nothing and leaves location updates as they are. */
  loadQueues(): Promise<void>;
  /** Sends both queues now, without waiting for a scheduled retry. Never rejects. */
  flushQueues(): Promise<void>;
  /** Resolves to null once the change is stored, or to why it is not allowed. Sending continues afterwards. */
  changeStage(journey: Journey, toStatus: Stage, declaration?: Declaration): Promise<StageRefusalReason | null>;
  /** Makes this phone share the location of a trip that was started on another. A stage change does the same. */
  trackJourney(journeyId: string): Promise<void>;
  /** Resumes the stage queue after a version conflict. */
  resumeStageQueue(): Promise<void>;
  dismissUnrecordedChanges(journeyId: string): Promise<void>;
  /** Stores the fixes that pass the sampling rule, then waits briefly for their upload. Needs no prior `load`. */
  recordFixes(fixes: LocationFix[]): Promise<void>;
  /** Takes the server-confirmed list of the user's journeys from `assigned` through `on_board`. */
  syncJourneys(journeys: readonly JourneyRevision[]): Promise<void>;
  /** Reads the permission, and starts or stops tracking. Call it at launch and on each return to the foreground. */
  refreshTracking(): Promise<void>;
  requestPermission(scope: LocationScope): Promise<void>;
  /** Stops location updates. Call it once `signal` is aborted. The queues stay stored under the user. */
  stopTracking(): Promise<void>;
}

/** A user must have at most one engine whose `signal` is not aborted, because an engine caches the stored queues. */
export function createTripEngine(dependencies: TripDependencies): TripEngine {
  const store = createTripStore();
  const context = { ...dependencies, store };
  const stageQueue = createStageQueue(context);
  const pointQueue = createPointQueue(context);
  const uploader = createTripUploader(context, stageQueue, pointQueue);
  const recordPoints = createPointRecorder(context, pointQueue);
  const reconcileTracking = createTracker(context, recordFixes);

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    // Reading the stored trip starts nothing: Android refuses to start its foreground service from a headless launch.
    if (!previousState.isLoaded || state.stages.activeTrip === previousState.stages.activeTrip) return;
    void reconcileTracking();
    if (state.stages.activeTrip === null) void uploader.flushQueues();
  });

  /** Updates outlive their trip when the process is killed before stopping them, or when an upload reports the end. */
  async function stopTrackingIfTripEnded(): Promise<void> {
    if (!context.signal.aborted && store.getState().stages.activeTrip === null) await reconcileTracking();
  }

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    if (context.signal.aborted) return;
    // Holding the stage queue's lock keeps a point from being recorded after the completion time.
    await stageQueue.runExclusive(async ({ activeTrip }) => {
      if (activeTrip) await recordPoints(fixes, activeTrip);
    });
    await stopTrackingIfTripEnded();

    // After a timeout the upload continues, and the queue keeps whatever it does not deliver.
    await withTimeout('recordFixes', uploader.flushThrottled(), TASK_UPLOAD_TIMEOUT_MS).catch(() => {});
    await stopTrackingIfTripEnded();
  }

  async function refreshTracking(): Promise<void> {
    await stageQueue.readState();
    await reconcileTracking();
  }

  context.signal.addEventListener('abort', unsubscribeFromStore);

  return {
    store,
    async loadQueues() {
      await Promise.all([stageQueue.readState(), pointQueue.readBatch()]);
    },
    flushQueues: uploader.flushQueues,
    async changeStage(journey, toStatus, declaration) {
      const refusalReason = await stageQueue.enqueueChange(journey, toStatus, declaration ?? null);
      void uploader.flushQueues();
      return refusalReason;
    },
    trackJourney: (journeyId) =>
      stageQueue.updateState((state) => startTracking(state, journeyId, dependencies.clock.getTime())),
    async resumeStageQueue() {
      await stageQueue.updateState(rebaseChanges);
      void uploader.flushQueues();
    },
    dismissUnrecordedChanges: (journeyId) =>
      stageQueue.updateState((state) => dismissUnrecordedChanges(state, journeyId)),
    recordFixes,
    async syncJourneys(journeys) {
      await stageQueue.updateState((state) => replaceServerRevisions(state, journeys));
      void uploader.flushQueues();
    },
    refreshTracking,
    async requestPermission(scope) {
      await dependencies.location.requestPermission(scope);
      await refreshTracking();
    },
    stopTracking: reconcileTracking,
  };
}
