import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { ILLUSTRATION_COLORS } from "@/constants/theme";

const { bark, grass, pine } = ILLUSTRATION_COLORS;

interface PineProps {
  /** The position of the base of the trunk. */
  x: number;
  y: number;
  scale: number;
}

export function Pine({ x, y, scale }: PineProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-2-9h4v9h-4Z" fill={bark} />
      <Path d="M0-54 10-37H6l8 15H9l9 14h-36l9-14h-5l8-15h-4Z" fill={grass} />
      <Path d="M0-54 10-37H6l8 15H9l9 14H0Z" fill={pine} />
    </G>
  );
}
