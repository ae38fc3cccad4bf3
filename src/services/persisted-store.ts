import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStoredValue, getUserKey } from './storage';
import type { UserContext } from './user-context';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Rejects when the read fails. Does nothing after a successful read. */
  loadState(): Promise<void>;
  /**
   * Publishes the new state, and resolves once it is stored. After a failed write, the state stays in memory.
   * Rejects, and changes nothing, while the stored state cannot be read.
   */
  updateState(getNextState: (state: State) => State): Promise<void>;
}

/** A store whose state is kept under the user's key `name`. */
export function createPersistedStore<State>(
  { storage, userId, signal }: Pick<UserContext, 'storage' | 'userId' | 'signal'>,
  name: string,
  schema: v.GenericSchema<unknown, State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  const storedState = createStoredValue(storage, getUserKey(userId, name), schema);
  let isLoaded = false;

  async function loadState(): Promise<void> {
    const state = await storedState.read();
    if (isLoaded) return;
    isLoaded = true;
    setState(state ?? initialState, true);
  }

  async function updateState(getNextState: (state: State) => State): Promise<void> {
    if (!isLoaded) await loadState();
    // The user's next session may already own the key.
    if (signal.aborted) return;
    setState(getNextState, true);
    await storedState.write(store.getState()).catch(console.error);
  }

  return { ...store, loadState, updateState };
}
