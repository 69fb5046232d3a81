import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useLease, useRecords } from "@/hooks/use-lease";
import { formatFlags } from "@/screens/harvests/harvest-labels";
import { useHarvestRule } from "@/screens/harvests/use-harvests";
import { formatCount } from "@shared/lib/number-format";
import type { HarvestFlag } from "@shared/records/harvest";
import { listQuotaDoes } from "@shared/rules/harvest-flags";

import type { HarvestDraft } from "./harvest-form";

interface RuleNoticeProps {
  draft: HarvestDraft;
  /** The flags that `draft` would receive. */
  flags: HarvestFlag[];
}

function formatRemainingDoes(quota: number, takenCount: number): string {
  if (quota === 0) return "No does may be taken.";
  return `${Math.max(quota - takenCount, 0)} of ${formatCount(quota, "doe")} left this season.`;
}

export function RuleNotice({
  draft,
  flags,
}: RuleNoticeProps): ReactElement | null {
  const rule = useHarvestRule();
  const does = listQuotaDoes(draft, useRecords("harvests"), useLease());
  if (!rule) return null;

  const { minPoints, doeQuotaPerMember } = rule;
  const message = [
    minPoints && `Whitetail bucks need ${minPoints} or more points.`,
    doeQuotaPerMember !== null &&
      formatRemainingDoes(doeQuotaPerMember, does.length),
  ]
    .filter(Boolean)
    .join("\n");
  if (message === "") return null;

  return flags.length > 0 ? (
    <Banner
      tone="warning"
      icon="flag"
      title={formatFlags(flags)}
      message={message}
    />
  ) : (
    <Banner tone="info" title="Lease rules" message={message} />
  );
}
