import type { IconName } from "@/components/Icon";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import type { Stand, StandType } from "@shared/records/stand";
import type { TaskType } from "@shared/records/task";
import { isServiceType } from "@shared/rules/tasks";

interface TaskTypeStyle {
  label: string;
  icon: IconName;
  color: string;
  /** Absent for a type that has a default title. */
  titleExample?: string;
}

const { feeder, camera, ground, box, tower, gate } = STAND_TYPE_STYLES;

export const TASK_TYPE_STYLES: Record<TaskType, TaskTypeStyle> = {
  feeder: {
    label: "Feeder fill",
    icon: { material: feeder.glyph },
    color: feeder.color,
  },
  camera: {
    label: "Camera card",
    icon: { material: camera.glyph },
    color: camera.color,
  },
  plot: {
    label: "Food plot",
    icon: { material: "sprout" },
    color: ground.color,
    titleExample: "Disc and plant the oats",
  },
  road: {
    label: "Road or lane",
    icon: { material: "axe" },
    color: box.color,
    titleExample: "Clear the shooting lanes",
  },
  repair: {
    label: "Repair",
    icon: { material: "hammer-wrench" },
    color: tower.color,
    titleExample: "Replace the ratchet straps",
  },
  other: {
    label: "Other",
    icon: { material: "clipboard-check-outline" },
    color: gate.color,
    titleExample: "Haul off the trash",
  },
};

/** Returns the one stand type that a task of `type` applies to, or undefined if it applies to any. */
export function getServicedStandType(
  type: TaskType | undefined,
): StandType | undefined {
  return type && isServiceType(type) ? type : undefined;
}

/** Returns the title of a task whose own is left blank, or undefined if `type` does not say what the work is. */
export function buildDefaultTaskTitle(
  type: TaskType,
  stand: Stand | undefined,
): string | undefined {
  switch (type) {
    case "feeder":
      return stand ? `Fill ${stand.name}` : "Fill the feeders";
    case "camera":
      return stand ? `Pull the card at ${stand.name}` : "Pull the camera cards";
    default:
      return undefined;
  }
}
