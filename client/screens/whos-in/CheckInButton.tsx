import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import type { Stand } from "@shared/records/stand";

import { useCheckIn } from "./use-check-in";
import { useCheckOut } from "./use-check-out";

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
  const checkOut = useCheckOut();
  return ownCheckIn?.stand.id === stand.id ? (
    <Button
      variant="blaze"
      size="hero"
      label="Check out"
      icon={hasIcon ? "log-out-outline" : undefined}
      onPress={() => checkOut(ownCheckIn)}
    />
  ) : (
    <Button
      variant="blaze"
      size="hero"
      label="Check in here"
      icon={hasIcon ? "log-in-outline" : undefined}
      onPress={() => checkIn(stand)}
    />
  );
}
