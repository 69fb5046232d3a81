import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { useAdapters } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { formatCoordinates } from "@/lib/geo";
import type { Coordinate } from "@shared/records/base";

import { DistanceRow } from "./DistanceRow";

interface CoordinatesCardProps {
  /** Precedes the coordinates in a shared message. */
  name: string;
  coordinate: Coordinate;
}

export function CoordinatesCard({
  name,
  coordinate,
}: CoordinatesCardProps): ReactElement {
  const { sharing } = useAdapters();
  const showToast = useToast();
  const coordinatesText = formatCoordinates(coordinate);
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${coordinatesText.replace(" ", "")}`;

  async function handleCopy(): Promise<void> {
    try {
      await sharing.copyText(coordinatesText);
      showToast({ message: "Coordinates copied" });
    } catch {
      showToast({ message: "Couldn't copy the coordinates.", tone: "danger" });
    }
  }

  async function handleShare(): Promise<void> {
    try {
      await sharing.shareText(`${name}: ${coordinatesText}\n${mapUrl}`);
    } catch {
      showToast({
        message: "Couldn't open sharing. Copy the coordinates instead.",
        tone: "danger",
      });
    }
  }

  return (
    <Card>
      <AppText selectable variant="heading" style={styles.coordinates}>
        {coordinatesText}
      </AppText>
      <DistanceRow coordinate={coordinate} />
      <Columns minColumnWidth={100}>
        <Button
          label="Copy"
          aria-label="Copy coordinates"
          icon="copy-outline"
          variant="secondary"
          onPress={handleCopy}
        />
        <Button
          label="Share"
          aria-label="Share coordinates"
          icon="share-outline"
          variant="secondary"
          onPress={handleShare}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  coordinates: { fontVariant: ["tabular-nums"] },
});
