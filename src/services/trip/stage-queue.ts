import { getStageRefusalReason, type Declaration, type Journey, type Stage } from '@landau/domain';
import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid';

import { createStoredValue, getUserKey } from '../storage';
import {
  applyStageChanges,
  EMPTY_STAGE_STATE,
  hasOtherRunningTrip,
  StageStateSchema,
  type StageState,
} from './stage-state';
import { appendChange } from './stage-transitions';
import type { TripContext } from './trip-store';

export type StageQueue = ReturnType<typeof createStageQueue>;

export function createStageQueue({ userId, storage, clock, store, signal }: TripContext) {
  const storedState = createStoredValue(storage, getUserKey(userId, 'trip/stages'), StageStateSchema);
  const mutex = new Mutex();

  /** Runs `operation` on the stored state, which nothing else changes until `operation` has finished. */
  function runExclusive<Result>(operation: (state: StageState) => Result | Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!store.getState().isLoaded) {
        const [stages = EMPTY_STAGE_STATE] = await Promise.all([storedState.read(), clock.loadOffset()]);
        store.setState({ stages, isLoaded: true });
      }
      return operation(store.getState().stages);
    });
  }

  /** Publishes `stages` only after they are stored, so that the driver never sees a stage that a restart would lose. */
  async function writeState(stages: StageState): Promise<void> {
    if (signal.aborted || JSON.stringify(stages) === JSON.stringify(store.getState().stages)) return;
    await storedState.write(stages);
    store.setState({ stages });
  }

  return {
    runExclusive,
    readState: () => runExclusive((state) => state),
    updateState: (getNextState: (state: StageState) => StageState | Promise<StageState>) =>
      runExclusive(async (state) => writeState(await getNextState(state))),
    /** Resolves to null once the change is stored, or to why it is not allowed. */
    enqueueChange: (journey: Journey, toStatus: Stage, declaration: Declaration | null = null) =>
      runExclusive(async (state) => {
        if (signal.aborted) throw new Error(`enqueueChange: the trip engine of user ${userId} is stopped`);
        const currentJourney = applyStageChanges(state, journey);
        const occurredAtMs = clock.getTime();
        const hasActiveTrip = hasOtherRunningTrip(state, journey.id);
        const reason = getStageRefusalReason(currentJourney, { toStatus, declaration, occurredAtMs, hasActiveTrip });
        if (reason !== null) return reason;

        const change = {
          request_id: nanoid(),
          journey_id: journey.id,
          from_status: currentJourney.status,
          to_status: toStatus,
          version: currentJourney.version,
          occurred_at: occurredAtMs,
          journey_updated_at: journey.updated_at,
          declaration,
          route: { pickup_address: journey.pickup_address, dest_address: journey.dest_address },
        };
        await writeState(appendChange(state, journey, change));
        await clock.storeTime();
        return null;
      }),
  };
}
