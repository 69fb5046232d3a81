import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { RowCard } from "@/components/RowCard";
import { useIsCompactWindow } from "@/hooks/use-compact-window";
import { useCanManage } from "@/hooks/use-lease";

export function NoStandsCard(): ReactElement {
  const canManage = useCanManage();
  const isCompactWindow = useIsCompactWindow();
  const hint = canManage
    ? "Tap Add stand to use your location or paste coordinates. Or hold a spot on the map."
    : "They'll show here once a manager adds them.";
  return (
    <RowCard
      leading={<IconTile icon="location" />}
      title={
        canManage
          ? "No stands yet — add your first on the map"
          : "No stands yet"
      }
      subtitle={isCompactWindow ? undefined : hint}
    />
  );
}
