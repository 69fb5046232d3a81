import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { useIsLive } from "@/hooks/use-lease";

import { MapNotice } from "./MapNotice";
import type { SatelliteView } from "./use-satellite-view";

/** Offers the plain map while there is no signal, and the satellite view once there is. */
export function SatelliteNotice({
  satelliteView,
}: {
  satelliteView: SatelliteView;
}): ReactElement | null {
  const isLive = useIsLive();
  const isShown = satelliteView.SatelliteMap !== null;
  if (!satelliteView.isAvailable || (isShown && isLive)) return null;
  if (!isShown && !isLive)
    return (
      <MapNotice
        icon="cloud-offline"
        message="No satellite view without signal"
      />
    );
  return (
    <Button
      variant="floating"
      size="small"
      icon={isShown ? "map" : "earth"}
      label={isShown ? "Use the plain map" : "Use the satellite view"}
      onPress={satelliteView.toggleView}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start" },
});
