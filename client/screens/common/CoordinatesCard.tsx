import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { useSharing } from "@/hooks/use-sharing";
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
  const { copyText, shareText } = useSharing();
  const coordinatesText = formatCoordinates(coordinate);
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${coordinatesText.replace(" ", "")}`;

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
          onPress={() => copyText(coordinatesText, "Coordinates copied")}
        />
        <Button
          label="Share"
          aria-label="Share coordinates"
          icon="share-outline"
          variant="secondary"
          onPress={() => shareText(`${name}: ${coordinatesText}\n${mapUrl}`)}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  coordinates: { fontVariant: ["tabular-nums"] },
});
