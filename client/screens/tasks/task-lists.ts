import { addDaysToDate } from "@shared/lib/local-time";
import type { Instant, LocalDate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";
import type { Task } from "@shared/records/task";

export type DoneTask = Task & { completedAt: Instant };

export interface TaskSection {
  /** Also the section's title. */
  key: string;
  data: Task[];
}

export function isTaskDone(task: Task): task is DoneTask {
  return task.completedAt !== null;
}

/** Returns the open and claimed tasks, the earliest due first. */
export function listOpenTasks(tasks: Task[]): Task[] {
  return tasks
    .filter((task) => !isTaskDone(task))
    .sort((first, second) =>
      first.dueDate + first.id < second.dueDate + second.id ? -1 : 1,
    );
}

/** Returns the done tasks, the most recent first. */
export function listDoneTasks(tasks: Task[]): DoneTask[] {
  return tasks
    .filter(isTaskDone)
    .sort((first, second) => (first.completedAt > second.completedAt ? -1 : 1));
}

/** Returns the fills of a feeder or the card pulls of a camera, open and done. */
export function listServiceTasks(
  tasks: Task[],
  stand: Pick<Stand, "id" | "type">,
): Task[] {
  return tasks.filter(
    ({ standId, type }) => standId === stand.id && type === stand.type,
  );
}

/** Returns the open task that logging a fill or a card pull at `stand` completes. */
export function findNextServiceTask(
  tasks: Task[],
  stand: Pick<Stand, "id" | "type">,
): Task | undefined {
  return listOpenTasks(listServiceTasks(tasks, stand))[0];
}

export function groupTasksByDueDate(
  openTasks: Task[],
  today: LocalDate,
): TaskSection[] {
  const weekEnd = addDaysToDate(today, 7);
  return [
    {
      key: "Overdue",
      data: openTasks.filter(({ dueDate }) => dueDate < today),
    },
    {
      key: "Next 7 days",
      data: openTasks.filter(
        ({ dueDate }) => dueDate >= today && dueDate <= weekEnd,
      ),
    },
    {
      key: "Later",
      data: openTasks.filter(({ dueDate }) => dueDate > weekEnd),
    },
  ];
}
