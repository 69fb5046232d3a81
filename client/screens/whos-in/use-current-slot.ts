import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useLease } from "@/hooks/use-lease";
import { useServices } from "@/hooks/use-services";

import { getCurrentSlot, type CurrentSlot } from "./current-reservations";

export function useCurrentSlot(): CurrentSlot {
  const { timeZone } = useLease();
  return useStore(
    useServices().nowStore,
    useShallow((now) => getCurrentSlot(now, timeZone)),
  );
}
