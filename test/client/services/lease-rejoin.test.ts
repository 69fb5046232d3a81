import { millisecondsInMinute } from "date-fns/constants";

import { createStorageFault } from "../../fixtures/phone/fake-storage";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import { createInvite } from "../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitUntil } from "../../fixtures/wait-until";
import {
  createLeaseWithPhone,
  holdNextResponse,
  queueCheckIn,
  removeMember,
} from "./phone-actions";

const server = setUpTestServer();

/** Returns a phone that has yet to learn of its user's removal, and a code that readmits them. */
async function createRemovedPhone() {
  const context = await createLeaseWithPhone(server);
  await removeMember(context);
  server.setNow("2027-11-04T12:00:00Z");
  const { code } = await createInvite(context);
  return { ...context, code };
}

test("a purged lease is cached again after the user rejoins", async () => {
  const { phone, lease, stand, code } = await createRemovedPhone();
  await phone.getUserServices().syncNow();

  await phone.getUserServices().joinLease(code);

  const view = await waitUntil(() => phone.getView(lease.id));
  expect(view.records.stands).toEqual([stand]);
});

describe("a check-in queued after rejoining", () => {
  test("survives a membership_removed rejection that arrives late", async () => {
    const { phone, lease, manager, stand, code } = await createRemovedPhone();
    const rejection = holdNextResponse(phone, "/sync");
    await queueCheckIn(phone, stand);
    await rejection.waitForResponse();
    await phone.getUserServices().joinLease(code);
    const id = await queueCheckIn(phone, stand);

    rejection.releaseResponse();
    await waitUntilQueueIsEmpty(phone);

    expect(await fetchCheckIns(manager, lease.id)).toMatchObject([{ id }]);
  });

  test("survives a 403 that arrives late", async () => {
    const { phone, lease, manager, stand, code } = await createRemovedPhone();
    const refusal = holdNextResponse(phone, "/changes");
    const lateSync = phone.getUserServices().syncNow();
    await refusal.waitForResponse();
    await phone.getUserServices().joinLease(code);
    phone.network.setOffline(true);
    const id = await queueCheckIn(phone, stand);

    refusal.releaseResponse();
    await lateSync;
    phone.network.setOffline(false);
    await waitUntilQueueIsEmpty(phone);

    expect(await fetchCheckIns(manager, lease.id)).toMatchObject([{ id }]);
  });

  test("survives the retry of a purge that had failed", async () => {
    const { phone, lease, manager, stand, code } = await createRemovedPhone();
    phone.storage.onWrite = createStorageFault(/\/preferences/);
    await phone.getUserServices().syncNow();
    await phone.getUserServices().joinLease(code);
    phone.network.setOffline(true);
    const id = await queueCheckIn(phone, stand);

    phone.clock.advanceBy(millisecondsInMinute);
    await phone.getUserServices().syncNow();
    phone.network.setOffline(false);
    await waitUntilQueueIsEmpty(phone);

    expect(await fetchCheckIns(manager, lease.id)).toMatchObject([{ id }]);
  });
});
