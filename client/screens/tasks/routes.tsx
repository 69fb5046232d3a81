import { Stack } from "@/navigation/stack";
import type { Task } from "@shared/records/task";
import type { ServiceType } from "@shared/rules/tasks";

import { CompleteTaskScreen } from "./CompleteTaskScreen";
import { CorrectTaskScreen } from "./CorrectTaskScreen";
import { FeedersScreen } from "./FeedersScreen";
import { LogServiceScreen } from "./LogServiceScreen";
import { PastTaskScreen } from "./PastTaskScreen";
import { TaskFormScreen } from "./TaskFormScreen";
import { TaskScreen } from "./TaskScreen";
import { TasksScreen } from "./TasksScreen";

export type TaskRoutes = {
  Tasks: undefined;
  Task: { taskId: string };
  PastTask: { task: Task };
  Feeders: undefined;
  /** Edits `taskId`, or starts a new task at `standId`. */
  TaskForm: { taskId?: string; standId?: string };
  CompleteTask: { taskId: string };
  CorrectTask: { taskId: string };
  LogService: { standId: string; type: ServiceType };
};

export const taskBrowseScreens = (
  <>
    <Stack.Screen name="Tasks" component={TasksScreen} />
    <Stack.Screen name="Task" component={TaskScreen} />
    <Stack.Screen name="PastTask" component={PastTaskScreen} />
    <Stack.Screen name="Feeders" component={FeedersScreen} />
  </>
);

export const taskFullScreens = (
  <>
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
    <Stack.Screen name="CompleteTask" component={CompleteTaskScreen} />
    <Stack.Screen name="CorrectTask" component={CorrectTaskScreen} />
    <Stack.Screen name="LogService" component={LogServiceScreen} />
  </>
);
