import type { DeletableRecord, Instant, LocalDate, PhotoFields } from "./base";

export const TASK_TYPES = [
  "feeder",
  "camera",
  "plot",
  "road",
  "repair",
  "other",
] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export interface Task extends DeletableRecord, PhotoFields {
  type: TaskType;
  title: string;
  standId: string | null;
  assigneeId: string | null;
  dueDate: LocalDate;
  repeatDays: number | null;
  status: "open" | "claimed" | "done";
  cornLbs: number | null;
  completedBy: string | null;
  completedAt: Instant | null;
  createdAt: Instant;
}
