import type { MaterialIconName } from "@/components/Icon";
import type { StandType } from "@shared/records/stand";

interface StandTypeStyle {
  label: string;
  glyph: MaterialIconName;
  color: string;
  /** The vertical center of the glyph in `PIN_GEOMETRY` units. */
  glyphCenterY: number;
  /** The SVG outline of the map pin. Shapes differ so that color is never the only cue. */
  pinPath: string;
}

export const PIN_GEOMETRY = {
  width: 48,
  height: 58,
  anchorX: 24,
  anchorY: 56,
  glyphSize: 24,
} as const;

export const STAND_TYPE_STYLES: Record<StandType, StandTypeStyle> = {
  ladder: {
    label: "Ladder stand",
    glyph: "ladder",
    color: "#15803D",
    glyphCenterY: 23,
    pinPath: "M24 56C16 45 4 36 4 23a20 20 0 0 1 40 0c0 13-12 22-20 33Z",
  },
  box: {
    label: "Box blind",
    glyph: "greenhouse",
    color: "#713F12",
    glyphCenterY: 25,
    pinPath:
      "M11 6h26a6 6 0 0 1 6 6v26a6 6 0 0 1-6 6h-6l-7 12-7-12h-6a6 6 0 0 1-6-6V12a6 6 0 0 1 6-6Z",
  },
  tower: {
    label: "Tower",
    glyph: "tower-fire",
    color: "#0F766E",
    glyphCenterY: 27,
    pinPath: "M24 2l19 13v29H31l-7 12-7-12H5V15Z",
  },
  ground: {
    label: "Ground blind",
    glyph: "hoop-house",
    color: "#4D7C0F",
    glyphCenterY: 28,
    pinPath: "M3 44V30a21 21 0 0 1 42 0v14H31l-7 12-7-12Z",
  },
  feeder: {
    label: "Feeder",
    glyph: "corn",
    color: "#B7791F",
    glyphCenterY: 25,
    pinPath: "M13 6h22l11 19-11 19h-4l-7 12-7-12h-4L2 25Z",
  },
  camera: {
    label: "Camera",
    glyph: "cctv",
    color: "#6D28D9",
    glyphCenterY: 27,
    pinPath: "M19 44.3A18 18 0 1 1 29 44.3L24 56Z",
  },
  gate: {
    label: "Gate",
    glyph: "gate",
    color: "#334155",
    glyphCenterY: 29,
    pinPath:
      "M6 14h36a4 4 0 0 1 4 4v22a4 4 0 0 1-4 4H31l-7 12-7-12H6a4 4 0 0 1-4-4V18a4 4 0 0 1 4-4Z",
  },
  camp: {
    label: "Camp",
    glyph: "campfire",
    color: "#1D4ED8",
    glyphCenterY: 25,
    pinPath: "M24 3l19 6v17c0 13-10 21-19 30C15 47 5 39 5 26V9Z",
  },
};
