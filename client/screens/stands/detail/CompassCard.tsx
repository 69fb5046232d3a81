import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SplitRow } from "@/components/SplitRow";
import { DIRECTION_LABELS } from "@/screens/stands/attribute-labels";
import { CompassRose } from "@/screens/stands/CompassRose";
import {
  DIRECTION_ATTRIBUTES,
  listDirections,
  type DirectionAttributeName,
} from "@/screens/stands/direction-attributes";
import type { Stand } from "@shared/records/stand";
import { COMPASS_DIRECTIONS } from "@shared/records/stand-attributes";

const ROSE_DIAMETER = 136;

interface CompassCardProps {
  stand: Stand;
  attributeName: DirectionAttributeName;
}

export function CompassCard({
  stand,
  attributeName,
}: CompassCardProps): ReactElement | null {
  const directions = listDirections(stand.attributes[attributeName]);
  if (directions.length === 0) return null;
  const { label, caption, tone } = DIRECTION_ATTRIBUTES[attributeName];
  const directionNames = directions.map(
    (direction) => DIRECTION_LABELS[direction],
  );

  return (
    <Card accent={tone === "danger" ? tone : undefined}>
      <SplitRow
        trailing={
          <CompassRose
            standType={stand.type}
            attributeName={attributeName}
            directions={directions}
            diameter={ROSE_DIAMETER}
          />
        }
      >
        <View
          accessible
          role="group"
          aria-label={`${label}: ${directionNames.join(", ")}`}
        >
          <AppText variant="smallStrong" tone={tone}>
            {label}
          </AppText>
          <AppText variant="statistic">
            {directions.length === COMPASS_DIRECTIONS.length
              ? "All around"
              : directions.join(", ")}
          </AppText>
          <AppText variant="small" tone="secondary">
            {caption}
          </AppText>
        </View>
      </SplitRow>
    </Card>
  );
}
