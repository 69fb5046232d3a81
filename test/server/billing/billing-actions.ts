import type { StoreName } from "@shared/api/billing";

import { getSnapshot, sendRequest } from "../../fixtures/test-api";
import type { TestLease } from "../../fixtures/test-lease";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";

export const TODAY = "2027-11-01";
export const EXPIRES_AT = "2028-11-01T14:00:00.000Z";

export function sendReceipt(
  { lease, manager }: TestLease,
  store: StoreName,
  receipt: string,
) {
  return sendRequest(manager, "POST", `/leases/${lease.id}/subscription`, {
    store,
    receipt,
  });
}

/** Returns the lease as a member's phone receives it. */
export async function fetchLease({ lease, member }: TestLease) {
  const { records } = await getSnapshot(member, lease.id);
  return records.leases[0];
}

export function waitForLease(testLease: TestLease, expected: object) {
  return waitForAssertion(async () =>
    expect(await fetchLease(testLease)).toMatchObject(expected),
  );
}
