import { useEffect, useRef } from "react";
import { Linking } from "react-native";

import { useConfirm } from "@/hooks/use-confirm";
import { useLocation } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { Coordinate } from "@shared/records/base";

/** Returns a function that asks for the location permission if needed, and passes the next fix to `onFix`. */
export function useRequestFix(
  onFix: (fix: Coordinate) => void,
): () => Promise<void> {
  const { fix, isUnavailable } = useLocation();
  const { requestLocationPermission } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const isWaitingForFix = useRef(false);

  useEffect(() => {
    if (!fix || !isWaitingForFix.current) return;
    isWaitingForFix.current = false;
    onFix(fix);
  }, [fix, onFix]);

  return async () => {
    if (fix) return onFix(fix);
    isWaitingForFix.current = true;
    const permission = await requestLocationPermission();
    if (permission !== "denied" && !isUnavailable)
      return showToast({ message: "Finding your location…" });
    const isConfirmed = await confirm({
      title: "Location is off",
      message:
        "Turn it on in Settings to see yourself on the map. Everything else works without it.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await Linking.openSettings();
  };
}
