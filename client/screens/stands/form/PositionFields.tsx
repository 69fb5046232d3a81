import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Button } from "@/components/Button";
import { LabeledInput } from "@/components/form/LabeledInput";
import { formatDistanceAndDirection, sortByDistance } from "@/lib/geo";
import { parseCoordinates } from "@/lib/geo-parsing";
import type { Coordinate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";

import { LocationCapture } from "./LocationCapture";
import type { StandFormControl } from "./stand-form-values";
import { useLocationCapture } from "./use-location-capture";

/** Returns the distance from the nearest of `otherStands`, which exposes a mistyped digit in `text`. */
function buildPositionHint(
  text: string,
  otherStands: Stand[],
): string | undefined {
  const result = parseCoordinates(text);
  if ("error" in result) return "Paste from Google Maps, onX or a Garmin.";
  const nearestStand = sortByDistance(result.coordinate, otherStands)[0]?.point;
  return (
    nearestStand &&
    `${formatDistanceAndDirection(nearestStand, result.coordinate)} from ${nearestStand.name}`
  );
}

interface PositionFieldsProps {
  control: StandFormControl;
  otherStands: Stand[];
  onCapture: (position: Coordinate) => void;
}

export function PositionFields({
  control,
  otherStands,
  onCapture,
}: PositionFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "position" });
  const { captureKey, startCapture, stopCapture } = useLocationCapture({
    isInitiallyActive: value === "",
  });

  function handleChangeText(text: string): void {
    stopCapture();
    onChange(text);
  }

  return (
    <>
      <LabeledInput
        ref={ref}
        label="Coordinates"
        placeholder="Latitude, longitude"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        value={value}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        hint={buildPositionHint(value, otherStands)}
        error={error?.message}
      />
      {captureKey !== null && (
        <LocationCapture key={captureKey} onCapture={onCapture} />
      )}
      <Button
        label="Use my location"
        icon="locate"
        variant="secondary"
        onPress={startCapture}
      />
    </>
  );
}
