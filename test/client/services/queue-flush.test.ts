import { randomUUID } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { AxiosError, type AxiosAdapter } from "axios";

import { MAX_SYNC_BODY_BYTES } from "@shared/api/sync";

import {
  createNetworkError,
  createResponseError,
} from "../../fixtures/phone/test-network";
import { sendAcceptedMutation } from "../../fixtures/test-api";
import { fetchCheckIns } from "../../fixtures/test-check-ins";
import { waitUntilQueueIsEmpty } from "../../fixtures/test-phone";
import { setUpTestServer } from "../../fixtures/test-server";
import {
  buildLargeDocument,
  createLeaseWithPhone,
  getOwnCheckIn,
  getQueue,
  holdNextResponse,
  listSyncRequests,
  queueCheckIn,
  queueMutation,
} from "./phone-actions";

const server = setUpTestServer();

describe("retries", () => {
  test.each<[string, AxiosAdapter]>([
    ["a network error", () => Promise.reject(createNetworkError())],
    [
      "a timeout",
      () => Promise.reject(new AxiosError("timeout", AxiosError.ECONNABORTED)),
    ],
    ["a 429", (request) => Promise.reject(createResponseError(request, 429))],
    ["a 500", (request) => Promise.reject(createResponseError(request, 500))],
    ["a 503", (request) => Promise.reject(createResponseError(request, 503))],
    [
      "a proxy's 401",
      (request) => Promise.reject(createResponseError(request, 401)),
    ],
    [
      "a proxy's 403",
      (request) => Promise.reject(createResponseError(request, 403)),
    ],
    [
      "a captive portal's 200",
      async (config) => ({
        status: 200,
        statusText: "OK",
        data: "<html>",
        headers: {},
        config,
      }),
    ],
  ])("a check-in is sent again after %s", async (_name, failRequest) => {
    const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
    phone.network.interceptRequests(failRequest);
    const id = await queueCheckIn(phone, stand);
    await phone.getUserServices().syncNow();
    expect(getOwnCheckIn(phone)).toMatchObject({ isPending: true });

    phone.network.interceptRequests(null);
    phone.clock.advanceBy(5000);
    await waitUntilQueueIsEmpty(phone);

    expect(await fetchCheckIns(manager, lease.id)).toMatchObject([{ id }]);
  });

  test("attempts are at most 5 s apart while a check-in is queued", async () => {
    const { phone, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    await queueCheckIn(phone, stand);

    for (let intervalIndex = 0; intervalIndex < 20; intervalIndex += 1) {
      phone.clock.advanceBy(5000);
      await yieldToEventLoop();
    }

    expect(listSyncRequests(phone).length).toBeGreaterThanOrEqual(20);
  });

  test.each(["foregrounding", "a network change"])(
    "%s skips the backoff delay",
    async (trigger) => {
      const { phone, stand } = await createLeaseWithPhone(server);
      phone.network.setOffline(true);
      await queueCheckIn(phone, stand);
      await phone.getUserServices().flushQueue();
      const attemptCount = listSyncRequests(phone).length;

      if (trigger === "foregrounding") phone.lifecycle.setForeground(true);
      else phone.lifecycle.emitNetworkChange();
      await yieldToEventLoop();

      expect(listSyncRequests(phone).length).toBeGreaterThan(attemptCount);
    },
  );
});

describe("batches", () => {
  test("a check-out is not sent while its check-in's request is in flight", async () => {
    const { phone, lease, stand } = await createLeaseWithPhone(server);
    const { waitForResponse } = holdNextResponse(phone, "/sync");

    const id = await queueCheckIn(phone, stand);
    await queueMutation(phone, lease.id, "checkIn.close", { id });
    await waitForResponse();

    expect(listSyncRequests(phone)).toHaveLength(1);
  });

  test("201 mutations are sent in order, as 200 and 1", async () => {
    const { phone, lease, stand } = await createLeaseWithPhone(server);
    phone.network.setOffline(true);
    const id = await queueCheckIn(phone, stand);
    for (let noteIndex = 1; noteIndex <= 200; noteIndex += 1)
      await queueMutation(phone, lease.id, "checkIn.update", {
        id,
        note: `Note ${noteIndex}`,
      });

    phone.network.setOffline(false);
    await waitUntilQueueIsEmpty(phone);

    const batchSizes = listSyncRequests(phone)
      .slice(-2)
      .map(({ data }) => JSON.parse(data).mutations.length);
    expect(batchSizes).toEqual([200, 1]);
    expect(getOwnCheckIn(phone)?.checkIn.note).toBe("Note 200");
  });

  test("a queue above 1 MB is sent in requests that the server accepts", async () => {
    const { phone, lease } = await createLeaseWithPhone(server, "manager");
    const items = Array.from({ length: 8 }, () => ({
      acceptedVersion: null,
      mutation: {
        clientId: randomUUID(),
        leaseId: lease.id,
        createdAt: server.getNow().toISOString(),
        type: "document.create" as const,
        payload: buildLargeDocument(),
      },
    }));
    expect(Buffer.byteLength(JSON.stringify(items))).toBeGreaterThan(
      MAX_SYNC_BODY_BYTES,
    );
    await phone
      .getUserServices()
      .queueStore.updateState((queue) => ({ ...queue, items }));

    await phone.getUserServices().flushQueue();
    await waitUntilQueueIsEmpty(phone);

    expect(phone.getView(lease.id)?.records.documents).toHaveLength(8);
  });
});

describe("rejections", () => {
  /** Queues a reservation that the manager takes first, and then a check-in. */
  async function sendConflictingReservation() {
    const { phone, lease, stand, manager } = await createLeaseWithPhone(server);
    const payload = {
      id: randomUUID(),
      standId: stand.id,
      date: "2027-11-04",
      slot: "am",
    } as const;
    await sendAcceptedMutation(manager, lease.id, "reservation.create", {
      ...payload,
      id: randomUUID(),
    });
    phone.network.setOffline(true);
    const clientId = await queueMutation(
      phone,
      lease.id,
      "reservation.create",
      payload,
    );
    const checkInId = await queueCheckIn(phone, stand);
    phone.network.setOffline(false);
    await waitUntilQueueIsEmpty(phone);
    return { phone, payload, clientId, checkInId };
  }

  test("a rejection does not block the check-in behind it", async () => {
    const { phone, checkInId } = await sendConflictingReservation();

    expect(getOwnCheckIn(phone)).toMatchObject({
      checkIn: { id: checkInId },
      isPending: false,
    });
  });

  test("a rejection keeps its reason and the user's input across a restart", async () => {
    const { phone, payload } = await sendConflictingReservation();

    await phone.restartApp();

    expect(getQueue(phone).rejections).toMatchObject([
      { reason: "Stand already taken.", mutation: { payload } },
    ]);
  });

  test("a rejected mutation is not sent again", async () => {
    const { phone } = await sendConflictingReservation();
    const requestCount = listSyncRequests(phone).length;

    await phone.getUserServices().syncNow();

    expect(listSyncRequests(phone)).toHaveLength(requestCount);
  });

  test("a dismissed rejection does not return after a restart", async () => {
    const { phone, clientId } = await sendConflictingReservation();

    await phone.getUserServices().dismissRejection(clientId);
    await phone.restartApp();

    expect(getQueue(phone).rejections).toEqual([]);
  });

  test("a mutation that the cached state refuses is not queued", async () => {
    const { phone, lease } = await createLeaseWithPhone(server);

    const result = await phone
      .getUserServices()
      .enqueueMutation(lease.id, "lease.update", { name: "Mine" });

    expect(result).toMatchObject({ status: "rejected", code: "forbidden" });
    expect(getQueue(phone)).toEqual({ items: [], rejections: [] });
  });
});
