import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { BRAND_COLORS } from "@/constants/theme";

interface LogoProps {
  size?: number;
}

/** The roofed sign-in board at a camp's gate, on a stand's legs, with a check mark. */
export function Logo({ size = 36 }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={64} height={64} rx={16} fill={BRAND_COLORS.blaze} />
        <Path
          d="M13 18 32 9l19 9ZM19 23h26v17H19Z"
          fill={BRAND_COLORS.gradientEnd}
          stroke={BRAND_COLORS.gradientEnd}
          strokeWidth={3}
        />
        <Path
          d="M24 41l-4 14M40 41l4 14M22 49h20"
          stroke={BRAND_COLORS.gradientEnd}
          strokeWidth={3.6}
        />
        <Path
          d="M25.5 31.5 30 36l8.5-9"
          stroke={BRAND_COLORS.blaze}
          strokeWidth={3.6}
        />
      </Svg>
    </View>
  );
}
