import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useIsPending } from "@/hooks/use-lease";
import type { OwnCheckIn } from "@/stores/own-check-in";

import { useCheckOut } from "./use-check-out";

interface CheckOutButtonProps {
  ownCheckIn: OwnCheckIn;
  hasIcon?: boolean;
}

/**
 * Appears where the user tapped to check in, so it ignores the second tap of a double tap.
 * Its `key` must be the check-in's id.
 */
export function CheckOutButton({
  ownCheckIn,
  hasIcon = false,
}: CheckOutButtonProps): ReactElement {
  const checkOut = useCheckOut();
  const guardStyle = useDoubleTapGuard(useIsPending(ownCheckIn.checkIn.id));

  return (
    <Button
      label="Check out"
      icon={hasIcon ? "log-out" : undefined}
      variant="blaze"
      size="hero"
      onPress={() => checkOut(ownCheckIn)}
      style={guardStyle}
    />
  );
}
