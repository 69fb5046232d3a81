import { findMembership } from "@shared/lib/record-lookup";

import {
  fetchBody,
  getSnapshot,
  sendAcceptedMutation,
  sendRequest,
  signUpUser,
  type TestUser,
} from "../fixtures/test-api";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import {
  expectEventsToMatchSnapshot,
  openLeaseSocket,
} from "../fixtures/test-socket";
import {
  createSecondSession,
  getSessionStatus,
  getSignInStatus,
} from "./account-actions";

const PHONE = "(325) 555-0142";
const NEW_PASSWORD = "eight-point-buck";

const server = setUpTestServer();

describe("a profile change", () => {
  function updateProfile(user: TestUser, changes: object) {
    return sendRequest(user, "PATCH", "/account", changes);
  }

  async function getMemberPhone({ lease, manager }: TestLease, userId: string) {
    const { records } = await getSnapshot(manager, lease.id);
    return findMembership(records.memberships, userId)?.phone;
  }

  test("keeps the fields that it omits", async () => {
    const user = await signUpUser(server);
    await updateProfile(user, {
      phone: "3255550142",
      emergencyContactName: "Jo",
    });

    await updateProfile(user, { displayName: "Sammy" });

    expect(await fetchBody(user, "GET", "/account")).toMatchObject({
      user: { displayName: "Sammy", phone: PHONE, emergencyContactName: "Jo" },
    });
  });

  test("clears a field that is blank", async () => {
    const user = await signUpUser(server);
    await updateProfile(user, { phone: PHONE });

    const { body } = await updateProfile(user, { phone: "" });

    expect(body.user.phone).toBeNull();
  });

  test.each([{ displayName: " " }, { emergencyContactPhone: "555" }])(
    "refuses %j",
    async (changes) => {
      const response = await updateProfile(await signUpUser(server), changes);

      expect(response.status).toBe(400);
    },
  );

  test("cannot set the e-mail address", async () => {
    const user = await signUpUser(server);

    const { body } = await updateProfile(user, { email: "other@example.com" });

    expect(body.user.email).toBe(user.email);
  });

  test("reaches another member's socket", async () => {
    const { lease, member, guest } = await createTestLease(server);

    const events = await expectEventsToMatchSnapshot(guest, lease.id, () =>
      updateProfile(member, { phone: PHONE }),
    );

    expect(events).toMatchObject([
      { records: { memberships: [{ phone: PHONE, email: null }] } },
    ]);
  });

  test("reaches every lease, including an expired one", async () => {
    const expiredLease = await createTestLease(server, { plan: "expired" });
    const trialLease = await createTestLease(server);
    const member = await addMember(trialLease, { user: expiredLease.member });

    await updateProfile(member, { phone: PHONE });

    expect(await getMemberPhone(expiredLease, member.id)).toBe(PHONE);
    expect(await getMemberPhone(trialLease, member.id)).toBe(PHONE);
  });

  test("does not reach a lease that the user left", async () => {
    const testLease = await createTestLease(server);
    const { lease, member } = testLease;
    await sendAcceptedMutation(member, lease.id, "membership.remove", {
      userId: member.id,
    });

    await updateProfile(member, { phone: PHONE });

    expect(await getMemberPhone(testLease, member.id)).toBeNull();
  });
});

describe("a password change", () => {
  function changePassword(user: TestUser, fields: object = {}) {
    return sendRequest(user, "POST", "/account/password", {
      currentPassword: user.password,
      newPassword: NEW_PASSWORD,
      ...fields,
    });
  }

  test("replaces the old password", async () => {
    const user = await signUpUser(server);

    await changePassword(user);

    expect(await getSignInStatus(user, user.password)).toBe(401);
    expect(await getSignInStatus(user, NEW_PASSWORD)).toBe(200);
  });

  test("revokes every session but the caller's", async () => {
    const user = await signUpUser(server);
    const secondSession = await createSecondSession(user);

    await changePassword(user);

    expect(await getSessionStatus(user)).toBe(200);
    expect(await getSessionStatus(secondSession)).toBe(401);
  });

  test("closes another session's socket on another instance", async () => {
    const { lease, member } = await createTestLease(server);
    const { url } = await server.startInstance();
    const { token } = await createSecondSession(member);
    const socket = await openLeaseSocket({ url, token }, lease.id);

    await changePassword(member);

    expect(await socket.waitForClose()).toEqual({
      code: 4401,
      reason: "unauthenticated",
    });
  });

  test("refuses a wrong current password", async () => {
    const response = await changePassword(await signUpUser(server), {
      currentPassword: "wrong",
    });

    expect(response).toMatchObject({
      status: 403,
      body: { code: "wrong_password" },
    });
  });

  test("refuses a new password of 7 characters", async () => {
    const response = await changePassword(await signUpUser(server), {
      newPassword: "1234567",
    });

    expect(response.status).toBe(400);
  });

  test("is refused after 10 wrong passwords", async () => {
    const user = await signUpUser(server);
    await Promise.all(
      Array.from({ length: 10 }, () =>
        changePassword(user, { currentPassword: "wrong" }),
      ),
    );

    expect((await changePassword(user)).status).toBe(429);
  });
});
