import type { MapMarker, MapViewport } from "@/adapters/map";
import { getInitials } from "@/lib/initials";
import type { StandType } from "@shared/records/stand";

import { MARKER_LAYERS } from "./marker-layers";
import {
  layOutPins,
  NAME_FRAME,
  PIN_FRAME,
  type PinCluster,
} from "./pin-layout";
import {
  describePin,
  isPinVisible,
  PIN_STATES,
  type PinStatus,
} from "./pin-status";
import { PinName } from "./PinName";
import { StandPin, type StandPinProps } from "./StandPin";

interface PinMarkerOptions {
  filterTypes?: StandType[];
  selectedId?: string;
  /** Without it the pins are dimmed and have no badges, which would look like boundary handles. */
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
  const isSelected = stand.id === selectedId;
  const pinProps: StandPinProps = {
    type: stand.type,
    state: onPress ? state : "free",
    occupantText: formatOccupantText(cluster),
    coveredCount: onPress ? cluster.covered.length : 0,
    isSelected,
    isDimmed: !onPress && !isSelected,
  };
  return {
    key: ["pin", stand.id, ...Object.values(pinProps)].join(":"),
    coordinate: stand,
    frame: PIN_FRAME,
    zIndex: isSelected
      ? MARKER_LAYERS.selection
      : MARKER_LAYERS.pin + PIN_STATES.indexOf(state),
    content: <StandPin {...pinProps} />,
    label: onPress && describeCluster(cluster),
    onPress: onPress && (() => onPress(cluster)),
  };
}

function buildNameMarker({ top: { stand, state } }: PinCluster): MapMarker {
  return {
    key: ["name", stand.id, stand.name].join(":"),
    coordinate: stand,
    frame: NAME_FRAME,
    zIndex:
      state === "overdue" ? MARKER_LAYERS.overdueName : MARKER_LAYERS.name,
    content: <PinName name={stand.name} />,
  };
}

/** A name is a separate marker, so that it does not widen its pin's touch target over a neighbor's. */
export function usePinMarkers(
  statuses: PinStatus[],
  viewport: MapViewport | null,
  { filterTypes, selectedId, onPress }: PinMarkerOptions = {},
): MapMarker[] {
  // The hook calls no other hook, so the React Compiler would skip it and each GPS fix would lay out every pin.
  "use memo";
  if (!viewport) return [];
  const visibleStatuses = statuses.filter(
    (status) =>
      isPinVisible(status, filterTypes) || status.stand.id === selectedId,
  );
  const clusters = layOutPins(visibleStatuses, viewport, selectedId);
  return [
    ...clusters.map((cluster) =>
      buildPinMarker(cluster, { selectedId, onPress }),
    ),
    ...clusters.filter((cluster) => cluster.hasName).map(buildNameMarker),
  ];
}
