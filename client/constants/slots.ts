import type { Slot } from "@shared/records/reservation";

export const SLOT_LABELS: Record<Slot, string> = {
  am: "Morning",
  pm: "Evening",
  all: "All day",
};
