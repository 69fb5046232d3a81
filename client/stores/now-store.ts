import { createStore } from "zustand/vanilla";

import type { Adapters } from "@/adapters/adapters";
import type { CancelTimer } from "@/adapters/clock";
import type { Unsubscribe } from "@/adapters/lifecycle";

import type { ReadonlyStore } from "./persisted-store";

const TICK_INTERVAL_MS = 20_000;

/** The time that screens display. One timer serves them all. */
export interface NowStore extends ReadonlyStore<Date> {
  startTicking(): Unsubscribe;
}

export function createNowStore({ clock, lifecycle }: Adapters): NowStore {
  const store = createStore(() => clock.getNow());
  let cancelTimer: CancelTimer | undefined;

  function updateNow(): void {
    cancelTimer?.();
    store.setState(clock.getNow(), true);
    cancelTimer = clock.startTimer(updateNow, TICK_INTERVAL_MS);
  }

  return {
    ...store,
    startTicking() {
      updateNow();
      const unsubscribe = lifecycle.subscribeToForeground(updateNow);
      return () => {
        unsubscribe();
        cancelTimer?.();
      };
    },
  };
}
