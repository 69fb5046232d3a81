import { useEffect, useState, type ComponentType } from "react";

import type { SatelliteMapProps } from "@/adapters/map";
import { useLeasePreference } from "@/hooks/use-lease-preference";
import { useAdapters } from "@/hooks/use-services";

const READINESS_TIMEOUT_MS = 5000;

export interface SatelliteView {
  /** Null while the plain map is in use. */
  SatelliteMap: ComponentType<SatelliteMapProps> | null;
  /** False in a build with no key. */
  isAvailable: boolean;
  reportReady(): void;
  toggleView(): Promise<void>;
}

/** The satellite map draws no pin until it is ready, which may never happen with no signal. */
export function useSatelliteView(): SatelliteView {
  const { SatelliteMap, clock } = useAdapters();
  const [isPlainMapPreferred, setIsPlainMapPreferred] = useLeasePreference(
    "isPlainMapPreferred",
  );
  const [status, setStatus] = useState<"loading" | "ready" | "timedOut">(
    "loading",
  );
  const isAvailable = SatelliteMap !== null;
  const isShown = isAvailable && !isPlainMapPreferred && status !== "timedOut";
  const isLoading = isShown && status === "loading";

  useEffect(() => {
    if (isLoading)
      return clock.startTimer(
        () => setStatus("timedOut"),
        READINESS_TIMEOUT_MS,
      );
  }, [clock, isLoading]);

  return {
    SatelliteMap: isShown ? SatelliteMap : null,
    isAvailable,
    reportReady: () => setStatus("ready"),
    toggleView() {
      setStatus("loading");
      return setIsPlainMapPreferred(isShown);
    },
  };
}
