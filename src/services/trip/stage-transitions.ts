import { getStageIndex, isScheduledStatus, type JourneyStatus, type Refusal } from '@landau/domain';

import {
  findServerRevision,
  getConflictingChange,
  getJourneyChanges,
  isTripRunning,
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
  const pendingChanges = [...state.pendingChanges, change];
  const serverRevisions = findServerRevision(state, id)
    ? state.serverRevisions
    : [...state.serverRevisions, { id, status, version }];
  return startTracking({ ...state, pendingChanges, serverRevisions }, id, change.occurred_at);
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
function rejectChanges(state: StageState, journeyId: string): StageState {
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

/** A paused queue cannot resume on a journey that is no longer the driver's, or whose start dispatch has undone. */
function rejectOrphanedConflict(state: StageState): StageState {
  const [change] = state.pendingChanges;
  if (!state.isPaused || !change) return state;
  const revision = findServerRevision(state, change.journey_id);
  const isStartUndone = revision?.status === 'assigned' && change.from_status !== 'assigned';
  return !revision || isStartUndone ? rejectChanges(state, change.journey_id) : state;
}

/** No listener runs in the background, so the refusal alone has to show whether the trip has ended. */
export function applyRefusal(state: StageState, journeyId: string, { reason, status }: Refusal): StageState {
  const hasEnded = reason === 'not_assignee' || (status !== undefined && !isScheduledStatus(status));
  if (hasEnded) return markTripEnded(rejectChanges(state, journeyId), journeyId);
  if (reason === 'version_conflict') return rejectOrphanedConflict({ ...state, isPaused: true });
  return rejectChanges(state, journeyId);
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

function setHasTripEnded(state: StageState, journeyId: string, hasTripEnded: boolean): StageState {
  return {
    ...state,
    serverRevisions: state.serverRevisions.map((revision) =>
      revision.id === journeyId ? { ...revision, hasTripEnded } : revision,
    ),
  };
}

/** Records that the server ended the trip. The mark lasts until a newer revision, or until `startTracking`. */
export function markTripEnded(state: StageState, journeyId: string): StageState {
  return setHasTripEnded(state, journeyId, true);
}

export function startTracking(state: StageState, journeyId: string, nowMs: number): StageState {
  if (state.activeTrip?.journeyId === journeyId) return state;
  return { ...setHasTripEnded(state, journeyId, false), activeTrip: { journeyId, startedAtMs: nowMs } };
}

export function clearEndedTrip(state: StageState): StageState {
  return state.activeTrip && !isTripRunning(state, state.activeTrip.journeyId) ? { ...state, activeTrip: null } : state;
}
