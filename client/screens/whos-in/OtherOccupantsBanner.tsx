import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useOwnMembership } from "@/hooks/use-lease";
import { usePresences } from "@/hooks/use-presences";
import { describeOccupants } from "@/lib/hunter-names";
import type { Stand } from "@shared/records/stand";
import { isSharedStandType } from "@shared/rules/stand-types";

/** The first hunter at `stand` gets no confirmation, and neither does one who checks in with no signal. */
export function OtherOccupantsBanner({
  stand,
}: {
  stand: Stand;
}): ReactElement | null {
  const { userId } = useOwnMembership();
  const otherNames = usePresences()
    .filter(
      ({ checkIn }) =>
        checkIn.standId === stand.id && checkIn.userId !== userId,
    )
    .map(({ membership }) => membership.displayName);
  if (otherNames.length === 0 || isSharedStandType(stand.type)) return null;

  return (
    <Banner
      isOnBrand
      tone="warning"
      icon="people"
      title={`${describeOccupants(otherNames)} ${stand.name} too`}
    />
  );
}
