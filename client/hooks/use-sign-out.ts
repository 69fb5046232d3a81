import type { UserServices } from "@/services/user-services";
import { findOwnCheckIn } from "@/stores/own-check-in";
import { isPhotoUnsent } from "@/stores/photo-store";
import { listUnsentMutations } from "@/stores/queue-store";
import { formatCount } from "@shared/lib/number-format";

import { useConfirm } from "./use-confirm";
import { useServices, useUserServices } from "./use-services";

function buildSignOutWarning({
  leaseViewStore,
  photoStore,
  queueStore,
}: UserServices): string {
  const ownCheckIn = findOwnCheckIn(leaseViewStore.getState());
  const unsentCount = listUnsentMutations(queueStore.getState()).length;
  const unsentPhotoCount = photoStore
    .getState()
    .filter((photo) => isPhotoUnsent(photo, queueStore.getState())).length;
  const sentences: string[] = [];
  if (ownCheckIn)
    sentences.push(
      `You're still checked in at ${ownCheckIn.stand.name}, and your reminders will stop.`,
    );
  if (unsentCount > 0)
    sentences.push(
      `${formatCount(unsentCount, "unsent change")} will be lost.`,
    );
  if (unsentPhotoCount > 0)
    sentences.push(
      `${formatCount(unsentPhotoCount, "unsent photo")} will be lost.`,
    );
  sentences.push("You'll need signal to sign in again.");
  return sentences.join(" ");
}

/** Returns a function that asks first and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { endSession } = useServices();
  const userServices = useUserServices();
  const confirm = useConfirm();

  return async () => {
    const message = buildSignOutWarning(userServices);
    if (
      await confirm({
        title: "Sign out?",
        message,
        confirmLabel: "Sign out",
        isDestructive: true,
      })
    )
      await endSession();
  };
}
