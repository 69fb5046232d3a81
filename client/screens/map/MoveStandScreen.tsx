import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { StandTile } from "@/components/StandTile";
import { SPACE } from "@/constants/theme";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useRecord } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { formatCoordinates, formatDistanceAndDirection } from "@/lib/geo";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MissingRecordState } from "@/screens/common/MissingRecordState";
import { LocationCapture } from "@/screens/stands/form/LocationCapture";
import { useLocationCapture } from "@/screens/stands/form/use-location-capture";
import { useConfirmPosition } from "@/screens/stands/use-confirm-position";
import type { Coordinate } from "@shared/records/base";
import type { Property } from "@shared/records/lease";
import type { Stand } from "@shared/records/stand";

import { EditorPanel } from "./EditorPanel";
import { LeaseMap } from "./LeaseMap";
import { MapNotice } from "./MapNotice";
import type { PinStatus } from "./pins/pin-status";
import { usePinMarkers } from "./pins/use-pin-markers";
import { usePinStatuses } from "./pins/use-pin-statuses";
import { useMapController } from "./use-map-controller";

interface PositionEditorProps {
  stand: Stand;
  property: Property;
}

/** Returns the stand at `position`, and a second pin that marks its saved position. */
function splitMovedStatus(
  status: PinStatus,
  position: Coordinate,
): PinStatus[] {
  return [
    { ...status, stand: { ...status.stand, ...position } },
    { ...status, stand: { ...status.stand, id: "origin", name: "Was here" } },
  ];
}

function PositionEditor({
  stand,
  property,
}: PositionEditorProps): ReactElement {
  const submitMutation = useSubmitMutation();
  const confirmPosition = useConfirmPosition();
  const statuses = usePinStatuses(property.id);
  const controller = useMapController({ property, initialFocus: stand });
  const [position, setPosition] = useState<Coordinate | null>(null);
  const { captureKey, startCapture, stopCapture } = useLocationCapture();
  const leaveScreen = useDiscardGuard(position !== null);

  const movedStatuses = statuses.flatMap((status) =>
    position && status.stand.id === stand.id
      ? splitMovedStatus(status, position)
      : status,
  );
  const markers = usePinMarkers(movedStatuses, controller.viewport, {
    selectedId: stand.id,
  });

  function handleMapPress(coordinate: Coordinate): void {
    stopCapture();
    setPosition(coordinate);
  }

  function handleCapture({ lat, lng }: Coordinate): void {
    setPosition({ lat, lng });
    controller.focusCoordinate({ lat, lng });
  }

  async function handleSave(): Promise<void> {
    if (!position || !(await confirmPosition(stand, position))) return;
    if (
      await submitMutation(
        "stand.update",
        { id: stand.id, ...position },
        `Moved ${stand.name}`,
      )
    )
      leaveScreen();
  }

  return (
    <>
      <LeaseMap
        controller={controller}
        boundary={property.boundary}
        markers={markers}
        onPress={handleMapPress}
        onLongPress={handleMapPress}
        header={
          captureKey !== null ? (
            <LocationCapture key={captureKey} onCapture={handleCapture} />
          ) : (
            <MapNotice
              icon={{ material: "gesture-tap" }}
              message="Tap where the pin belongs"
            />
          )
        }
      />
      <EditorPanel>
        <View style={styles.summary}>
          <StandTile type={stand.type} />
          <View style={styles.texts}>
            <AppText variant="heading" numberOfLines={2}>
              {stand.name}
            </AppText>
            <AppText variant="small" tone="secondary">
              {position
                ? `${formatDistanceAndDirection(stand, position)} from where it was`
                : formatCoordinates(stand)}
            </AppText>
          </View>
        </View>
        <Columns>
          <Button
            variant="secondary"
            label="Use my location"
            onPress={startCapture}
          />
          <Button
            label="Save position"
            isDisabled={!position}
            onPress={handleSave}
            style={styles.saveButton}
          />
        </Columns>
      </EditorPanel>
    </>
  );
}

export function MoveStandScreen({
  route,
}: ScreenProps<"MoveStand">): ReactElement {
  const stand = useRecord("stands", route.params.standId);
  const property = useRecord("properties", stand?.propertyId);
  return (
    <LeaseScreenLayout title="Move stand">
      {stand && property ? (
        <PositionEditor stand={stand} property={property} />
      ) : (
        <MissingRecordState
          illustration="map"
          title="That stand isn't on this lease"
        />
      )}
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  texts: { flex: 1 },
  saveButton: { flexGrow: 1 },
});
