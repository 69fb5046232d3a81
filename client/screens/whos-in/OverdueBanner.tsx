import type { ReactElement } from "react";

import { useOwnMembership } from "@/hooks/use-lease";
import { usePresences } from "@/hooks/use-presences";
import { describeCheckInLocation } from "@/lib/presence";
import { truncateName } from "@/lib/text-wrapping";
import { useStackNavigation } from "@/navigation/stack";
import { HeaderBanner } from "@/screens/common/HeaderBanner";

interface OverdueBannerProps {
  /** Leaves out the user, whose own card says so, and always opens a hunter. */
  isOnWhosIn?: boolean;
}

/** Names whoever is overdue, wherever the list of hunters is out of view. */
export function OverdueBanner({
  isOnWhosIn = false,
}: OverdueBannerProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { userId } = useOwnMembership();
  const presences = usePresences().filter(
    ({ checkIn, isOverdue }) =>
      isOverdue && !(isOnWhosIn && checkIn.userId === userId),
  );
  const [firstPresence] = presences;
  if (!firstPresence) return null;
  const { checkIn, membership, stand } = firstPresence;

  function openHunter(): void {
    navigation.navigate("Hunter", { checkInId: checkIn.id });
  }

  function openWhosIn(): void {
    navigation.navigate("WhosIn");
  }

  if (presences.length > 1)
    return (
      <HeaderBanner
        tone="danger"
        icon="alert-circle"
        title={`${presences.length} hunters are overdue`}
        message={presences
          .map(({ membership }) => truncateName(membership.displayName))
          .join(", ")}
        onPress={isOnWhosIn ? openHunter : openWhosIn}
      />
    );

  if (checkIn.userId === userId)
    return (
      <HeaderBanner
        tone="danger"
        icon="alert-circle"
        title="You're overdue"
        message="Check out, or set a later time."
        onPress={openWhosIn}
      />
    );
  return (
    <HeaderBanner
      tone="danger"
      icon="alert-circle"
      title={`${truncateName(membership.displayName)} is overdue`}
      message={describeCheckInLocation(stand)}
      onPress={openHunter}
    />
  );
}
