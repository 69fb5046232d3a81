import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { Button } from "@/components/Button";
import { MetadataRow } from "@/components/MetadataRow";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import {
  useIsPending,
  useIsReadOnly,
  useOwnMembership,
} from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useStackNavigation } from "@/navigation/stack";
import type { Task } from "@shared/records/task";
import { isSelfOrManager } from "@shared/rules/roles";
import { canPerformTasks } from "@shared/rules/tasks";

function ClaimButton({ id }: Pick<Task, "id">): ReactElement {
  const submitMutation = useSubmitMutation();
  const guardStyle = useDoubleTapGuard(useIsPending(id));
  return (
    <Button
      label="Claim task"
      icon="hand-left"
      variant="translucent"
      onPress={() => submitMutation("task.claim", { id }, "It's yours")}
      style={guardStyle}
    />
  );
}

function ReleaseButton({ id }: Pick<Task, "id">): ReactElement {
  const submitMutation = useSubmitMutation();
  const guardStyle = useDoubleTapGuard(useIsPending(id));
  return (
    <Button
      label="Release task"
      icon="arrow-undo"
      variant="translucent"
      onPress={() =>
        submitMutation("task.release", { id }, "Back up for grabs")
      }
      style={guardStyle}
    />
  );
}

/** For the hero card of a task that is not done. */
export function OpenTaskActions({ task }: { task: Task }): ReactElement | null {
  const navigation = useStackNavigation();
  const membership = useOwnMembership();
  const isReadOnly = useIsReadOnly();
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
      {assigneeId === null && <ClaimButton id={id} />}
      {assigneeId !== null && isSelfOrManager(membership, assigneeId) && (
        <ReleaseButton id={id} />
      )}
    </>
  );
}
