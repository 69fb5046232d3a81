import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MetadataRow } from "@/components/MetadataRow";
import { SPACE } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { useSharing } from "@/hooks/use-sharing";
import { formatCoordinates } from "@/lib/geo";
import type { LocationState } from "@/services/location-tracker";

import type { EmergencyPosition } from "./emergency";

function LocationStatusBanner({
  permission,
  fix,
  isUnavailable,
}: LocationState): ReactElement | null {
  const { requestLocationPermission } = useServices();

  if (permission === "undetermined")
    return (
      <Banner
        tone="warning"
        title="Get your exact position"
        action={{ label: "Allow location", onPress: requestLocationPermission }}
      />
    );
  if (permission === "denied" || permission === "approximate")
    return (
      <Banner
        tone="warning"
        title={
          permission === "denied"
            ? "Location is off"
            : "Precise location is off"
        }
        action={{
          label: "Open Settings",
          onPress: () => Linking.openSettings(),
        }}
      />
    );
  if (isUnavailable)
    return (
      <Banner
        tone="warning"
        title="Location is off for this phone"
        message="Turn it on in the phone's settings. GPS works with no signal."
      />
    );
  if (fix) return null;
  return (
    <Banner
      icon="locate"
      title="Finding your location…"
      message="GPS works with no signal. Open sky helps."
    />
  );
}

interface DegreesRowProps {
  label: string;
  degrees: number;
}

function DegreesRow({ label, degrees }: DegreesRowProps): ReactElement {
  return (
    <View accessible style={styles.degreesRow}>
      <AppText tone="secondary">{label}</AppText>
      <AppText
        variant="display"
        maxFontSizeMultiplier={1.3}
        style={styles.degrees}
      >
        {degrees.toFixed(5)}
      </AppText>
    </View>
  );
}

interface OwnPositionCardProps {
  position: EmergencyPosition | null;
  location: LocationState;
  /** The text that Share sends. */
  message: string;
}

export function OwnPositionCard({
  position,
  location,
  message,
}: OwnPositionCardProps): ReactElement {
  const { copyText, shareText } = useSharing();

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="heading">
          Where you are
        </AppText>
        {position && (
          <MetadataRow
            icon={position.isPrecise ? "locate" : "warning"}
            tone={position.isPrecise ? "success" : "warning"}
          >
            {position.sourceDescription}
          </MetadataRow>
        )}
      </View>
      {position && (
        <View>
          <DegreesRow label="Latitude" degrees={position.coordinate.lat} />
          <DegreesRow label="Longitude" degrees={position.coordinate.lng} />
        </View>
      )}
      <LocationStatusBanner {...location} />
      {position && (
        <Columns minColumnWidth={100}>
          <Button
            label="Copy"
            aria-label="Copy my coordinates"
            icon="copy-outline"
            variant="secondary"
            onPress={() =>
              copyText(
                formatCoordinates(position.coordinate),
                "Coordinates copied",
              )
            }
          />
          <Button
            label="Share"
            aria-label="Share my location"
            icon="share-outline"
            variant="secondary"
            onPress={() => shareText(message)}
          />
        </Columns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  degreesRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  degrees: { fontVariant: ["tabular-nums"] },
});
