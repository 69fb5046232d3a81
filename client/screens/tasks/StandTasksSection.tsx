import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { useCanManage, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useStackNavigation } from "@/navigation/stack";
import type { Stand } from "@shared/records/stand";

import { listOpenTasks } from "./task-lists";
import { TaskRow } from "./TaskRow";

export function StandTasksSection({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const canManage = useCanManage();
  const openTasks = listOpenTasks(
    useRecords("tasks").filter(({ standId }) => standId === stand.id),
  );

  return (
    <>
      <SectionHeader
        title="Open tasks"
        trailing={
          canManage &&
          !stand.isArchived && (
            <Button
              label="Add task"
              icon="add"
              size="small"
              variant="secondary"
              onPress={() =>
                navigation.navigate("TaskForm", { standId: stand.id })
              }
            />
          )
        }
      />
      {openTasks.map((task) => (
        <TaskRow key={task.id} task={task} today={today} />
      ))}
      {openTasks.length === 0 && (
        <Card>
          <AppText tone="secondary">Nothing needs doing here.</AppText>
        </Card>
      )}
    </>
  );
}
