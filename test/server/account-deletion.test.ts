import { randomUUID } from "node:crypto";

import { findMembership } from "@shared/lib/record-lookup";

import {
  fetchBody,
  getSnapshot,
  sendAcceptedMutation,
  sendRequest,
  signUpUser,
  type TestUser,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { addMember, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { expectEventsToMatchSnapshot } from "../fixtures/test-socket";
import {
  createSecondSession,
  getSessionStatus,
  getSignInStatus,
  insertEntitlement,
} from "./account-actions";
import { listItems } from "./server-actions";

const TODAY = "2027-11-01";

const server = setUpTestServer();

function deleteAccount(user: TestUser, password = user.password) {
  return sendRequest(user, "POST", "/account/delete", { password });
}

test("a wrong password deletes nothing", async () => {
  const { member } = await createTestLease(server);

  const response = await deleteAccount(member, "wrong");

  expect(response.body.code).toBe("wrong_password");
  expect((await fetchBody(member, "GET", "/leases")).items).toHaveLength(1);
});

test("revokes every session", async () => {
  const user = await signUpUser(server);
  const secondSession = await createSecondSession(user);

  await deleteAccount(user);

  expect(await getSessionStatus(user)).toBe(401);
  expect(await getSessionStatus(secondSession)).toBe(401);
});

test("invalidates the password", async () => {
  const user = await signUpUser(server);

  await deleteAccount(user);

  expect(await getSignInStatus(user, user.password)).toBe(401);
});

test("frees the e-mail address for a new account", async () => {
  const user = await signUpUser(server);
  const { displayName, email, password } = user;
  await deleteAccount(user);

  const session = await fetchBody(server, "POST", "/auth/sign-up", {
    displayName,
    email,
    password,
  });

  expect(session.user.id).not.toBe(user.id);
});

test("closes the open check-in, also on an expired lease", async () => {
  const { lease, stand, manager, member } = await createTestLease(server, {
    plan: "expired",
  });
  await addCheckIn(member, stand);

  await expectEventsToMatchSnapshot(manager, lease.id, () =>
    deleteAccount(member),
  );

  expect(await listItems(manager, lease.id, "check-ins")).toMatchObject([
    { outAt: expect.any(String), closedBy: member.id },
  ]);
});

test("cancels upcoming reservations", async () => {
  const { lease, stand, manager, member } = await createTestLease(server, {
    today: TODAY,
  });
  await sendAcceptedMutation(member, lease.id, "reservation.create", {
    id: randomUUID(),
    standId: stand.id,
    date: "2027-11-03",
    slot: "am",
  });

  await deleteAccount(member);

  expect(await listItems(manager, lease.id, "reservations")).toMatchObject([
    { cancellationReason: "membership_ended" },
  ]);
});

test('keeps a harvest under "Former member"', async () => {
  const { lease, manager, member } = await createTestLease(server, {
    today: TODAY,
  });
  await sendAcceptedMutation(member, lease.id, "harvest.create", {
    id: randomUUID(),
    species: "hog",
    sex: "m",
    date: TODAY,
  });

  await deleteAccount(member);

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.harvests).toMatchObject([{ userId: member.id }]);
  expect(findMembership(records.memberships, member.id)).toMatchObject({
    displayName: "Former member",
    status: "removed",
  });
});

test("erases personal details, also from a lease that the user left earlier", async () => {
  const formerLease = await createTestLease(server);
  const { member } = await createTestLease(server);
  await addMember(formerLease, { user: member });
  await fetchBody(member, "PATCH", "/account", {
    displayName: "Dale Hutto",
    phone: "325-555-0142",
    emergencyContactName: "Joanne Hutto",
    emergencyContactPhone: "325-555-0186",
  });
  await sendAcceptedMutation(
    member,
    formerLease.lease.id,
    "membership.remove",
    { userId: member.id },
  );

  await deleteAccount(member);

  const rows = [
    ...(await server.runSql("select * from users where id = $1", [member.id])),
    ...(await server.runSql("select * from memberships where user_id = $1", [
      member.id,
    ])),
  ];
  expect(JSON.stringify(rows)).not.toMatch(/Hutto|\(325\)|@example|argon2/);
});

test("an owner is refused with the lease's name", async () => {
  const { manager } = await createTestLease(server);

  const response = await deleteAccount(manager);

  expect(response.body).toEqual({
    code: "owner_required",
    message: "First hand over or delete each lease you own: Cedar Creek.",
  });
});

test("a refused owner stays on their other leases", async () => {
  const { manager } = await createTestLease(server);
  await addMember(await createTestLease(server), { user: manager });

  await deleteAccount(manager);

  expect((await fetchBody(manager, "GET", "/leases")).items).toHaveLength(2);
});

test("an owner succeeds after handing over ownership", async () => {
  const testLease = await createTestLease(server);
  const { lease, manager } = testLease;
  const nextOwner = await addMember(testLease, { role: "manager" });
  await sendAcceptedMutation(
    manager,
    lease.id,
    "membership.transferOwnership",
    { userId: nextOwner.id },
  );

  expect((await deleteAccount(manager)).status).toBe(204);
});

test("an owner succeeds after deleting the lease", async () => {
  const { lease, manager } = await createTestLease(server);
  await fetchBody(manager, "POST", `/leases/${lease.id}/delete`, {
    name: lease.name,
  });

  expect((await deleteAccount(manager)).status).toBe(204);
});

test("a purchase stays with its lease and loses its payer", async () => {
  const testLease = await createTestLease(server);
  const payer = await addMember(testLease, { role: "manager" });
  await insertEntitlement(payer, testLease.lease.id);

  await deleteAccount(payer);

  expect(await server.runSql("select payer_id from entitlements")).toEqual([
    { payer_id: null },
  ]);
});
