import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { useIsPending } from "@/hooks/use-lease";
import { useAdapters } from "@/hooks/use-services";
import type { OwnCheckIn } from "@/stores/own-check-in";

import { useCheckOut } from "./use-check-out";

const DOUBLE_TAP_INTERVAL_MS = 500;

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
  const { clock } = useAdapters();
  const checkOut = useCheckOut();
  const isPending = useIsPending(ownCheckIn.checkIn.id);
  const [isTouchBlocked, setIsTouchBlocked] = useState(isPending);

  useEffect(
    () =>
      clock.startTimer(() => setIsTouchBlocked(false), DOUBLE_TAP_INTERVAL_MS),
    [clock],
  );

  return (
    <Button
      label="Check out"
      icon={hasIcon ? "log-out" : undefined}
      variant="blaze"
      size="hero"
      onPress={() => checkOut(ownCheckIn)}
      style={isTouchBlocked && styles.blocked}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: "none" },
});
