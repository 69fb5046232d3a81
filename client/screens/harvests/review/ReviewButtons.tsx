import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { useStackNavigation } from "@/navigation/stack";
import type { Harvest, ReviewDecision } from "@shared/records/harvest";

/** Opens the review form. Renders nothing for a harvest that has no flag. */
export function ReviewButtons({
  harvest: { id, reviewStatus },
}: {
  harvest: Harvest;
}): ReactElement | null {
  const navigation = useStackNavigation();

  function openReviewForm(decision: ReviewDecision): void {
    navigation.navigate("ReviewHarvest", { harvestId: id, decision });
  }

  if (reviewStatus === "none") return null;
  if (reviewStatus !== "flagged")
    return (
      <Button
        label="Change review"
        icon="create-outline"
        variant="secondary"
        onPress={() => openReviewForm(reviewStatus)}
      />
    );
  return (
    <Columns minColumnWidth={120}>
      <Button
        label="Approve"
        icon="checkmark"
        onPress={() => openReviewForm("approved")}
      />
      <Button
        label="Uphold"
        icon="flag"
        variant="dangerTint"
        onPress={() => openReviewForm("upheld")}
      />
    </Columns>
  );
}
