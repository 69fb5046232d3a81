import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useMemberName } from "@/hooks/use-member-name";
import { formatDay } from "@/lib/time-format";

import { findHarvestWithSameTag, type HarvestDraft } from "./harvest-form";

export function TagWarning({
  draft,
}: {
  draft: HarvestDraft;
}): ReactElement | null {
  const harvests = useRecords("harvests");
  const otherHarvest = findHarvestWithSameTag(draft, harvests, useLease());
  const hunterName = useMemberName(otherHarvest?.userId ?? null);
  if (!otherHarvest) return null;

  return (
    <Banner
      tone="warning"
      title="This tag is already in the log"
      message={`${hunterName} used it on ${formatDay(otherHarvest.date)}. Check the number.`}
    />
  );
}
