import { formatCoordinates, formatDistance, sortByDistance } from "@/lib/geo";
import type { LocationState } from "@/services/location-tracker";
import type { Coordinate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";

const MAX_PRECISE_ACCURACY_METERS = 100;

export interface EmergencyPosition {
  coordinate: Coordinate;
  /** Tells a responder how far to trust `coordinate`. */
  sourceDescription: string;
  isPrecise: boolean;
}

/** Returns the GPS fix or, failing that, the stand of the user's open check-in. */
export function resolveEmergencyPosition(
  { fix, permission }: Pick<LocationState, "fix" | "permission">,
  checkedInStand: Stand | undefined,
): EmergencyPosition | null {
  // With precise location off, the system offsets the fix by up to several kilometers.
  if (checkedInStand && (!fix || permission === "approximate")) {
    return {
      coordinate: checkedInStand,
      sourceDescription: `Checked in at ${checkedInStand.name}, not from GPS`,
      isPrecise: false,
    };
  }
  if (!fix) return null;
  if (fix.accuracyMeters === null) {
    return {
      coordinate: fix,
      sourceDescription: "GPS, accuracy unknown",
      isPrecise: false,
    };
  }
  return {
    coordinate: fix,
    sourceDescription: `GPS, within ${formatDistance(fix.accuracyMeters)}`,
    isPrecise: fix.accuracyMeters <= MAX_PRECISE_ACCURACY_METERS,
  };
}

export interface EmergencyStands {
  camps: Stand[];
  entrances: Stand[];
  signalGates: Stand[];
}

/** Each list is nearest first when `origin` is known. */
export function listEmergencyStands(
  stands: Stand[],
  origin: Coordinate | undefined,
): EmergencyStands {
  function listNearestFirst(predicate: (stand: Stand) => unknown): Stand[] {
    const matches = stands.filter(
      (stand) => !stand.isArchived && predicate(stand),
    );
    if (!origin) return matches;
    return sortByDistance(origin, matches).map(({ point }) => point);
  }

  return {
    camps: listNearestFirst(({ type }) => type === "camp"),
    entrances: listNearestFirst(
      ({ attributes }) => attributes.isEmergencyEntrance,
    ),
    signalGates: listNearestFirst(({ attributes }) => attributes.hasCellSignal),
  };
}

/** The position comes first, because a long text is split and its later parts can be lost. */
export function buildEmergencyMessage(
  displayName: string,
  position: EmergencyPosition | null,
  { camps: [camp], entrances: [entrance] }: EmergencyStands,
): string {
  const sentences = [`${displayName} needs help.`];
  if (position)
    sentences.push(
      `Location: ${formatCoordinates(position.coordinate)} (${position.sourceDescription}).`,
    );
  if (camp?.attributes.streetAddress)
    sentences.push(`Camp: ${camp.attributes.streetAddress}.`);
  if (entrance)
    sentences.push(
      `Enter by ${entrance.name}, ${formatCoordinates(entrance)}.`,
    );
  return sentences.join(" ");
}
