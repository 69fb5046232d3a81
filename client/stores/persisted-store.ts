import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { JsonStorage } from "./json-storage";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Updates run one at a time. If the write fails, the promise rejects and the state is unchanged. */
  updateState(getNextState: (state: State) => State): Promise<void>;
}

/**
 * Opens a store whose state is on disk before any subscriber sees it, which zustand's `persist`
 * does not guarantee. Rejects if `key` cannot be read, so a failed read never looks like empty state.
 */
export async function openPersistedStore<State>(
  storage: JsonStorage,
  key: string,
  initialState: State,
): Promise<PersistedStore<State>> {
  const storedState = await storage.readValue<State>(key);
  const store = createStore<State>(() => storedState ?? initialState);
  const mutex = new Mutex();

  return {
    ...store,
    updateState: (getNextState) =>
      mutex.runExclusive(async () => {
        const nextState = getNextState(store.getState());
        if (nextState === store.getState()) return;
        await storage.writeValue(key, nextState);
        store.setState(nextState, true);
      }),
  };
}
