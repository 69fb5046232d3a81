import { useState } from "react";

import { useServices } from "@/hooks/use-services";

interface LocationCaptureControls {
  /** The `key` of a `LocationCapture`, so that each start discards the previous fix. Null while stopped. */
  captureKey: number | null;
  startCapture(): Promise<void>;
  stopCapture(): void;
}

export function useLocationCapture({
  isInitiallyActive = false,
} = {}): LocationCaptureControls {
  const { requestLocationPermission } = useServices();
  const [captureKey, setCaptureKey] = useState(isInitiallyActive ? 0 : null);

  return {
    captureKey,
    async startCapture() {
      setCaptureKey((captureKey ?? 0) + 1);
      await requestLocationPermission();
    },
    stopCapture: () => setCaptureKey(null),
  };
}
