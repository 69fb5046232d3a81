import type { UserServices } from "@/services/user-services";
import { findOwnCheckIn } from "@/stores/own-check-in";
import { isPhotoUnsent } from "@/stores/photo-store";
import { listUnsentMutations } from "@/stores/queue-store";
import { formatCount } from "@shared/lib/number-format";
import type { MutationType } from "@shared/mutations/mutation";

import { useConfirm } from "./use-confirm";
import { useServices, useSession } from "./use-services";

function buildCheckInWarning(
  standName: string | undefined,
  unsentTypes: MutationType[],
): string | null {
  if (standName && unsentTypes.includes("checkIn.create"))
    return `Camp hasn't seen your check-in at ${standName}, and your reminders will stop.`;
  if (standName)
    return `You're still checked in at ${standName}, and your reminders will stop.`;
  if (unsentTypes.includes("checkIn.close"))
    return "Camp hasn't seen your check-out and may come looking for you.";
  return null;
}

function buildSignOutWarning({
  leaseViewStore,
  photoStore,
  queueStore,
}: UserServices): string {
  const unsentMutations = listUnsentMutations(queueStore.getState());
  const unsentCount = unsentMutations.length;
  const unsentPhotoCount = photoStore
    .getState()
    .filter((photo) => isPhotoUnsent(photo, queueStore.getState())).length;
  const checkInWarning = buildCheckInWarning(
    findOwnCheckIn(leaseViewStore.getState())?.stand.name,
    unsentMutations.map(({ type }) => type),
  );
  const sentences: string[] = [];
  if (checkInWarning) sentences.push(checkInWarning);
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
  const userServices = useSession((session) => session.userServices);
  const confirm = useConfirm();

  return async () => {
    if (!userServices) return;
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
