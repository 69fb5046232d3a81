import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useLeaseId } from "@/hooks/use-services";

import { CheckedInCard } from "./CheckedInCard";
import { CheckedOutCard } from "./CheckedOutCard";
import { useCheckOut } from "./use-check-out";

interface CheckInPanelProps {
  onChooseStand: () => void;
}

/** The user's own status, with the controls that change it. */
export function CheckInPanel({
  onChooseStand,
}: CheckInPanelProps): ReactElement {
  const leaseId = useLeaseId();
  const ownCheckIn = useOwnCheckIn();
  const checkOut = useCheckOut();

  if (ownCheckIn?.lease.id === leaseId)
    return <CheckedInCard ownCheckIn={ownCheckIn} onMove={onChooseStand} />;
  return (
    <>
      <CheckedOutCard onCheckIn={onChooseStand} />
      {ownCheckIn && (
        <Banner
          tone="info"
          title={`You're checked in on ${ownCheckIn.lease.name}`}
          message={ownCheckIn.stand.name}
          action={{ label: "Check out", onPress: () => checkOut(ownCheckIn) }}
        />
      )}
    </>
  );
}
