import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { Button } from "@/components/Button";
import { MetadataRow } from "@/components/MetadataRow";
import { useIsReadOnly, useOwnMembership } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useStackNavigation } from "@/navigation/stack";
import type { Task } from "@shared/records/task";
import { isSelfOrManager } from "@shared/rules/roles";
import { canPerformTasks } from "@shared/rules/tasks";

/** For the hero card of a task that is not done. */
export function OpenTaskActions({ task }: { task: Task }): ReactElement | null {
  const navigation = useStackNavigation();
  const membership = useOwnMembership();
  const isReadOnly = useIsReadOnly();
  const submitMutation = useSubmitMutation();
  // The light scheme's primary color matches the card's gradient.
  const completeVariant = useColorScheme() === "dark" ? "primary" : "floating";
  const { id, assigneeId } = task;

  if (isReadOnly) return null;
  if (!canPerformTasks(membership))
    return (
      <MetadataRow icon="information-circle" tone="onBrandSecondary">
        Only members can take on tasks.
      </MetadataRow>
    );
  return (
    <>
      <Button
        label="Complete"
        icon="camera"
        variant={completeVariant}
        size="large"
        onPress={() => navigation.navigate("CompleteTask", { taskId: id })}
      />
      {assigneeId === null && (
        <Button
          label="Claim task"
          icon="hand-left"
          variant="translucent"
          onPress={() => submitMutation("task.claim", { id }, "It's yours")}
        />
      )}
      {assigneeId !== null && isSelfOrManager(membership, assigneeId) && (
        <Button
          label="Release task"
          icon="arrow-undo"
          variant="translucent"
          onPress={() =>
            submitMutation("task.release", { id }, "Back up for grabs")
          }
        />
      )}
    </>
  );
}
