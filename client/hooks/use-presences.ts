import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isOverdueAt, listOpenCheckIns, type Presence } from "@/lib/presence";

import { useLease, useRecords } from "./use-lease";
import { useServices } from "./use-services";

/**
 * Returns one presence per open check-in, earliest first. A clock tick re-renders the caller only when
 * a hunter becomes overdue. Only the fields keep their identity, so spread them into a `memo` row.
 */
export function usePresences(): Presence[] {
  const lease = useLease();
  const checkIns = useRecords("checkIns");
  const stands = useRecords("stands");
  const memberships = useRecords("memberships");
  const openCheckIns = listOpenCheckIns(checkIns, stands, memberships, lease);
  const overdueIds = useStore(
    useServices().nowStore,
    useShallow((now) =>
      openCheckIns
        .filter(({ dueAt }) => isOverdueAt(dueAt, now))
        .map(({ checkIn }) => checkIn.id),
    ),
  );
  return openCheckIns.map((openCheckIn) => ({
    ...openCheckIn,
    isOverdue: overdueIds.includes(openCheckIn.checkIn.id),
  }));
}

export function useOverdueCount(): number {
  return usePresences().filter((presence) => presence.isOverdue).length;
}
