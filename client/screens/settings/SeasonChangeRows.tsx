import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { useConfirm } from "@/hooks/use-confirm";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { preventLineBreaks } from "@/lib/text-wrapping";
import { formatDateWithYear } from "@/lib/time-format";
import { MenuRow } from "@/screens/common/MenuRow";
import { isFirstSeason, shiftSeason } from "@shared/rules/seasons";

import { formatSeasonDates } from "./settings-labels";

export function SeasonChangeRows(): ReactElement {
  const lease = useLease();
  const today = useToday();
  const memberships = useRecords("memberships");
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const nextSeason = shiftSeason(lease, 1);
  const previousSeason = shiftSeason(lease, -1);

  async function handleStartNext(): Promise<void> {
    const paragraphs = [
      today <= lease.seasonEnd &&
        `This season isn't over until ${formatDateWithYear(lease.seasonEnd)}. Corn and harvests until then still count toward ${preventLineBreaks(lease.season)}.`,
      "Dues, corn, harvest tallies, doe quotas and attendance restart for everyone.",
      "Members, stands, rules, history and unpaid balances stay.",
    ];
    const isConfirmed = await confirm({
      title: `Start ${nextSeason.season}?`,
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: "Start season",
    });
    if (!isConfirmed) return;
    await submitMutation(
      "lease.startNextSeason",
      { currentSeason: lease.season },
      `The ${nextSeason.season} season is on`,
    );
  }

  async function handleRestorePrevious(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Go back to ${previousSeason.season}?`,
      message: `Everyone returns to that season's dues and totals, ${formatSeasonDates(previousSeason)}. Anything recorded for ${preventLineBreaks(lease.season)} is kept.`,
      confirmLabel: "Switch back",
    });
    if (!isConfirmed) return;
    await submitMutation(
      "lease.restorePreviousSeason",
      { currentSeason: lease.season },
      `Back in the ${previousSeason.season} season`,
    );
  }

  return (
    <RowGroup>
      <MenuRow
        icon="play-forward"
        title="Start next season"
        summary={formatSeasonDates(nextSeason)}
        alert={today > lease.seasonEnd ? "Ready" : undefined}
        onPress={handleStartNext}
      />
      {!isFirstSeason(lease, memberships) && (
        <MenuRow
          icon="arrow-undo"
          tone="neutral"
          title={`Go back to ${previousSeason.season}`}
          summary={`If ${lease.season} started by mistake`}
          onPress={handleRestorePrevious}
        />
      )}
    </RowGroup>
  );
}
