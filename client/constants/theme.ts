import type { TextStyle } from "react-native";

export type Tone =
  "neutral" | "success" | "warning" | "danger" | "info" | "blaze";

interface ToneColors {
  /** Readable on `surface`, on a card and on the screen background. */
  text: string;
  surface: string;
  /** For strips, dots and outlines; not for text. */
  accent: string;
}

export interface Palette {
  background: string;
  card: string;
  muted: string;
  border: string;
  inputBorder: string;
  text: string;
  secondaryText: string;
  placeholder: string;
  primary: string;
  onPrimary: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<"light" | "dark", Palette> = {
  light: {
    background: "#F8FAFC",
    card: "#FFFFFF",
    muted: "#F1F5F9",
    border: "#E2E8F0",
    inputBorder: "#8190A5",
    text: "#0F172A",
    secondaryText: "#475569",
    placeholder: "#64748B",
    primary: "#166534",
    onPrimary: "#FFFFFF",
    scrim: "rgba(15, 23, 42, 0.45)",
    tones: {
      neutral: { text: "#475569", surface: "#E9EEF5", accent: "#64748B" },
      success: { text: "#166534", surface: "#DCF5E5", accent: "#16A34A" },
      warning: { text: "#92400E", surface: "#FEF3C7", accent: "#F59E0B" },
      danger: { text: "#B91C1C", surface: "#FEE2E2", accent: "#EF4444" },
      info: { text: "#1E40AF", surface: "#DBEAFE", accent: "#3B82F6" },
      blaze: { text: "#9A3412", surface: "#FFEDD5", accent: "#FF7A1A" },
    },
  },
  dark: {
    background: "#0F172A",
    card: "#1E293B",
    muted: "#334155",
    border: "#334155",
    inputBorder: "#71819A",
    text: "#F8FAFC",
    secondaryText: "#CBD5E1",
    placeholder: "#94A3B8",
    primary: "#4ADE80",
    onPrimary: "#052E16",
    scrim: "rgba(2, 6, 23, 0.7)",
    tones: {
      neutral: { text: "#CBD5E1", surface: "#334155", accent: "#94A3B8" },
      success: { text: "#86EFAC", surface: "#1B4138", accent: "#22C55E" },
      warning: { text: "#FCD34D", surface: "#42382A", accent: "#F59E0B" },
      danger: { text: "#FCA5A5", surface: "#452B38", accent: "#EF4444" },
      info: { text: "#93C5FD", surface: "#22385C", accent: "#3B82F6" },
      blaze: { text: "#FDBA74", surface: "#47342E", accent: "#FF7A1A" },
    },
  },
};

/** Colors that are the same in both color schemes. */
export const BRAND_COLORS = {
  gradientStart: "#15803D",
  gradientMiddle: "#166534",
  gradientEnd: "#052E16",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#DCFCE7",
  translucent: "rgba(255, 255, 255, 0.15)",
  blaze: "#FF7A1A",
  onBlaze: "#1C0F02",
  danger: "#DC2626",
} as const;

export const MAP_COLORS = {
  grid: "rgba(255, 255, 255, 0.06)",
  outline: "#FFFFFF",
  selection: "rgba(255, 255, 255, 0.3)",
  overdue: "#EF4444",
  position: "#3B82F6",
  positionHalo: "rgba(59, 130, 246, 0.3)",
  background: "#2C3A2B",
  label: "rgba(15, 23, 42, 0.88)",
  boundaryFill: "rgba(255, 255, 255, 0.07)",
} as const;

export const PHOTO_COLORS = {
  background: "#000000",
  overlay: "rgba(38, 38, 38, 0.85)",
} as const;

export const ILLUSTRATION_COLORS = {
  leaf: "#4ADE80",
  grass: "#22A355",
  pine: "#15803D",
  ink: "#052E16",
  timber: "#B7791F",
  bark: "#85501A",
  straw: "#FCD34D",
  paper: "#FFFFFF",
  paperShade: "#E2E8F0",
  steel: "#94A3B8",
  blaze: BRAND_COLORS.blaze,
} as const;

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const DISABLED_OPACITY = 0.45;

/** Values for the `boxShadow` style. */
export const BOX_SHADOWS = {
  card: "0 2px 8px rgba(15, 23, 42, 0.08)",
  /** The light outline separates a control from a hero card or a dark map behind it. */
  floating:
    "0 0 0 1px rgba(255, 255, 255, 0.28), 0 6px 18px rgba(2, 6, 23, 0.28)",
} as const;

export const TEXT_STYLES = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  statistic: { fontSize: 24, lineHeight: 32, fontWeight: "800" },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: "600" },
  headerTitle: { fontSize: 18, lineHeight: 24, fontWeight: "800" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export type TextTone =
  Tone | "default" | "secondary" | "primary" | "onBrand" | "onBrandSecondary";

export function getTextColor(palette: Palette, tone: TextTone): string {
  switch (tone) {
    case "default":
      return palette.text;
    case "secondary":
      return palette.secondaryText;
    case "primary":
      return palette.primary;
    case "onBrand":
    case "onBrandSecondary":
      return BRAND_COLORS[tone];
    default:
      return palette.tones[tone].text;
  }
}

export type ButtonVariant =
  | "primary"
  | "blaze"
  | "secondary"
  | "outline"
  | "danger"
  | "dangerTint"
  | "ghost"
  | "translucent"
  | "floating";

interface ButtonColors {
  fill: string;
  content: string;
}

export function getButtonColors(
  palette: Palette,
  variant: ButtonVariant,
): ButtonColors {
  switch (variant) {
    case "primary":
      return { fill: palette.primary, content: palette.onPrimary };
    case "blaze":
      return { fill: BRAND_COLORS.blaze, content: BRAND_COLORS.onBlaze };
    case "secondary":
      return { fill: palette.tones.neutral.surface, content: palette.text };
    case "outline":
    case "ghost":
      return { fill: "transparent", content: palette.primary };
    case "danger":
      return { fill: BRAND_COLORS.danger, content: BRAND_COLORS.onBrand };
    case "dangerTint":
      return {
        fill: palette.tones.danger.surface,
        content: palette.tones.danger.text,
      };
    case "translucent":
      return { fill: BRAND_COLORS.translucent, content: BRAND_COLORS.onBrand };
    case "floating":
      return { fill: palette.card, content: palette.primary };
  }
}
