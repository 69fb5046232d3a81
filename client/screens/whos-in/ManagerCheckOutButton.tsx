import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useConfirm } from "@/hooks/use-confirm";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { getFirstName } from "@/lib/hunter-names";
import type { CheckInDetails } from "@/lib/presence";

export function ManagerCheckOutButton({
  checkIn,
  stand,
  membership,
}: CheckInDetails): ReactElement {
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const firstName = getFirstName(membership.displayName);

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Check ${membership.displayName} out of ${stand.name}?`,
      message: `Only do this if you know ${firstName} is safe. Camp will no longer see them, and only they can check back in.`,
      confirmLabel: `Check ${firstName} out`,
      isDestructive: true,
    });
    if (isConfirmed) await submitMutation("checkIn.close", { id: checkIn.id });
  }

  return (
    <Button
      label="Check out for them"
      icon="log-out-outline"
      variant="dangerTint"
      onPress={handlePress}
    />
  );
}
