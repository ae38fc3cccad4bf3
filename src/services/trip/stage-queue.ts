import {
  getStageRefusalReason,
  type Declaration,
  type Journey,
  type Stage,
  type StageRefusalReason,
} from '@landau/domain';
import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid';

import { RefusalError } from '@/api-client/errors';

import { createStoredValue, getUserKey } from '../storage';
import {
  applyStageChanges,
  EMPTY_STAGE_STATE,
  hasOtherRunningTrip,
  StageStateSchema,
  type StageChange,
  type StageState,
} from './stage-state';
import { appendChange, applyRefusal, clearEndedTrip, confirmChange } from './stage-transitions';
import type { TripContext } from './trip-store';

type StageTransition = (state: StageState) => StageState;

export interface StageQueue {
  /** Runs `operation` on the stored state, which does not change until `operation` has finished. */
  runExclusive<Result>(operation: (state: StageState) => Result | Promise<Result>): Promise<Result>;
  readState(): Promise<StageState>;
  updateState(transition: StageTransition): Promise<void>;
  enqueueChange(journey: Journey, toStatus: Stage, declaration: Declaration | null): Promise<StageRefusalReason | null>;
  /** Sends the oldest change. Resolves to false when there is none to send, and rejects when it must be retried. */
  sendNextChange(): Promise<boolean>;
}

export function createStageQueue({ userId, storage, clock, callFunction, store, signal }: TripContext): StageQueue {
  const storedState = createStoredValue(storage, getUserKey(userId, 'trip/stages'), StageStateSchema);
  const mutex = new Mutex();

  const runExclusive: StageQueue['runExclusive'] = (operation) =>
    mutex.runExclusive(async () => {
      if (!store.getState().isLoaded) {
        const [stages = EMPTY_STAGE_STATE] = await Promise.all([storedState.read(), clock.loadOffset()]);
        store.setState({ stages, isLoaded: true });
      }
      return operation(store.getState().stages);
    });

  const readState = () => runExclusive((state) => state);

  /** Publishes `state` only after it is stored, so that the driver never sees a stage that a restart would lose. */
  async function writeState(state: StageState): Promise<void> {
    const stages = clearEndedTrip(state);
    if (signal.aborted || JSON.stringify(stages) === JSON.stringify(store.getState().stages)) return;
    await storedState.write(stages);
    store.setState({ stages });
  }

  function updateState(transition: StageTransition): Promise<void> {
    return runExclusive((state) => writeState(transition(state)));
  }

  /** Resolves to the transition that records the server's answer. */
  async function sendChange(change: StageChange): Promise<StageTransition> {
    const { request_id, journey_id, to_status, version, occurred_at, declaration } = change;
    try {
      await callFunction('changeStage', { request_id, journey_id, to_status, version, occurred_at, declaration });
      return (state) => confirmChange(state, change);
    } catch (error) {
      // Authorisation can be restored, and the change is then still valid.
      if (!(error instanceof RefusalError) || error.reason === 'not_authorised') throw error;
      return (state) => applyRefusal(state, journey_id, error.details);
    }
  }

  return {
    runExclusive,
    readState,
    updateState,
    enqueueChange: (journey, toStatus, declaration) =>
      runExclusive(async (state) => {
        if (signal.aborted) throw new Error(`enqueueChange: the trip engine of user ${userId} is stopped`);
        const currentJourney = applyStageChanges(state, journey);
        const occurredAtMs = clock.getTime();
        const hasActiveTrip = hasOtherRunningTrip(state, journey.id);
        const reason = getStageRefusalReason(currentJourney, { toStatus, declaration, occurredAtMs, hasActiveTrip });
        if (reason !== null) return reason;

        const change: StageChange = {
          request_id: nanoid(),
          journey_id: journey.id,
          from_status: currentJourney.status,
          to_status: toStatus,
          version: currentJourney.version,
          occurred_at: occurredAtMs,
          declaration,
          route: { pickup_address: journey.pickup_address, dest_address: journey.dest_address },
        };
        await writeState(appendChange(state, journey, change));
        return null;
      }),
    async sendNextChange() {
      const { pendingChanges, isPaused } = await readState();
      const [change] = pendingChanges;
      if (!change || isPaused) return false;
      await updateState(await sendChange(change));
      return true;
    },
  };
}
