import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getCurrentSlot, type CurrentSlot } from "@/lib/current-slot";

import { useLease } from "./use-lease";
import { useServices } from "./use-services";

export function useCurrentSlot(): CurrentSlot {
  const { timeZone } = useLease();
  return useStore(
    useServices().nowStore,
    useShallow((now) => getCurrentSlot(now, timeZone)),
  );
}
