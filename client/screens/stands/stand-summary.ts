import { differenceInMonths } from "date-fns/differenceInMonths";
import { parseISO } from "date-fns/parseISO";

import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { formatTimeOfDay } from "@/lib/time-format";
import { addYearsToDate } from "@shared/lib/local-time";
import { formatCount, formatPounds } from "@shared/lib/number-format";
import type { LocalDate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";
import {
  COMPASS_DIRECTIONS,
  type CompassDirection,
} from "@shared/records/stand-attributes";

import { BLIND_STYLES, CAMERA_KINDS, WEAPON_TYPES } from "./attribute-labels";

type TypedAttributes = Pick<Stand, "type" | "attributes">;
/** A falsy part stands for an attribute that is not set. */
type SummaryPart = string | 0 | false | null | undefined;

function formatWinds(directions: CompassDirection[] = []): SummaryPart {
  if (directions.length === COMPASS_DIRECTIONS.length) return "Any wind";
  const noun = directions.length === 1 ? "Wind" : "Winds";
  return directions.length > 0 && `${noun} ${directions.join(", ")}`;
}

function formatFeedTimes(times: string[] = []): SummaryPart {
  if (times.length > 2) return `Feeds ${times.length} times a day`;
  return times.length > 0 && `Feeds ${times.map(formatTimeOfDay).join(", ")}`;
}

/** Returns "Don't shoot SE, S", or null if no direction is prohibited. */
export function formatShotWarning({
  attributes,
}: Pick<Stand, "attributes">): string | null {
  const directions = attributes.prohibitedShotDirections?.join(", ");
  return directions ? `Don't shoot ${directions}` : null;
}

function listSummaryParts({
  type,
  attributes,
}: TypedAttributes): SummaryPart[] {
  const { heightFt, seatCount, weaponType } = attributes;
  const height = heightFt && `${heightFt} ft`;
  const seats = seatCount && formatCount(seatCount, "seat");
  const weapon = weaponType && WEAPON_TYPES[weaponType].label;
  const winds = formatWinds(attributes.preferredWindDirections);

  switch (type) {
    case "ladder":
      return [height, seats, weapon, winds];
    case "box":
      return [seats, winds];
    case "tower":
      return [formatShotWarning({ attributes }), height, seats, winds];
    case "ground": {
      const { blindStyle } = attributes;
      return [
        blindStyle && BLIND_STYLES[blindStyle].label,
        seats,
        weapon,
        winds,
      ];
    }
    case "feeder": {
      const { capacityLbs, feedTimes } = attributes;
      return [
        capacityLbs && formatPounds(capacityLbs),
        formatFeedTimes(feedTimes),
      ];
    }
    case "camera": {
      const { cameraKind, facingDirection } = attributes;
      return [
        cameraKind && CAMERA_KINDS[cameraKind].label,
        facingDirection && `Faces ${facingDirection}`,
      ];
    }
    case "gate":
      return [
        attributes.isClosureRequired && "Keep closed",
        attributes.isEmergencyEntrance && "Emergency entrance",
        attributes.hasCellSignal && "Cell signal",
      ];
    case "camp":
      return [
        attributes.streetAddress,
        attributes.firstAidLocation && "First-aid kit",
      ];
  }
}

/** Returns the type and its main attributes, such as "Box blind · 2 seats · Winds N, NW". */
export function formatStandSummary(stand: TypedAttributes): string {
  return [STAND_TYPE_STYLES[stand.type].label, ...listSummaryParts(stand)]
    .filter(Boolean)
    .join(" · ");
}

/** Returns "Straps last checked 14 months ago" once `inspectedOn` is over a year old, otherwise null. */
export function formatInspectionWarning(
  { attributes: { inspectedOn } }: Pick<Stand, "attributes">,
  today: LocalDate,
): string | null {
  if (!inspectedOn || addYearsToDate(inspectedOn, 1) >= today) return null;
  const monthCount = differenceInMonths(parseISO(today), parseISO(inspectedOn));
  const age =
    monthCount < 24
      ? formatCount(monthCount, "month")
      : formatCount(Math.floor(monthCount / 12), "year");
  return `Straps last checked ${age} ago`;
}
