import type { ReactElement } from "react";

import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { TaskDetail } from "./TaskDetail";

/** Shows a task of an earlier season. It is not in the cache, so it is read-only. */
export function PastTaskScreen({
  route,
}: ScreenProps<"PastTask">): ReactElement {
  return (
    <LeaseScreenLayout title="Task">
      <TaskDetail task={route.params.task} />
    </LeaseScreenLayout>
  );
}
