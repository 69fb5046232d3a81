import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { findOwnCheckIn, type OwnCheckIn } from "@/stores/own-check-in";

import { useUserServices } from "./use-services";

/** Returns the user's one open check-in, which can be on another lease than the one on screen. */
export function useOwnCheckIn(): OwnCheckIn | null {
  return useStore(useUserServices().leaseViewStore, useShallow(findOwnCheckIn));
}
