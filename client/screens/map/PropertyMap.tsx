import { useDeferredValue, useState, type ReactElement } from "react";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { useBottomInset } from "@/hooks/use-content-inset";
import { useCanManage, useIsManager, useRecords } from "@/hooks/use-lease";
import { useToast } from "@/hooks/use-toast";
import { useStackNavigation } from "@/navigation/stack";
import { findRecord } from "@shared/lib/record-lookup";
import type { Coordinate } from "@shared/records/base";
import type { Property } from "@shared/records/lease";
import type { Stand, StandType } from "@shared/records/stand";

import { PinCard } from "./card/PinCard";
import { LeaseMap } from "./LeaseMap";
import { MapHeader } from "./MapHeader";
import { MapOptionsSheet } from "./MapOptionsSheet";
import type { PinCluster } from "./pins/pin-layout";
import { isPinVisible, type PinStatus } from "./pins/pin-status";
import { usePinMarkers } from "./pins/use-pin-markers";
import { usePinStatuses } from "./pins/use-pin-statuses";
import { StandListSheet } from "./StandListSheet";
import { useMapController } from "./use-map-controller";

/** Below this zoom one touch target covers more than a quarter of a mile. */
const MIN_PRECISE_ZOOM = 12;

type Sheet =
  { type: "list" | "options" } | { type: "cluster"; standIds: string[] };

interface PropertyMapProps {
  property: Property;
  /** The map shows this stand whenever the object's identity changes. */
  focusRequest: { standId?: string } | undefined;
}

function findStand(
  statuses: PinStatus[],
  standId: string | undefined,
): Stand | undefined {
  return statuses.find(({ stand }) => stand.id === standId)?.stand;
}

export function PropertyMap({
  property,
  focusRequest,
}: PropertyMapProps): ReactElement {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const canManage = useCanManage();
  const showToast = useToast();
  const bottomInset = useBottomInset();
  const statuses = usePinStatuses(property.id);
  const requestedStand = findStand(statuses, focusRequest?.standId);
  const controller = useMapController({
    property,
    bottomInset,
    initialFocus: requestedStand,
  });
  const [handledRequest, setHandledRequest] = useState(focusRequest);
  const stands = useRecords("stands");
  const [knownStands, setKnownStands] = useState(stands);
  const [selectedId, setSelectedId] = useState(requestedStand?.id);
  const [filterTypes, setFilterTypes] = useState<StandType[]>([]);
  const [sheet, setSheet] = useState<Sheet | null>(null);

  function showStand(stand: Stand): void {
    setSheet(null);
    if (stand.id === selectedId) return;
    setSelectedId(stand.id);
    controller.focusCoordinate(stand);
  }

  function handlePinPress({ top, covered }: PinCluster): void {
    if (covered.length === 0) setSelectedId(top.stand.id);
    else
      setSheet({
        type: "cluster",
        standIds: [top, ...covered].map(({ stand }) => stand.id),
      });
  }

  function handleLongPress(position: Coordinate): void {
    if (!canManage) return;
    void impactAsync(ImpactFeedbackStyle.Medium);
    navigation.navigate("StandForm", { position });
    if (controller.viewport && controller.viewport.zoom < MIN_PRECISE_ZOOM)
      showToast({
        tone: "warning",
        message: "The map was zoomed far out. Check the coordinates.",
      });
  }

  if (focusRequest !== handledRequest) {
    setHandledRequest(focusRequest);
    if (requestedStand) showStand(requestedStand);
  }

  // Pasted coordinates can put a new stand outside the view.
  if (stands.length !== knownStands.length) {
    setKnownStands(stands);
    const newStatus = statuses.find(
      ({ stand }) => !findRecord(knownStands, stand.id),
    );
    if (newStatus && canManage && controller.viewport) {
      const { lat, lng } = newStatus.stand;
      controller.requestCamera({
        center: { lat, lng },
        zoom: controller.viewport.zoom,
      });
    }
  }

  const selectedStand = findStand(statuses, selectedId);
  // Deferred after the first layout, so that a stand's card shows before the pins around it mount.
  const pinViewport =
    useDeferredValue(controller.viewport) ?? controller.viewport;
  const markers = usePinMarkers(statuses, pinViewport, {
    filterTypes,
    selectedId,
    onPress: handlePinPress,
  });

  return (
    <>
      <LeaseMap
        controller={controller}
        boundary={property.boundary}
        markers={markers}
        onPress={() => setSelectedId(undefined)}
        onLongPress={handleLongPress}
        header={
          !selectedStand && (
            <MapHeader
              hasStands={statuses.some((status) => isPinVisible(status))}
              filterTypes={filterTypes}
              onClearFilter={() => setFilterTypes([])}
              onOpenList={() => setSheet({ type: "list" })}
              onOpenOptions={() => setSheet({ type: "options" })}
            />
          )
        }
        card={
          selectedStand && (
            <PinCard
              key={selectedStand.id}
              stand={selectedStand}
              onCoveredHeightChange={(height) =>
                controller.revealPin(selectedStand, height)
              }
              onClose={() => setSelectedId(undefined)}
            />
          )
        }
      />
      {sheet?.type === "list" && (
        <StandListSheet
          title="Stands"
          subtitle={property.name}
          statuses={statuses.filter(
            (status) => isManager || isPinVisible(status),
          )}
          onSelect={showStand}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.type === "cluster" && (
        <StandListSheet
          title={`${sheet.standIds.length} stands here`}
          statuses={statuses.filter(({ stand }) =>
            sheet.standIds.includes(stand.id),
          )}
          onSelect={showStand}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.type === "options" && (
        <MapOptionsSheet
          satelliteView={controller.satelliteView}
          filterTypes={filterTypes}
          onFilterChange={setFilterTypes}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
