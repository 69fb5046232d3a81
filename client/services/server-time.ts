import { isValid } from "date-fns/isValid";

import type { Instant } from "@shared/records/base";

import type { UserContext } from "./user-context";

/** Stores the `Date` header of each response. */
export function trackServerTime({ api, serverTimeStore }: UserContext): void {
  api.interceptors.response.use((response) => {
    const serverTime = new Date(response.headers.date);
    // After a failed write, the previous time is still a valid lower bound.
    if (isValid(serverTime))
      serverTimeStore
        .updateState(() => serverTime.toISOString())
        .catch(() => {});
    return response;
  });
}

/** Returns the latest time that the server's clock is known to have passed, whatever this phone's clock reads. */
export function getKnownServerTime({
  identity,
  leaseCache,
  serverTimeStore,
}: UserContext): Instant | undefined {
  // The header has whole seconds only, and a check-in can arrive by socket after it.
  const times = Object.values(leaseCache.getState())
    .flatMap(({ records }) => records.checkIns)
    .filter(({ userId }) => userId === identity.userId)
    .map(({ inAt }) => inAt);
  return times
    .concat(serverTimeStore.getState() ?? [])
    .sort()
    .at(-1);
}
