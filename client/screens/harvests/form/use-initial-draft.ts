import { useState } from "react";

import {
  useLease,
  useOwnMembership,
  useRecord,
  useRecords,
} from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useAdapters } from "@/hooks/use-services";
import { getInstant } from "@shared/lib/local-time";
import type { Sex } from "@shared/records/harvest";

import { findDefaultStandId, type HarvestDraft } from "./harvest-form";

/** A new harvest has no default sex, so that the hunter has to choose it. */
type InitialDraft = Omit<HarvestDraft, "sex"> & { sex?: Sex };

/** Returns the harvest `harvestId` as it was when the form opened, or the defaults of a new one. */
export function useInitialDraft(harvestId: string | undefined): InitialDraft {
  const harvest = useRecord("harvests", harvestId);
  const checkIns = useRecords("checkIns");
  const stands = useRecords("stands");
  const { userId } = useOwnMembership();
  const { timeZone } = useLease();
  const today = useToday();
  const { clock, createId } = useAdapters();

  const [initialDraft] = useState<InitialDraft>(
    () =>
      harvest ?? {
        id: createId(),
        userId,
        createdAt: clock.getNow().toISOString(),
        species: "whitetail",
        sex: undefined,
        points: null,
        spreadIn: null,
        weightLb: null,
        standId: findDefaultStandId(
          { checkIns, stands },
          userId,
          getInstant(today, "00:00", timeZone),
        ),
        date: today,
        tagNumber: "",
        mediaId: null,
      },
  );
  return initialDraft;
}
