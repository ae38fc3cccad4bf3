import { isActiveStatus, isScheduledStatus, JOURNEY_STATUSES, JourneySummarySchema, STAGES } from '@landau/domain';
import * as v from 'valibot';

const StageChangeSchema = v.object({
  request_id: v.string(),
  journey_id: v.string(),
  from_status: v.picklist(JOURNEY_STATUSES),
  to_status: v.picklist(STAGES),
  /** The version of the journey that this change applies to. */
  version: v.number(),
  occurred_at: v.number(),
  journey_updated_at: v.optional(v.number()),
  declaration: v.nullable(v.object({ rested: v.boolean(), unimpaired: v.boolean(), fit: v.boolean() })),
  /** Names the journey after the driver has lost access to it. */
  route: v.pick(JourneySummarySchema, ['pickup_address', 'dest_address']),
});
export type StageChange = v.InferOutput<typeof StageChangeSchema>;

const JourneyRevisionSchema = v.object({ id: v.string(), status: v.picklist(JOURNEY_STATUSES), version: v.number() });
export type JourneyRevision = v.InferOutput<typeof JourneyRevisionSchema>;

/** Stored as one value, so that a stage change and the start or end of tracking are a single write. */
export const StageStateSchema = v.object({
  /** Oldest first. */
  pendingChanges: v.optional(v.array(StageChangeSchema), []),
  /** The changes of the latest trip that the server has applied. */
  confirmedChanges: v.optional(v.array(StageChangeSchema), []),
  /** Changes that the server will never apply, kept until the driver dismisses them. */
  unrecordedChanges: v.optional(v.array(StageChangeSchema), []),
  /** The newest revision of each of the driver's journeys, from either a snapshot or a response. */
  serverRevisions: v.optional(v.array(JourneyRevisionSchema), []),
  /** The trip that this phone tracks. Only an action on this phone sets it, since the user can have other devices. */
  activeTrip: v.nullish(v.object({ journeyId: v.string(), startedAtMs: v.number() }), null),
});
export type StageState = v.InferOutput<typeof StageStateSchema>;
export type ActiveTrip = NonNullable<StageState['activeTrip']>;

export const EMPTY_STAGE_STATE = v.parse(StageStateSchema, {});

export function getJourneyChanges(changes: StageChange[], journeyId: string): StageChange[] {
  return changes.filter((change) => change.journey_id === journeyId);
}

export function findServerRevision(state: StageState, journeyId: string): JourneyRevision | undefined {
  return state.serverRevisions.find((revision) => revision.id === journeyId);
}

/** Returns `journey` with the status and version that it has once every queued change is applied. */
export function applyStageChanges<Revision extends JourneyRevision>(state: StageState, journey: Revision): Revision {
  if (!isScheduledStatus(journey.status)) return journey;

  const lastChange = getJourneyChanges(state.pendingChanges, journey.id).at(-1);
  if (lastChange) {
    const { to_status, version, occurred_at } = lastChange;
    return { ...journey, status: to_status, version: version + 1, status_changed_at: occurred_at };
  }

  // A response can arrive before the snapshot that contains its change.
  const revision = findServerRevision(state, journey.id);
  return revision && revision.version > journey.version ? { ...journey, ...revision } : journey;
}

export function listRunningJourneyIds(state: StageState): string[] {
  const revisions = state.serverRevisions.map((revision) => applyStageChanges(state, revision));
  return revisions.filter(({ status }) => isActiveStatus(status)).map(({ id }) => id);
}

export function hasOtherRunningTrip(state: StageState, journeyId: string): boolean {
  return listRunningJourneyIds(state).some((id) => id !== journeyId);
}

export function isTripStartPending(state: StageState, journeyId: string): boolean {
  return getJourneyChanges(state.pendingChanges, journeyId).some((change) => change.from_status === 'assigned');
}
