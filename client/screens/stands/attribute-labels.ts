import type { IconName } from "@/components/Icon";
import type {
  CompassDirection,
  StandAttributes,
} from "@shared/records/stand-attributes";

export const DIRECTION_LABELS: Record<CompassDirection, string> = {
  N: "North",
  NE: "Northeast",
  E: "East",
  SE: "Southeast",
  S: "South",
  SW: "Southwest",
  W: "West",
  NW: "Northwest",
};

export interface AttributeChoice {
  label: string;
  icon: IconName;
}

type Choices<Value extends string | undefined> = Record<
  NonNullable<Value>,
  AttributeChoice
>;

export const WEAPON_TYPES: Choices<StandAttributes["weaponType"]> = {
  rifle: { label: "Rifle", icon: { material: "crosshairs" } },
  bow: { label: "Bow", icon: { material: "bow-arrow" } },
  either: { label: "Rifle or bow", icon: { material: "bullseye-arrow" } },
};

export const ENTRY_TYPES: Choices<StandAttributes["entryType"]> = {
  ground: { label: "Walk-in", icon: { material: "walk" } },
  stairs: { label: "Stairs", icon: { material: "stairs" } },
  ladder: { label: "Ladder", icon: { material: "ladder" } },
};

export const BLIND_STYLES: Choices<StandAttributes["blindStyle"]> = {
  "pop-up": { label: "Pop-up", icon: { material: "tent" } },
  brush: { label: "Brush", icon: { material: "grass" } },
};

export const CAMERA_KINDS: Choices<StandAttributes["cameraKind"]> = {
  card: { label: "SD card", icon: { material: "sd" } },
  cellular: { label: "Cellular", icon: "cellular" },
};
