import { getStageIndex } from '@landau/domain';

import {
  findServerRevision,
  getJourneyChanges,
  listRunningJourneyIds,
  type JourneyRevision,
  type StageChange,
  type StageState,
} from './stage-state';

function omitJourneyChanges(changes: StageChange[], journeyId: string): StageChange[] {
  return changes.filter((change) => change.journey_id !== journeyId);
}

/** Keeps a known revision that is newer than the one in `journeys`, and stops tracking a trip that has ended. */
export function replaceServerRevisions(state: StageState, journeys: readonly JourneyRevision[]): StageState {
  const serverRevisions = journeys.map(({ id, status, version }) => {
    const knownRevision = findServerRevision(state, id);
    return knownRevision && knownRevision.version >= version ? knownRevision : { id, status, version };
  });
  const nextState = { ...state, serverRevisions };
  const isTripRunning = listRunningJourneyIds(nextState).some((id) => id === state.activeTrip?.journeyId);
  return isTripRunning ? nextState : { ...nextState, activeTrip: null };
}

/** Without `revision`, the server has ended the journey's trip on this phone. */
export function setServerRevision(state: StageState, journeyId: string, revision?: JourneyRevision): StageState {
  const otherRevisions = state.serverRevisions.filter(({ id }) => id !== journeyId);
  if (revision) return replaceServerRevisions(state, [...otherRevisions, revision]);
  const confirmedChanges = omitJourneyChanges(state.confirmedChanges, journeyId);
  return replaceServerRevisions({ ...state, confirmedChanges }, otherRevisions);
}

export function startTracking(state: StageState, journeyId: string, startedAtMs: number): StageState {
  return state.activeTrip?.journeyId === journeyId ? state : { ...state, activeTrip: { journeyId, startedAtMs } };
}

export function dismissUnrecordedChanges(state: StageState, journeyId: string): StageState {
  return { ...state, unrecordedChanges: omitJourneyChanges(state.unrecordedChanges, journeyId) };
}

export function appendChange(state: StageState, journey: JourneyRevision, change: StageChange): StageState {
  const nextState = startTracking(dismissUnrecordedChanges(state, journey.id), journey.id, change.occurred_at);
  return setServerRevision({ ...nextState, pendingChanges: [...state.pendingChanges, change] }, journey.id, journey);
}

/** Makes `changes` the pending changes of the journey, on the version of `revision`. */
function rebaseChanges(state: StageState, revision: JourneyRevision, changes: StageChange[]): StageState {
  const pendingChanges = [
    ...changes.map((change, index) => ({ ...change, version: revision.version + index })),
    ...omitJourneyChanges(state.pendingChanges, revision.id),
  ];
  const revisions = state.serverRevisions.map((other) => (other.id === revision.id ? revision : other));
  return replaceServerRevisions({ ...state, pendingChanges }, revisions);
}

/** Returns the confirmed changes that took the journey of `change` to its `from_status`. */
function listPrecedingChanges(state: StageState, change: StageChange): StageChange[] {
  return getJourneyChanges(state.confirmedChanges, change.journey_id).filter(
    ({ from_status }) => getStageIndex(from_status) < getStageIndex(change.from_status),
  );
}

/** Removes the oldest pending `change`, which gave its journey `version`. */
export function confirmChange(state: StageState, change: StageChange, version: number): StageState {
  const { journey_id: id, to_status: status } = change;
  const nextState = { ...state, confirmedChanges: [...listPrecedingChanges(state, change), change] };
  return rebaseChanges(nextState, { id, status, version }, getJourneyChanges(state.pendingChanges, id).slice(1));
}

/** Continues from the server's `revision` after a version conflict of `change`, without the stages that it has. */
export function resolveConflict(state: StageState, change: StageChange, revision: JourneyRevision): StageState {
  const changes = getJourneyChanges(state.pendingChanges, revision.id);
  // Dispatch may not undo a trip once its passenger is on board, so the undone stages are sent again.
  if (changes.some(({ to_status }) => to_status === 'on_board')) {
    const createRepeat = (other: StageChange) => ({ ...other, request_id: `${other.request_id}-${revision.version}` });
    changes.unshift(...listPrecedingChanges(state, change).map(createRepeat));
  }
  const resumeIndex = changes.findIndex(({ from_status }) => from_status === revision.status);
  const laterChanges = changes.filter(({ to_status }) => getStageIndex(to_status) > getStageIndex(revision.status));
  return rebaseChanges(state, revision, resumeIndex === -1 ? laterChanges : changes.slice(resumeIndex));
}

/** Moves the pending changes of `journeyId` to `unrecordedChanges`, so that later trips are sent. */
export function rejectChanges(state: StageState, journeyId: string, revision?: JourneyRevision): StageState {
  const pendingChanges = omitJourneyChanges(state.pendingChanges, journeyId);
  const unrecordedChanges = [...state.unrecordedChanges, ...getJourneyChanges(state.pendingChanges, journeyId)];
  return setServerRevision({ ...state, pendingChanges, unrecordedChanges }, journeyId, revision);
}
