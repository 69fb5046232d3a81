import {
  fetchBody,
  sendAcceptedMutation,
  sendRequest,
  signUpUser,
  type TestUser,
} from "../fixtures/test-api";
import {
  addMember,
  createInvite,
  createTestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { expectEventsToMatchSnapshot } from "../fixtures/test-socket";
import { listItems } from "./server-actions";

const INVALID_CODE_RESPONSE = {
  status: 400,
  body: { message: "Code not valid." },
};

const server = setUpTestServer();

function sendJoin(user: TestUser, code: string) {
  return sendRequest(user, "POST", "/leases/join", { code });
}

async function sendJoinAsNewUser(code: string) {
  return sendJoin(await signUpUser(server), code);
}

describe("an invite", () => {
  test("has 8 unambiguous characters and lasts 14 days and 40 uses", async () => {
    const testLease = await createTestLease(server, { today: "2027-10-01" });

    expect(await createInvite(testLease, "member")).toMatchObject({
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      expiresAt: "2027-10-15T14:00:00.000Z",
      usesLeft: 40,
    });
  });

  test("for a manager works once", async () => {
    const { code } = await createInvite(
      await createTestLease(server),
      "manager",
    );
    await sendJoinAsNewUser(code);

    expect(await sendJoinAsNewUser(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test("cannot be created on an expired lease", async () => {
    const { lease, manager } = await createTestLease(server, {
      plan: "expired",
    });

    const response = await sendRequest(
      manager,
      "POST",
      `/leases/${lease.id}/invites`,
      { role: "guest" },
    );

    expect(response).toMatchObject({
      status: 403,
      body: { code: "plan_expired" },
    });
  });

  test("stops working when it is revoked", async () => {
    const { lease, manager } = await createTestLease(server);
    const { id, code } = await createInvite({ lease, manager });

    await fetchBody(manager, "DELETE", `/leases/${lease.id}/invites/${id}`);

    expect(await sendJoinAsNewUser(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test("stops working when it expires", async () => {
    const { code, expiresAt } = await createInvite(
      await createTestLease(server),
    );

    server.setNow(expiresAt);

    expect(await sendJoinAsNewUser(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

describe("joining", () => {
  test("shows the new member to the others, with the code's role", async () => {
    const { lease, manager } = await createTestLease(server);
    const { code } = await createInvite({ lease, manager }, "guest");
    const user = await signUpUser(server, { displayName: "Eli Hutto" });

    const events = await expectEventsToMatchSnapshot(manager, lease.id, () =>
      sendJoin(user, code),
    );

    expect(events).toMatchObject([
      {
        records: {
          memberships: [{ displayName: "Eli Hutto", role: "guest" }],
          invites: [{ usesLeft: 39 }],
        },
      },
    ]);
  });

  test("accepts lower case, spaces and dashes", async () => {
    const { code, leaseId } = await createInvite(await createTestLease(server));

    const response = await sendJoinAsNewUser(
      ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase(),
    );

    expect(response.body.lease.id).toBe(leaseId);
  });

  test.each(["OOOOOOOO", "ABC", ""])('refuses the code "%s"', async (code) => {
    expect(await sendJoinAsNewUser(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test("a second time changes no role", async () => {
    const { lease, manager, guest } = await createTestLease(server);
    const invite = await createInvite({ lease, manager }, "manager");

    const response = await sendJoin(guest, invite.code);

    expect(response.body.lease.role).toBe("guest");
  });

  test("a second time keeps the code's usesLeft", async () => {
    const { lease, manager, member } = await createTestLease(server);
    const invite = await createInvite({ lease, manager });

    await sendJoin(member, invite.code);

    expect(await listItems(manager, lease.id, "invites")).toContainEqual(
      invite,
    );
  });

  test("can be retried with a code that the first attempt exhausted", async () => {
    const { code } = await createInvite(
      await createTestLease(server),
      "manager",
    );
    const user = await signUpUser(server);
    await sendJoin(user, code);

    expect(await sendJoin(user, code)).toMatchObject({ status: 200 });
  });

  test("admits 9 of 11 parallel requests when 3 of a camp plan's 12 members have joined", async () => {
    const { code } = await createInvite(
      await createTestLease(server, { plan: "camp" }),
    );

    const responses = await Promise.all(
      Array.from({ length: 11 }, () => sendJoinAsNewUser(code)),
    );

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals.map(({ body }) => body.message)).toEqual([
      "This lease is full.",
      "This lease is full.",
    ]);
  });

  test("admits 1 of 5 parallel requests with a single-use code", async () => {
    const { code } = await createInvite(
      await createTestLease(server),
      "manager",
    );

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => sendJoinAsNewUser(code)),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject(
      Array(4).fill(INVALID_CODE_RESPONSE),
    );
  });

  test("is refused once the plan has expired", async () => {
    const testLease = await createTestLease(server, { today: "2027-10-01" });
    server.setNow("2027-10-30T15:00:00Z");
    const { code } = await createInvite(testLease);

    server.setNow("2027-11-02T15:00:00Z");

    expect(await sendJoinAsNewUser(code)).toMatchObject({
      status: 403,
      body: { code: "plan_expired" },
    });
  });

  test("readmits a removed member with a code from after the removal", async () => {
    const { lease, manager, member } = await createTestLease(server);
    await sendAcceptedMutation(manager, lease.id, "membership.remove", {
      userId: member.id,
    });
    const { code } = await createInvite({ lease, manager }, "guest");

    await sendJoin(member, code);

    expect(await fetchBody(member, "GET", "/leases")).toMatchObject({
      items: [{ role: "guest" }],
    });
  });

  test.each([
    ["member", [{ amountCents: 30_000 }]],
    ["guest", []],
  ] as const)("as a %s bills the dues %j", async (role, expectedDues) => {
    const { lease, manager } = await createTestLease(server);
    await sendAcceptedMutation(manager, lease.id, "dues.bulkUpdate", {
      season: lease.season,
      amountCents: 30_000,
    });

    const user = await addMember({ lease, manager }, { role });

    expect(await listItems(user, lease.id, "dues")).toMatchObject(expectedDues);
  });

  test("is refused after 10 wrong codes", async () => {
    const { code } = await createInvite(await createTestLease(server));
    const user = await signUpUser(server);
    await Promise.all(
      Array.from({ length: 10 }, () => sendJoin(user, "OOOOOOOO")),
    );

    expect(await sendJoin(user, code)).toMatchObject({
      status: 429,
      body: { code: "too_many_attempts" },
    });
  });
});
