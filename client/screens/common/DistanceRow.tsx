import type { ReactElement } from "react";
import { Linking } from "react-native";

import { MetadataRow } from "@/components/MetadataRow";
import { SplitRow } from "@/components/SplitRow";
import { TextLink } from "@/components/TextLink";
import { useLocation } from "@/hooks/use-location";
import { useServices } from "@/hooks/use-services";
import { formatDistanceAndDirection } from "@/lib/geo";
import type { LocationState } from "@/services/location-tracker";
import type { Coordinate } from "@shared/records/base";

function describeDistance(
  { permission, fix, isUnavailable }: LocationState,
  coordinate: Coordinate,
): string {
  if (permission === "undetermined") return "See how far you are";
  if (permission === "approximate") return "Precise location is off";
  if (permission === "denied" || isUnavailable) return "Location is off";
  return fix
    ? `${formatDistanceAndDirection(fix, coordinate)} from you`
    : "Finding your location…";
}

/** The distance and direction from the user to `coordinate`, or the way to enable them. */
export function DistanceRow({
  coordinate,
}: {
  coordinate: Coordinate;
}): ReactElement {
  const location = useLocation();
  const { requestLocationPermission } = useServices();
  const { permission } = location;
  const isPermissionMissing = permission !== null && permission !== "granted";
  const action =
    permission === "undetermined"
      ? { label: "Allow location", onPress: requestLocationPermission }
      : { label: "Open Settings", onPress: () => Linking.openSettings() };

  return (
    <SplitRow trailing={isPermissionMissing && <TextLink {...action} />}>
      <MetadataRow icon="navigate-outline">
        {describeDistance(location, coordinate)}
      </MetadataRow>
    </SplitRow>
  );
}
