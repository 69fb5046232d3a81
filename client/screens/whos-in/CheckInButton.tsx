import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useLeaseView } from "@/hooks/use-lease";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import type { Stand } from "@shared/records/stand";

import { CheckOutButton } from "./CheckOutButton";
import { useCheckIn } from "./use-check-in";

interface CheckInButtonProps {
  stand: Stand;
  hasIcon?: boolean;
}

function CheckInHereButton({
  stand,
  hasIcon,
}: CheckInButtonProps): ReactElement {
  const checkIn = useCheckIn();
  const hasPendingCheckOut = useLeaseView(({ records, pendingIds }) =>
    records.checkIns.some(
      ({ id, standId }) => standId === stand.id && pendingIds.has(id),
    ),
  );
  const guardStyle = useDoubleTapGuard(hasPendingCheckOut);
  return (
    <Button
      variant="blaze"
      size="hero"
      label="Check in here"
      icon={hasIcon ? "log-in" : undefined}
      onPress={() => checkIn(stand)}
      style={guardStyle}
    />
  );
}

/** Checks the user in at `stand`, or out if they are in it. */
export function CheckInButton({
  stand,
  hasIcon = false,
}: CheckInButtonProps): ReactElement {
  const ownCheckIn = useOwnCheckIn();
  return ownCheckIn?.stand.id === stand.id ? (
    <CheckOutButton
      key={ownCheckIn.checkIn.id}
      ownCheckIn={ownCheckIn}
      hasIcon={hasIcon}
    />
  ) : (
    <CheckInHereButton stand={stand} hasIcon={hasIcon} />
  );
}
