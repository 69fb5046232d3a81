import { useReducer, useState, type ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useSelectedProperty } from "@/hooks/use-properties";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import type { Coordinate } from "@shared/records/base";
import { findBoundaryError, MIN_VERTEX_COUNT } from "@shared/rules/boundary";

import { LeaseMap } from "../LeaseMap";
import { MapNotice } from "../MapNotice";
import { usePinMarkers } from "../pins/use-pin-markers";
import { usePinStatuses } from "../pins/use-pin-statuses";
import { useMapController } from "../use-map-controller";
import { createDraft, reduceDraft, type BoundaryDraft } from "./boundary-draft";
import { BoundaryPanel } from "./BoundaryPanel";
import { buildVertexMarkers } from "./vertex-markers";

function getInstruction({ vertices, selectedIndex }: BoundaryDraft): string {
  if (selectedIndex !== null)
    return `Tap where corner ${selectedIndex + 1} belongs`;
  return vertices.length < MIN_VERTEX_COUNT
    ? "Tap each corner, in order around the fence"
    : "Tap to add a corner, or tap one to move it";
}

export function BoundaryEditorScreen(): ReactElement {
  // Held in state, because another manager's change can make another property the default.
  const [property] = useState(useSelectedProperty());
  const statuses = usePinStatuses(property.id);
  const controller = useMapController({ property });
  const submitMutation = useSubmitMutation();
  const confirm = useConfirm();
  const [draft, dispatch] = useReducer(
    reduceDraft,
    property.boundary,
    createDraft,
  );
  const [submittedVertices, setSubmittedVertices] = useState<Coordinate[]>();
  const isDirty = draft.history.length > 0;
  const leaveScreen = useDiscardGuard(isDirty);

  const { viewport } = controller;
  const { vertices } = draft;
  const error = findBoundaryError(vertices);
  // Every drawing starts with too few vertices, so that error waits for a save.
  const isErrorVisible =
    vertices.length >= MIN_VERTEX_COUNT || vertices === submittedVertices;
  const pinMarkers = usePinMarkers(statuses, viewport);
  const vertexMarkers = viewport
    ? buildVertexMarkers(draft, viewport, (index) =>
        dispatch({ type: "pressVertex", index }),
      )
    : [];

  function handleMapPress(coordinate: Coordinate): void {
    dispatch({ type: "pressMap", coordinate });
  }

  async function saveBoundary(
    boundary: Coordinate[],
    successMessage: string,
  ): Promise<void> {
    if (
      await submitMutation(
        "property.update",
        { id: property.id, boundary },
        successMessage,
      )
    )
      leaveScreen();
  }

  async function handleSave(): Promise<void> {
    if (error) setSubmittedVertices(vertices);
    else if (isDirty) await saveBoundary(vertices, "Boundary saved");
    else leaveScreen();
  }

  async function handleRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove the boundary of ${property.name}?`,
      message: "Nobody will see the property line on the map. The stands stay.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await saveBoundary([], "Boundary removed");
  }

  return (
    <LeaseScreenLayout title="Draw boundary">
      <LeaseMap
        controller={controller}
        boundary={vertices}
        markers={[...pinMarkers, ...vertexMarkers]}
        onPress={handleMapPress}
        onLongPress={handleMapPress}
        header={
          error && isErrorVisible ? (
            <Banner tone="danger" message={error} />
          ) : (
            <MapNotice
              icon={{ material: "gesture-tap" }}
              message={getInstruction(draft)}
            />
          )
        }
      />
      <BoundaryPanel
        propertyName={property.name}
        draft={draft}
        isValid={error === null}
        dispatch={dispatch}
        onSave={handleSave}
        onRemove={property.boundary.length > 0 ? handleRemove : undefined}
      />
    </LeaseScreenLayout>
  );
}
