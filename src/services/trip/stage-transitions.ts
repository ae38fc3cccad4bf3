import { getStageIndex, type JourneyStatus } from '@landau/domain';

import {
  findActiveJourneyId,
  findServerRevision,
  getConflictingChange,
  getJourneyChanges,
  type JourneyRevision,
  type StageChange,
  type StageState,
} from './stage-state';

function omitJourneyChanges(changes: StageChange[], journeyId: string): StageChange[] {
  return changes.filter((change) => change.journey_id !== journeyId);
}

function getNewerRevision(state: StageState, { id, status, version }: JourneyRevision): JourneyRevision {
  const knownRevision = findServerRevision(state, id);
  return knownRevision && knownRevision.version >= version ? knownRevision : { id, status, version };
}

export function appendChange(state: StageState, journey: JourneyRevision, change: StageChange): StageState {
  const { id, status, version } = journey;
  return {
    ...state,
    pendingChanges: [...state.pendingChanges, change],
    trackedJourneyId: id,
    serverRevisions: findServerRevision(state, id)
      ? state.serverRevisions
      : [...state.serverRevisions, { id, status, version }],
  };
}

export function confirmChange(state: StageState, change: StageChange): StageState {
  const revision = { id: change.journey_id, status: change.to_status, version: change.version + 1 };
  return {
    ...state,
    pendingChanges: state.pendingChanges.filter(({ request_id }) => request_id !== change.request_id),
    serverRevisions: state.serverRevisions.map((knownRevision) =>
      knownRevision.id === revision.id ? getNewerRevision(state, revision) : knownRevision,
    ),
  };
}

/** Moves the pending changes of `journeyId` to `unrecordedChanges`, so that later trips are sent. */
export function rejectChanges(state: StageState, journeyId: string): StageState {
  return {
    ...state,
    isPaused: false,
    pendingChanges: omitJourneyChanges(state.pendingChanges, journeyId),
    unrecordedChanges: [...state.unrecordedChanges, ...getJourneyChanges(state.pendingChanges, journeyId)],
  };
}

export function dismissUnrecordedChanges(state: StageState, journeyId: string): StageState {
  return { ...state, unrecordedChanges: omitJourneyChanges(state.unrecordedChanges, journeyId) };
}

/** A paused queue cannot resume on a journey that is no longer the driver's to drive. */
function rejectOrphanedConflict(state: StageState): StageState {
  const [change] = state.pendingChanges;
  if (!state.isPaused || !change || findServerRevision(state, change.journey_id)) return state;
  return rejectChanges(state, change.journey_id);
}

export function pauseOnConflict(state: StageState): StageState {
  return rejectOrphanedConflict({ ...state, isPaused: true });
}

export function replaceServerRevisions(state: StageState, journeys: readonly JourneyRevision[]): StageState {
  const serverRevisions = journeys.map((journey) => getNewerRevision(state, journey));
  return rejectOrphanedConflict({ ...state, serverRevisions });
}

function skipAppliedChanges(changes: StageChange[], serverStatus: JourneyStatus): StageChange[] {
  const resumeIndex = changes.findIndex((change) => change.from_status === serverStatus);
  if (resumeIndex !== -1) return changes.slice(resumeIndex);
  return changes.filter((change) => getStageIndex(change.to_status) > getStageIndex(serverStatus));
}

/** Resumes a paused queue on the server's version of the journey, without the stages that the server has. */
export function rebaseChanges(state: StageState): StageState {
  const conflictingChange = getConflictingChange(state);
  const revision = conflictingChange && findServerRevision(state, conflictingChange.journey_id);
  if (!revision) return state;

  const remainingChanges = skipAppliedChanges(getJourneyChanges(state.pendingChanges, revision.id), revision.status);
  return {
    ...state,
    isPaused: false,
    pendingChanges: [
      ...remainingChanges.map((change, index) => ({ ...change, version: revision.version + index })),
      ...omitJourneyChanges(state.pendingChanges, revision.id),
    ],
  };
}

/** Derives `activeTrip` from the rest of `state`. A trip that was not active before starts at `nowMs`. */
export function updateActiveTrip(state: StageState, nowMs: number): StageState {
  const journeyId = findActiveJourneyId(state);
  if (journeyId === state.activeTrip?.journeyId) return state;
  return { ...state, activeTrip: journeyId === state.trackedJourneyId ? { journeyId, startedAtMs: nowMs } : null };
}

/** Records that the server ended the trip. The mark lasts until a newer revision of the journey replaces it. */
export function markTripEnded(state: StageState, journeyId: string): StageState {
  return {
    ...state,
    serverRevisions: state.serverRevisions.map((revision) =>
      revision.id === journeyId ? { ...revision, hasTripEnded: true } : revision,
    ),
  };
}
