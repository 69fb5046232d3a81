import { useStore } from "zustand";

import { getLocalDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";

import { useLease } from "./use-lease";
import { useServices } from "./use-services";

/** The time for display. It lags the clock by up to 20 seconds. */
export function useNow(): Date {
  return useStore(useServices().nowStore);
}

/** Today in the lease's time zone. The conversion is slow on a phone, so call it per screen and not per row. */
export function useToday(): LocalDate {
  const { timeZone } = useLease();
  return useStore(useServices().nowStore, (now) => getLocalDate(now, timeZone));
}
