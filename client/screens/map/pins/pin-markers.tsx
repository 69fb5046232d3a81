import type { MapMarker, MapViewport } from "@/adapters/map";
import { getInitials } from "@/lib/initials";

import { MARKER_LAYERS } from "./marker-layers";
import {
  layOutPins,
  NAME_FRAME,
  PIN_FRAME,
  type PinCluster,
} from "./pin-layout";
import { describePin, isPinVisible, PIN_STATES } from "./pin-status";
import { PinName } from "./PinName";
import { StandPin, type StandPinProps } from "./StandPin";

interface PinMarkerOptions {
  selectedId?: string;
  /** Without it the pins are decorative. */
  onPress?: (cluster: PinCluster) => void;
}

/** Counts the hunters in covered stands too, so that zooming out never hides one. */
function formatOccupantText({ top, covered }: PinCluster): string {
  const names = [top, ...covered].flatMap((status) => status.occupantNames);
  return names.length > 1
    ? String(names.length)
    : names.map(getInitials).join("");
}

function describeCluster({ top, covered }: PinCluster): string {
  return covered.length > 0
    ? `${describePin(top)}, and ${covered.length} more nearby`
    : describePin(top);
}

function buildPinMarker(
  cluster: PinCluster,
  { selectedId, onPress }: PinMarkerOptions,
): MapMarker {
  const { stand, state } = cluster.top;
  const pinProps: StandPinProps = {
    type: stand.type,
    state,
    occupantText: formatOccupantText(cluster),
    coveredCount: cluster.covered.length,
    isSelected: stand.id === selectedId,
  };
  return {
    key: ["pin", stand.id, ...Object.values(pinProps)].join(":"),
    coordinate: stand,
    frame: PIN_FRAME,
    zIndex: pinProps.isSelected
      ? MARKER_LAYERS.selection
      : MARKER_LAYERS.pin + PIN_STATES.indexOf(state),
    content: <StandPin {...pinProps} />,
    label: onPress && describeCluster(cluster),
    onPress: onPress && (() => onPress(cluster)),
  };
}

function buildNameMarker({ top: { stand } }: PinCluster): MapMarker {
  return {
    key: ["name", stand.id, stand.name].join(":"),
    coordinate: stand,
    frame: NAME_FRAME,
    zIndex: MARKER_LAYERS.name,
    content: <PinName name={stand.name} />,
  };
}

/** A name is a separate marker, so that it does not widen its pin's touch target over a neighbor's. */
export function buildPinMarkers(
  clusters: PinCluster[],
  options: PinMarkerOptions,
): MapMarker[] {
  return [
    ...clusters.map((cluster) => buildPinMarker(cluster, options)),
    ...clusters.filter((cluster) => cluster.hasName).map(buildNameMarker),
  ];
}

/** Returns pins that only give the user their bearings while they edit the map. */
export function buildReferenceMarkers(
  statuses: PinStatus[],
  viewport: MapViewport,
  selectedId?: string,
): MapMarker[] {
  const visibleStatuses = statuses.filter(
    (status) => isPinVisible(status) || status.stand.id === selectedId,
  );
  return buildPinMarkers(layOutPins(visibleStatuses, viewport, selectedId), {
    selectedId,
  });
}
