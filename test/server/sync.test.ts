import { randomUUID } from "node:crypto";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
  sendMutations,
  sendRequest,
  signUpUser,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { buildCheckIn, buildMessage, listItems } from "./server-actions";

const server = setUpTestServer();

describe("exactly once", () => {
  test("a replay returns the first result and does not undo a later write", async () => {
    const { lease, manager } = await createTestLease(server);
    const clientId = randomUUID();
    const firstResult = await sendMutation(
      manager,
      lease.id,
      "lease.update",
      { name: "Pecan Flat" },
      { clientId },
    );
    await sendMutation(manager, lease.id, "lease.update", { name: "Dry Fork" });

    const replayResult = await sendMutation(
      manager,
      lease.id,
      "lease.update",
      { name: "Pecan Flat" },
      { clientId },
    );

    expect(replayResult).toEqual(firstResult);
    expect(await getSnapshot(manager, lease.id)).toMatchObject({
      records: { leases: [{ name: "Dry Fork" }] },
    });
  });

  test("parallel copies of a request all get one result", async () => {
    const { lease, stand, member } = await createTestLease(server);
    const { version } = await getSnapshot(member, lease.id);
    const checkIn = buildCheckIn(stand);

    const results = await Promise.all(
      Array.from({ length: 5 }, () => sendMutations(member, [checkIn])),
    );

    expect(results.flat()).toEqual(
      Array(5).fill({
        clientId: checkIn.clientId,
        status: "accepted",
        version: version + 1,
      }),
    );
  });

  test("a clientId repeated within a request is applied once", async () => {
    const { lease, member } = await createTestLease(server);
    const message = buildMessage(lease.id);

    const results = await sendMutations(member, [message, message]);

    expect(results).toMatchObject([
      { status: "accepted" },
      { status: "accepted" },
    ]);
    expect(await listItems(member, lease.id, "messages")).toHaveLength(1);
  });

  test("a replayed rejection persists after its cause is removed", async () => {
    const { lease, manager, member } = await createTestLease(server);
    const announcement = buildMessage(lease.id, "Dues are due", "announce");
    await sendMutations(member, [announcement]);
    await sendAcceptedMutation(manager, lease.id, "membership.changeRole", {
      userId: member.id,
      role: "manager",
    });

    expect(await sendMutations(member, [announcement])).toMatchObject([
      { code: "forbidden" },
    ]);
  });

  test("two users can use the same clientId", async () => {
    const { lease, stand, member, guest } = await createTestLease(server);
    const clientId = randomUUID();

    await addCheckIn(member, stand, { clientId });
    await addCheckIn(guest, stand, { clientId });

    expect(await listItems(member, lease.id, "check-ins")).toHaveLength(2);
  });
});

describe("a faulty mutation is rejected alone", () => {
  test.each([
    ["an unknown type", { type: "stand.paint" }, "unknown_mutation_type"],
    ["no payload", { payload: null }, "invalid_payload"],
    [
      "NUL in its text",
      { payload: { id: randomUUID(), channel: "camp", text: "a\0b" } },
      "invalid_payload",
    ],
    ["a malformed time", { createdAt: "yesterday" }, "invalid_payload"],
    ["a malformed lease id", { leaseId: "cedar-creek" }, "invalid_payload"],
    ["an unknown lease", { leaseId: randomUUID() }, "not_found"],
  ])("with %s", async (_description, fields, code) => {
    const { lease, stand, member } = await createTestLease(server);

    const results = await sendMutations(member, [
      { ...buildMessage(lease.id), ...fields },
      buildCheckIn(stand),
    ]);

    expect(results).toMatchObject([
      { status: "rejected", code },
      { status: "accepted" },
    ]);
  });

  describe("when a database constraint refuses it", () => {
    beforeAll(() =>
      server.runSql(
        "alter table messages add constraint refuses_gate_code check (text not like 'Gate code%')",
      ),
    );

    test("the rest of its batch is saved", async () => {
      const { lease, member } = await createTestLease(server);
      const messages = ["Before", "Gate code 4417", "After"].map((text) =>
        buildMessage(lease.id, text),
      );

      const results = await sendMutations(member, messages);

      expect(results).toMatchObject([
        { status: "accepted" },
        { code: "not_saved" },
        { status: "accepted" },
      ]);
      expect(await listItems(member, lease.id, "messages")).toHaveLength(2);
    });

    test("the log names the constraint but not the values", async () => {
      const { lease, member } = await createTestLease(server);

      await sendMutations(member, [buildMessage(lease.id, "Gate code 4417")]);

      expect(server.logLines.join()).toContain("refuses_gate_code");
      expect(server.logLines.join()).not.toContain("Gate code 4417");
    });
  });
});

describe("limits", () => {
  test("accepts 200 mutations", async () => {
    const { stand, member } = await createTestLease(server);

    const results = await sendMutations(
      member,
      Array.from({ length: 200 }, () => buildCheckIn(stand)),
    );

    expect(results).toMatchObject(Array(200).fill({ status: "accepted" }));
  });

  test("refuses 201 mutations", async () => {
    const { stand, member } = await createTestLease(server);
    const mutations = Array.from({ length: 201 }, () => buildCheckIn(stand));

    const response = await sendRequest(member, "POST", "/sync", {
      sentAt: server.getNow(),
      mutations,
    });

    expect(response).toMatchObject({
      status: 400,
      body: { message: "A sync request can hold at most 200 mutations." },
    });
  });

  test("refuses a body over 1 MB", async () => {
    const response = await sendRequest(
      await signUpUser(server),
      "POST",
      "/sync",
      { text: "x".repeat(1_000_000) },
    );

    expect(response).toMatchObject({
      status: 413,
      body: { message: "A request can be at most 1 MB." },
    });
  });

  test("names the field of a mutation that has no clientId", async () => {
    const response = await sendRequest(
      await signUpUser(server),
      "POST",
      "/sync",
      { sentAt: server.getNow(), mutations: [{}] },
    );

    expect(response).toMatchObject({
      status: 400,
      body: { message: '"mutations.0.clientId" is missing or not valid.' },
    });
  });
});

describe("with the server's clock at 15:00", () => {
  test.each([
    { createdAt: "14:00", sentAt: "14:58", inAt: "14:00" },
    { createdAt: "14:00", sentAt: "14:57", inAt: "14:03" },
    { createdAt: "17:30", sentAt: "18:00", inAt: "14:30" },
    { createdAt: "15:01", sentAt: "15:01", inAt: "15:00" },
  ])(
    "createdAt $createdAt sent at $sentAt becomes $inAt",
    async ({ createdAt, sentAt, inAt }) => {
      server.setNow("2027-11-01T15:00:00Z");
      const { lease, stand, member } = await createTestLease(server);

      await addCheckIn(member, stand, {
        createdAt: `2027-11-01T${createdAt}:00Z`,
        sentAt: `2027-11-01T${sentAt}:00Z`,
      });

      expect(await listItems(member, lease.id, "check-ins")).toMatchObject([
        { inAt: `2027-11-01T${inAt}:00.000Z` },
      ]);
    },
  );
});
