import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { SectionHeader } from "@/components/SectionHeader";
import { useStackNavigation } from "@/navigation/stack";
import type { Stand } from "@shared/records/stand";

import { ServiceRows } from "./ServiceRows";
import { useCanCompleteTasks } from "./use-can-complete-tasks";
import { useServiceTasks } from "./use-service-tasks";

export function CameraSection({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();
  const cardPulls = useServiceTasks(stand);
  const canCompleteTasks = useCanCompleteTasks();

  return (
    <>
      <SectionHeader title="Card pulls" />
      <ServiceRows tasks={cardPulls} noun="card pull" />
      {canCompleteTasks && !stand.isArchived && (
        <Button
          label="Log a card pull"
          icon={{ material: "sd" }}
          onPress={() =>
            navigation.navigate("LogService", {
              standId: stand.id,
              type: "camera",
            })
          }
        />
      )}
    </>
  );
}
