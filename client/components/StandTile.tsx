import type { ReactElement } from "react";

import { IconTile, type TileSize } from "@/components/IconTile";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import type { StandType } from "@shared/records/stand";

interface StandTileProps {
  type: StandType;
  size?: TileSize;
  isInverse?: boolean;
}

export function StandTile({
  type,
  size,
  isInverse,
}: StandTileProps): ReactElement {
  const { glyph, color } = STAND_TYPE_STYLES[type];
  return (
    <IconTile
      icon={{ material: glyph }}
      color={color}
      size={size}
      isInverse={isInverse}
    />
  );
}
