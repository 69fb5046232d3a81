import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Linking } from "react-native";

import { Banner } from "@/components/Banner";
import { useLocation } from "@/hooks/use-location";
import { formatDistance } from "@/lib/geo";
import type { Coordinate } from "@shared/records/base";

import { getPreciseFix, isRefinementOf, type PreciseFix } from "./precise-fix";

const SETTINGS_ACTION = {
  label: "Settings",
  onPress: () => Linking.openSettings(),
};

/** Reports the first precise fix and each refinement of it, and shows the accuracy or what prevents a fix. */
export function LocationCapture({
  onCapture,
}: {
  onCapture: (position: Coordinate) => void;
}): ReactElement | null {
  const location = useLocation();
  const [capturedFix, setCapturedFix] = useState<PreciseFix | null>(null);
  const preciseFix = getPreciseFix(location);
  if (preciseFix && (!capturedFix || isRefinementOf(preciseFix, capturedFix)))
    setCapturedFix(preciseFix);

  const reportCapture = useEffectEvent(onCapture);
  useEffect(() => {
    if (capturedFix) reportCapture(capturedFix);
  }, [capturedFix]);

  const { permission, fix, isUnavailable } = location;
  if (capturedFix)
    return (
      <Banner
        tone="success"
        icon="locate"
        title="Pinned at your location"
        message={`Accurate to ${formatDistance(capturedFix.accuracyMeters)}`}
      />
    );
  if (permission === "denied" || permission === "approximate" || isUnavailable)
    return (
      <Banner
        tone="warning"
        title={
          permission === "approximate"
            ? "Precise location is off"
            : "Location is off"
        }
        message="Turn it on, paste coordinates, or go back and long-press the map."
        action={SETTINGS_ACTION}
      />
    );
  if (permission !== "granted") return null;
  return (
    <Banner
      tone="info"
      icon="locate"
      title="Finding your location…"
      message={
        fix?.accuracyMeters
          ? `Only accurate to ${formatDistance(fix.accuracyMeters)} so far. Stand in the open for a moment.`
          : "GPS works without signal, but can take a minute or two."
      }
    />
  );
}
