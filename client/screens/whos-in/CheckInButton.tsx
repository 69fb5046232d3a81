import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import type { Stand } from "@shared/records/stand";

import { CheckOutButton } from "./CheckOutButton";
import { useCheckIn } from "./use-check-in";

interface CheckInButtonProps {
  stand: Stand;
  hasIcon?: boolean;
}

/** Checks the user in at `stand`, or out if they are in it. */
export function CheckInButton({
  stand,
  hasIcon = false,
}: CheckInButtonProps): ReactElement {
  const ownCheckIn = useOwnCheckIn();
  const checkIn = useCheckIn();
  return ownCheckIn?.stand.id === stand.id ? (
    <CheckOutButton
      key={ownCheckIn.checkIn.id}
      ownCheckIn={ownCheckIn}
      hasIcon={hasIcon}
    />
  ) : (
    <Button
      variant="blaze"
      size="hero"
      label="Check in here"
      icon={hasIcon ? "log-in" : undefined}
      onPress={() => checkIn(stand)}
    />
  );
}
