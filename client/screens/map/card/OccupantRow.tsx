import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { MetadataRow } from "@/components/MetadataRow";
import { SplitRow } from "@/components/SplitRow";
import { TextLink } from "@/components/TextLink";
import { useOwnMembership } from "@/hooks/use-lease";
import { useElapsedLabel } from "@/hooks/use-time-labels";
import { getFirstName } from "@/lib/hunter-names";
import type { Presence } from "@/lib/presence";
import { truncateName } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";

export function OccupantRow({
  checkIn,
  membership,
  isOverdue,
}: Presence): ReactElement {
  const navigation = useStackNavigation();
  const isSelf = useOwnMembership().userId === checkIn.userId;
  const elapsedLabel = useElapsedLabel(checkIn.inAt);
  const subject = isSelf
    ? "You're"
    : `${truncateName(membership.displayName)} is`;
  const details = [
    isOverdue ? `in for ${elapsedLabel}` : elapsedLabel,
    checkIn.note,
  ];

  return (
    <SplitRow
      minContentWidth={160}
      trailing={
        isOverdue &&
        !isSelf && (
          <TextLink
            label={`Reach ${getFirstName(membership.displayName)}`}
            onPress={() =>
              navigation.navigate("Hunter", { checkInId: checkIn.id })
            }
          />
        )
      }
    >
      <MetadataRow
        icon={isOverdue ? "alert-circle" : "person-outline"}
        tone={isOverdue ? "danger" : "secondary"}
      >
        <AppText variant="smallStrong" tone={isOverdue ? "danger" : "default"}>
          {subject} {isOverdue ? "overdue" : "in"}
        </AppText>
        {` · ${details.filter(Boolean).join(" · ")}`}
      </MetadataRow>
    </SplitRow>
  );
}
