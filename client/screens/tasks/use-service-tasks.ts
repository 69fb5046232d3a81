import { useShallow } from "zustand/react/shallow";

import { useLeaseView } from "@/hooks/use-lease";
import type { Stand } from "@shared/records/stand";
import type { Task } from "@shared/records/task";

import { listServiceTasks } from "./task-lists";

/** Returns the fills or card pulls of `stand`. A change to any other task causes no render. */
export function useServiceTasks(stand: Stand): Task[] {
  return useLeaseView(
    useShallow((view) => listServiceTasks(view.records.tasks, stand)),
  );
}
