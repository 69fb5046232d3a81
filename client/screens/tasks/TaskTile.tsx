import type { ReactElement } from "react";

import { IconTile, type TileSize } from "@/components/IconTile";
import type { TaskType } from "@shared/records/task";

import { TASK_TYPE_STYLES } from "./task-types";

interface TaskTileProps {
  type: TaskType;
  size?: TileSize;
  isInverse?: boolean;
}

export function TaskTile({ type, ...tileProps }: TaskTileProps): ReactElement {
  const { icon, color } = TASK_TYPE_STYLES[type];
  return <IconTile icon={icon} color={color} {...tileProps} />;
}
