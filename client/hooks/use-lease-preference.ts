import { useStore } from "zustand";

import type { LeasePreferences } from "@/stores/preferences-store";

import { useLeaseId, useUserServices } from "./use-services";

/** Like `useState`, stored on this phone for the current lease. The setter rejects if the write fails. */
export function useLeasePreference<Name extends keyof LeasePreferences>(
  name: Name,
): [LeasePreferences[Name], (value: LeasePreferences[Name]) => Promise<void>] {
  const leaseId = useLeaseId();
  const { preferencesStore } = useUserServices();
  const value = useStore(
    preferencesStore,
    (preferences) => preferences[leaseId]?.[name],
  );

  function setValue(nextValue: LeasePreferences[Name]): Promise<void> {
    return preferencesStore.updateState((preferences) => ({
      ...preferences,
      [leaseId]: { ...preferences[leaseId], [name]: nextValue },
    }));
  }

  return [value, setValue];
}
