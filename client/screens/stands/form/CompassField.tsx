import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useController } from "react-hook-form";

import { Card } from "@/components/Card";
import { FieldLayout } from "@/components/form/FieldLayout";
import { CompassRose } from "@/screens/stands/CompassRose";
import {
  DIRECTION_ATTRIBUTES,
  listDirections,
  type DirectionAttributeName,
} from "@/screens/stands/direction-attributes";
import type { StandType } from "@shared/records/stand";
import {
  COMPASS_DIRECTIONS,
  type CompassDirection,
} from "@shared/records/stand-attributes";

import type { StandFormControl } from "./stand-form-values";

// Gives each point a 58-point touch target, and fits a 320-point screen.
const ROSE_DIAMETER = 232;

interface CompassFieldProps {
  control: StandFormControl;
  standType: StandType;
  attributeName: DirectionAttributeName;
}

export function CompassField({
  control,
  standType,
  attributeName,
}: CompassFieldProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: `attributes.${attributeName}` });
  const { label, hint, isMultiple } = DIRECTION_ATTRIBUTES[attributeName];
  const directions = listDirections(value);

  function handlePressDirection(pressedDirection: CompassDirection): void {
    const wasSelected = directions.includes(pressedDirection);
    if (isMultiple)
      onChange(
        COMPASS_DIRECTIONS.filter((direction) =>
          direction === pressedDirection
            ? !wasSelected
            : directions.includes(direction),
        ),
      );
    else onChange(wasSelected ? null : pressedDirection);
  }

  return (
    <FieldLayout label={label} hint={hint}>
      <Card variant="outlined" style={styles.card}>
        <View role={isMultiple ? "group" : "radiogroup"} aria-label={label}>
          <CompassRose
            standType={standType}
            attributeName={attributeName}
            directions={directions}
            diameter={ROSE_DIAMETER}
            onPressDirection={handlePressDirection}
          />
        </View>
      </Card>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
});
