import { createStorageFault } from "../../fixtures/phone/fake-storage";
import { sendRequest } from "../../fixtures/test-api";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import { waitUntilQueueIsEmpty } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import { waitForAssertion } from "../../fixtures/wait-for-assertion";
import { waitUntil } from "../../fixtures/wait-until";
import { createCheckedInPhone } from "./checked-in-phone";
import {
  createLeaseWithPhone,
  getOwnCheckIn,
  getQueue,
  holdNextResponse,
  queueCheckIn,
  revokeSessions,
  signInUser,
} from "./phone-actions";

const server = setUpTestServer();

describe("launch", () => {
  test("opens the last lease from disk with no request", async () => {
    const { phone, lease } = await createLeaseWithPhone(server);
    const view = phone.getView(lease.id);

    await phone.restartApp();

    expect(phone.services.sessionStore.getState().account?.activeLeaseId).toBe(
      lease.id,
    );
    expect(phone.getView(lease.id)).toEqual(view);
    expect(phone.network.requests).toEqual([]);
  });

  test("a failed queue read starts no services", async () => {
    const { phone } = await createLeaseWithPhone(server);
    phone.storage.onRead = createStorageFault(/queue$/);

    await phone.restartApp();

    expect(phone.services.sessionStore.getState()).toMatchObject({
      status: "unreadable",
      userServices: null,
    });
  });

  test("the queue is whole once a failed read succeeds", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    const id = await queueCheckIn(phone, stand);
    phone.storage.onRead = createStorageFault(/queue$/);
    await phone.restartApp();

    phone.storage.onRead = () => {};
    await phone.services.restoreSession();

    expect(getOwnCheckIn(phone)).toMatchObject({
      checkIn: { id },
      isPending: true,
    });
  });

  test("a failed token read is not a sign-out", async () => {
    const { phone } = await createLeaseWithPhone(server);
    jest
      .spyOn(phone.tokenStorage, "readToken")
      .mockRejectedValue(new Error("Keychain is locked"));

    await phone.restartApp();

    expect(phone.services.sessionStore.getState().status).toBe("unreadable");
  });
});

describe("a 401", () => {
  async function queueCheckInWithRevokedToken() {
    const context = await createLeaseWithPhone(server);
    const { phone, member, stand } = context;
    await revokeSessions(member);
    const id = await queueCheckIn(phone, stand);
    await waitUntil(
      () => phone.services.sessionStore.getState().token === null,
    );
    return { ...context, id };
  }

  test("keeps the queue and the reminders", async () => {
    const { phone, id } = await queueCheckInWithRevokedToken();

    expect(getOwnCheckIn(phone)).toMatchObject({
      checkIn: { id },
      isPending: true,
    });
    expect(phone.notifications.listScheduled()).not.toEqual([]);
  });

  test("notifies the hunter that a queued check-in cannot be sent", async () => {
    const { phone } = await queueCheckInWithRevokedToken();

    await waitForAssertion(async () =>
      expect(phone.notifications.listDisplayed()).toMatchObject([
        { title: "Sign in to reach camp" },
      ]),
    );
  });

  test("notifies nobody while no check-in is queued", async () => {
    const { phone, member } = await createLeaseWithPhone(server);
    await revokeSessions(member);

    await phone.services.syncInBackground();

    expect(phone.services.sessionStore.getState().token).toBeNull();
    expect(phone.notifications.listDisplayed()).toEqual([]);
  });

  test("notifies the hunter of a check-out that is queued afterwards", async () => {
    const { phone, lease, member, id } = await createCheckedInPhone(server);
    await revokeSessions(member);
    await phone.services.syncInBackground();

    phone.notifications.pressCheckOutAction({
      leaseId: lease.id,
      checkInId: id,
    });

    await waitForAssertion(async () =>
      expect(phone.notifications.listDisplayed()).toMatchObject([
        { title: "Sign in to reach camp" },
      ]),
    );
  });

  test("has its notification removed by the next sign-in", async () => {
    const { phone, member } = await queueCheckInWithRevokedToken();
    await waitUntil(() => phone.notifications.listDisplayed().length === 1);

    await signInUser(phone, member);

    expect(phone.notifications.listDisplayed()).toEqual([]);
  });

  test("stops the socket from reconnecting", async () => {
    const { phone, socket } = await queueCheckInWithRevokedToken();

    socket.getLastConnection().closeFromServer();
    phone.clock.advanceBy(60_000);

    expect(socket.connections).toHaveLength(1);
  });

  test("gives the next user neither the queue nor the reminders", async () => {
    const { phone, guest } = await queueCheckInWithRevokedToken();

    await signInUser(phone, guest);

    expect(getQueue(phone).items).toEqual([]);
    expect(phone.notifications.listScheduled()).toEqual([]);
  });

  test("keeps the queue for its user while another user signs in and out", async () => {
    const { phone, lease, manager, member, guest, id } =
      await queueCheckInWithRevokedToken();
    await signInUser(phone, guest);
    await phone.services.endSession();

    await signInUser(phone, member);
    await waitUntilQueueIsEmpty(phone);

    expect(await fetchCheckIns(manager, lease.id)).toMatchObject([
      { id, userId: member.id },
    ]);
  });

  test("for a previous token does not end the new session", async () => {
    const { phone, member } = await createLeaseWithPhone(server);
    await revokeSessions(member);
    const { waitForResponse, releaseResponse } = holdNextResponse(
      phone,
      "/leases",
    );
    const refresh = phone.getUserServices().refreshLeases();
    await waitForResponse();
    await signInUser(phone, member);

    releaseResponse();

    await expect(refresh).rejects.toMatchObject({ status: 401 });
    expect(phone.services.sessionStore.getState().token).not.toBeNull();
  });
});

describe("sign-out", () => {
  test("clears storage, token and reminders with no signal", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    await queueCheckIn(phone, stand);
    await waitUntil(() => phone.notifications.listScheduled().length > 0);

    await phone.services.endSession();

    expect(phone.storage.dumpContents()).toBe("");
    expect(await phone.tokenStorage.readToken()).toBeNull();
    expect(await phone.notifications.listNotificationIds()).toEqual([]);
  });

  test("closes the socket", async () => {
    const { phone, socket } = await createLeaseWithPhone(server);

    await phone.services.endSession();

    expect(socket.connections).toMatchObject([{ isOpen: false }]);
  });

  test("revokes the token", async () => {
    const { phone } = await createLeaseWithPhone(server);
    const caller = {
      url: server.url,
      token: String(await phone.tokenStorage.readToken()),
    };
    expect(await sendRequest(caller, "GET", "/leases")).toMatchObject({
      status: 200,
    });

    await phone.services.endSession();

    await waitUntil(
      async () => (await sendRequest(caller, "GET", "/leases")).status === 401,
    );
  });

  test.each(["/sync", "/changes"])(
    "discards a late response from %s",
    async (urlSuffix) => {
      const { phone, stand } = await createLeaseWithPhone(server);
      const { waitForResponse, releaseResponse } = holdNextResponse(
        phone,
        urlSuffix,
      );
      await queueCheckIn(phone, stand);
      const pendingSync = phone.getUserServices().syncNow();
      await waitForResponse();
      await phone.services.endSession();

      releaseResponse();
      await pendingSync;

      expect(phone.storage.dumpContents()).toBe("");
      expect(await phone.notifications.listNotificationIds()).toEqual([]);
    },
  );
});
