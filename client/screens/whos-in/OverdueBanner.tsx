import type { ReactElement } from "react";

import { useOwnMembership } from "@/hooks/use-lease";
import { usePresences } from "@/hooks/use-presences";
import { describeCheckInLocation } from "@/lib/presence";
import { truncateName } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import { HeaderBanner } from "@/screens/common/HeaderBanner";

/** Names whoever is overdue, for screens that do not list the hunters. */
export function OverdueBanner(): ReactElement | null {
  const navigation = useStackNavigation();
  const { userId } = useOwnMembership();
  const presences = usePresences().filter(({ isOverdue }) => isOverdue);
  const [firstPresence] = presences;
  if (!firstPresence) return null;

  if (presences.length > 1)
    return (
      <HeaderBanner
        tone="danger"
        icon="alert-circle"
        title={`${presences.length} hunters are overdue`}
        message={presences
          .map(({ membership }) => truncateName(membership.displayName))
          .join(", ")}
        onPress={() => navigation.navigate("WhosIn")}
      />
    );

  const { checkIn, membership, stand } = firstPresence;
  if (checkIn.userId === userId)
    return (
      <HeaderBanner
        tone="danger"
        icon="alert-circle"
        title="You're overdue"
        message="Check out, or set a later time."
        onPress={() => navigation.navigate("WhosIn")}
      />
    );
  return (
    <HeaderBanner
      tone="danger"
      icon="alert-circle"
      title={`${truncateName(membership.displayName)} is overdue`}
      message={describeCheckInLocation(stand)}
      onPress={() => navigation.navigate("Hunter", { checkInId: checkIn.id })}
    />
  );
}
