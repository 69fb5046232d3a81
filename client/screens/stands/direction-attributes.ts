import type { Tone } from "@/constants/theme";
import type { CompassDirection } from "@shared/records/stand-attributes";

export type DirectionAttributeName =
  | "preferredWindDirections"
  | "windowDirections"
  | "prohibitedShotDirections"
  | "facingDirection";

interface DirectionAttribute {
  label: string;
  /** Follows the compass rose in the form. */
  hint: string;
  /** Follows the directions on the detail screen. */
  caption: string;
  tone: Tone;
  marker: "inward" | "outward" | "cross";
  isMultiple: boolean;
}

export const DIRECTION_ATTRIBUTES: Record<
  DirectionAttributeName,
  DirectionAttribute
> = {
  preferredWindDirections: {
    label: "Best winds",
    hint: "Tap each direction that a good wind blows from.",
    caption: "Hunt it when the wind blows from here.",
    tone: "success",
    marker: "inward",
    isMultiple: true,
  },
  windowDirections: {
    label: "Windows",
    hint: "Tap each side that has a shooting window.",
    caption: "The sides you can see and shoot from.",
    tone: "info",
    marker: "outward",
    isMultiple: true,
  },
  prohibitedShotDirections: {
    label: "Don't shoot",
    hint: "Tap each direction with a camp, road, house or another stand.",
    caption: "Never take a shot this way.",
    tone: "danger",
    marker: "cross",
    isMultiple: true,
  },
  facingDirection: {
    label: "Faces",
    hint: "Tap the direction that the lens points.",
    caption: "Point it back this way if you move it.",
    tone: "info",
    marker: "outward",
    isMultiple: false,
  },
};

export function listDirections(
  value: CompassDirection | CompassDirection[] | null | undefined,
): CompassDirection[] {
  return value ? [value].flat() : [];
}
