import type { ComponentProps, ReactElement } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { getTextColor, type TextTone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export type MaterialIconName = ComponentProps<
  typeof MaterialCommunityIcons
>["name"];

/** An Ionicons name, or `{ material: "corn" }` for a MaterialCommunityIcons glyph. */
export type IconName =
  ComponentProps<typeof Ionicons>["name"] | { material: MaterialIconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme color that overrides `tone`. */
  color?: string;
}

/** Always decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({
  name,
  size = 20,
  tone = "default",
  color,
}: IconProps): ReactElement {
  const palette = usePalette();
  const glyphProps = {
    "aria-hidden": true,
    size,
    color: color ?? getTextColor(palette, tone),
  };
  return typeof name === "string" ? (
    <Ionicons {...glyphProps} name={name} />
  ) : (
    <MaterialCommunityIcons {...glyphProps} name={name.material} />
  );
}
