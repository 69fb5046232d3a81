import { act } from "@testing-library/react-native";

import { renderLease, type RenderedApp } from "../../../fixtures/render-app";
import { getSnapshot } from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import type { TestServer } from "../../../fixtures/test-server";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";

/** Tests start at 9:00 AM Central time on this date. Dark time is 7:47 PM. */
export const today = "2027-11-03";

export function getTodayInstant(time: string) {
  return new Date(`${today}T${time}-05:00`).toISOString();
}

export async function setLeaseTime(
  server: TestServer,
  app: RenderedApp,
  time: string,
) {
  server.setNow(getTodayInstant(time));
  await act(async () => app.phone.clock.fireDueTimers());
}

/** Waits until the server's open check-ins match `expected`. */
export function expectOpenCheckIns(
  { lease, manager }: TestLease,
  expected: object[],
) {
  return waitForAssertion(async () => {
    const { checkIns } = (await getSnapshot(manager, lease.id)).records;
    expect(checkIns.filter(({ outAt }) => outAt === null)).toMatchObject(
      expected,
    );
  });
}

/** The member is checked in at Creek Bottom with Eli until 11:00 AM. Oat Patch is free. */
export async function renderCheckedInMember(server: TestServer) {
  const testLease = await createTestLease(server, { today });
  const { lease, member, stand } = testLease;
  const otherStand = await addStand(testLease, { name: "Oat Patch" });
  const details = { note: "with Eli", expectedOutAt: getTodayInstant("11:00") };
  await addCheckIn(member, stand, details);
  return {
    testLease,
    otherStand,
    details,
    app: await renderLease(member, lease.id),
  };
}
