import type { Membership } from "@shared/records/membership";
import type { StandType } from "@shared/records/stand";
import type { TaskType } from "@shared/records/task";

/** Both a stand type and the type of the task that services it: a fill or a card pull. */
export type ServiceType = StandType & TaskType;

export function isServiceType(type: StandType | TaskType): type is ServiceType {
  return type === "feeder" || type === "camera";
}

/** Whether the member can be assigned, claim and complete tasks. */
export function canPerformTasks({ role }: Pick<Membership, "role">): boolean {
  return role !== "guest";
}
