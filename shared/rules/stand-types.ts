import type { StandType } from "@shared/records/stand";
import type {
  StandAttributeChanges,
  StandAttributes,
} from "@shared/records/stand-attributes";

export const STAND_ATTRIBUTE_NAMES: Record<
  StandType,
  (keyof StandAttributes)[]
> = {
  ladder: [
    "heightFt",
    "seatCount",
    "preferredWindDirections",
    "weaponType",
    "inspectedOn",
  ],
  box: [
    "seatCount",
    "preferredWindDirections",
    "windowDirections",
    "entryType",
  ],
  tower: [
    "heightFt",
    "seatCount",
    "preferredWindDirections",
    "prohibitedShotDirections",
    "inspectedOn",
  ],
  ground: ["blindStyle", "seatCount", "preferredWindDirections", "weaponType"],
  feeder: ["capacityLbs", "dailyFeedLbs", "feedTimes"],
  camera: ["cameraKind", "facingDirection"],
  gate: ["isClosureRequired", "hasCellSignal", "isEmergencyEntrance"],
  camp: ["streetAddress", "firstAidLocation"],
};

function hasValue(value: unknown): boolean {
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined && value !== null && value !== "";
}

/** Returns the entries of `attributes` that belong to `type` and have a value. */
export function pickStandAttributes(
  type: StandType,
  attributes: StandAttributeChanges,
): StandAttributes {
  return Object.fromEntries(
    STAND_ATTRIBUTE_NAMES[type]
      .filter((name) => hasValue(attributes[name]))
      .map((name) => [name, attributes[name]]),
  );
}

export function isHuntingStandType(type: StandType): boolean {
  return (
    type === "ladder" || type === "box" || type === "tower" || type === "ground"
  );
}

export function canReserveStandType(type: StandType): boolean {
  return isHuntingStandType(type) || type === "feeder";
}

/** True for a gate or a camp, where any number of members can be at once. */
export function isSharedStandType(type: StandType): boolean {
  return type === "gate" || type === "camp";
}
