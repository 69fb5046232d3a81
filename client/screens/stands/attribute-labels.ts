import type { CompassDirection } from "@shared/records/stand-attributes";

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

export const WEAPON_LABELS = {
  rifle: "Rifle",
  bow: "Bow",
  either: "Rifle or bow",
};
export const ENTRY_LABELS = {
  ground: "Ground level",
  stairs: "Stairs",
  ladder: "Ladder",
};
export const BLIND_STYLE_LABELS = { "pop-up": "Pop-up", brush: "Brush" };
export const CAMERA_KIND_LABELS = { card: "SD card", cellular: "Cellular" };
