import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useOwnCheckIn } from "@/hooks/use-own-check-in";
import { useCheckIn } from "@/screens/whos-in/use-check-in";
import { useCheckOut } from "@/screens/whos-in/use-check-out";
import type { Stand } from "@shared/records/stand";

/** Checks the user in at `stand`, or out if they are in it. */
export function CheckInButton({ stand }: { stand: Stand }): ReactElement {
  const ownCheckIn = useOwnCheckIn();
  const checkIn = useCheckIn();
  const checkOut = useCheckOut();
  return ownCheckIn?.stand.id === stand.id ? (
    <Button
      variant="blaze"
      size="hero"
      label="Check out"
      onPress={() => checkOut(ownCheckIn)}
    />
  ) : (
    <Button
      variant="blaze"
      size="hero"
      label="Check in here"
      onPress={() => checkIn(stand)}
    />
  );
}
