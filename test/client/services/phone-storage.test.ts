import { randomUUID } from "node:crypto";

import { createStorageFault } from "../../fixtures/phone/fake-storage";
import { sendAcceptedMutation } from "../../fixtures/test-api";
import { addCheckIn } from "../../fixtures/test-check-ins";
import type { TestPhone } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import {
  buildLargeDocument,
  createLeaseWithPhone,
  getOwnCheckIn,
  getQueue,
  queueCheckIn,
  queueMutation,
} from "./phone-actions";

const server = setUpTestServer();

function getLargestValueBytes(phone: TestPhone) {
  return Math.max(
    ...[...phone.storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    ),
  );
}

describe("failures", () => {
  test.each(["manifest", "stands"])(
    "a failed read of the cached %s forces a snapshot",
    async (keyName) => {
      const { phone, lease, stand } = await createLeaseWithPhone(server);
      phone.storage.onRead = createStorageFault(new RegExp(keyName));

      await phone.restartApp();
      await phone.getUserServices().syncNow();

      expect(phone.network.requests.map(({ params }) => params)).toEqual([
        { sinceVersion: undefined },
      ]);
      expect(phone.getView(lease.id)?.records.stands).toEqual([stand]);
    },
  );

  test("a failed cache read keeps the queue", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    const id = await queueCheckIn(phone, stand);
    phone.storage.onRead = createStorageFault(/cache/);

    await phone.restartApp();

    expect(getQueue(phone).items).toMatchObject([
      { mutation: { payload: { id } } },
    ]);
  });

  test("a cache write that fails at its last key leaves storage unchanged", async () => {
    const { phone, stand, guest } = await createLeaseWithPhone(server);
    const contents = phone.storage.dumpContents();
    await addCheckIn(guest, stand);
    phone.storage.onWrite = createStorageFault(/manifest/);

    await phone.getUserServices().syncNow();

    expect(phone.storage.dumpContents()).toBe(contents);
  });

  test("a failed cache write does not keep a check-in off the screen", async () => {
    const { phone, lease, stand, guest } = await createLeaseWithPhone(server);
    const { id } = await addCheckIn(guest, stand);
    phone.storage.onWrite = createStorageFault(/cache/);

    await phone.getUserServices().syncNow();

    expect(phone.getView(lease.id)?.records.checkIns).toMatchObject([{ id }]);
  });
});

describe("size", () => {
  async function fillQueue() {
    const context = await createLeaseWithPhone(server, "manager");
    context.phone.network.setOffline(true);
    for (const payload of Array.from({ length: 5 }, buildLargeDocument))
      await queueMutation(
        context.phone,
        context.lease.id,
        "document.create",
        payload,
      );
    return context;
  }

  test("a collection of 2 MB is stored whole, in values under 1 MB", async () => {
    const { phone, lease, manager } = await createLeaseWithPhone(server);
    for (const payload of Array.from({ length: 14 }, buildLargeDocument))
      await sendAcceptedMutation(manager, lease.id, "document.create", payload);

    await phone.getUserServices().syncNow();
    await phone.restartApp();

    expect(getLargestValueBytes(phone)).toBeLessThan(1_000_000);
    expect(phone.getView(lease.id)?.records.documents).toHaveLength(14);
  });

  test("a mutation that would take the queue past 800 KB is refused", async () => {
    const { phone, lease } = await fillQueue();

    const result = await phone
      .getUserServices()
      .enqueueMutation(lease.id, "document.create", buildLargeDocument());

    expect(result).toMatchObject({ status: "rejected", code: "queue_full" });
  });

  test("check-ins are still queued past 800 KB", async () => {
    const { phone, lease, stand } = await fillQueue();
    const firstId = await queueCheckIn(phone, stand);
    while (getLargestValueBytes(phone) <= 800_000)
      await queueMutation(phone, lease.id, "checkIn.update", {
        id: firstId,
        note: "鹿".repeat(2000),
      });

    const id = await queueCheckIn(phone, stand);

    expect(getOwnCheckIn(phone)).toMatchObject({ checkIn: { id } });
  });
});

describe("working set", () => {
  test("a launch drops closed check-ins older than 14 days and keeps open ones", async () => {
    const { phone, lease, stand, manager, guest } =
      await createLeaseWithPhone(server);
    const openCheckIn = await addCheckIn(manager, stand);
    const { id } = await addCheckIn(guest, stand);
    await sendAcceptedMutation(guest, lease.id, "checkIn.close", { id });
    server.setNow("2027-11-20T12:00:00Z");
    const recentCheckIn = await addCheckIn(guest, stand);
    await phone.getUserServices().syncNow();

    await phone.restartApp();

    const ids = phone
      .getView(lease.id)
      ?.records.checkIns.map((checkIn) => checkIn.id);
    expect(new Set(ids)).toEqual(new Set([openCheckIn.id, recentCheckIn.id]));
  });

  test("an earlier season start brings back the harvests that a launch dropped", async () => {
    const { phone, lease, manager } = await createLeaseWithPhone(server);
    const harvest = {
      id: randomUUID(),
      species: "hog",
      sex: "m",
      date: "2027-09-01",
    };
    await sendAcceptedMutation(manager, lease.id, "harvest.create", harvest);
    await sendAcceptedMutation(manager, lease.id, "lease.update", {
      seasonStart: "2027-10-01",
    });
    await phone.getUserServices().syncNow();
    await phone.restartApp();
    expect(phone.getView(lease.id)?.records.harvests).toEqual([]);

    await sendAcceptedMutation(manager, lease.id, "lease.update", {
      seasonStart: "2027-08-01",
    });
    await phone.getUserServices().syncNow();

    expect(phone.getView(lease.id)?.records.harvests).toMatchObject([harvest]);
  });

  test("a demotion to guest removes members-only documents from storage", async () => {
    const { phone, lease, manager, member } =
      await createLeaseWithPhone(server);
    const document = {
      id: randomUUID(),
      kind: "gate",
      title: "Gate",
      body: "Code 4417",
      membersOnly: true,
    };
    await sendAcceptedMutation(manager, lease.id, "document.create", document);
    await phone.getUserServices().syncNow();
    expect(phone.storage.dumpContents()).toContain("Code 4417");

    await sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
      userId: member.id,
      role: "guest",
    });
    await phone.getUserServices().syncNow();

    expect(phone.storage.dumpContents()).not.toContain("Code 4417");
  });
});
