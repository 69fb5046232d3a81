import { randomUUID } from "node:crypto";

import {
  fetchBody,
  getSnapshot,
  sendAcceptedMutation,
  sendRequest,
  signUpUser,
} from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

function buildLeaseRequest(fields = {}) {
  return {
    id: randomUUID(),
    name: "Cedar Creek",
    state: "TX",
    timeZone: "America/Chicago",
    ...fields,
  };
}

test("a new lease has a 30-day trial and the default settings", async () => {
  server.setNow("2027-09-10T15:00:00Z");
  const user = await signUpUser(server);

  const { lease } = await fetchBody(
    user,
    "POST",
    "/leases",
    buildLeaseRequest(),
  );

  expect(lease).toMatchObject({
    ownerId: user.id,
    plan: "trial",
    trialEndsAt: "2027-10-10T15:00:00.000Z",
    bookingWindowDays: 7,
    weeklyHuntLimit: null,
    canGuestsReserve: false,
    checkoutReminderMinutesAfterSunset: 60,
    season: "2027-28",
    seasonStart: "2027-08-01",
    seasonEnd: "2028-07-31",
  });
});

test("the first season follows the date in the lease's time zone", async () => {
  server.setNow("2027-08-01T03:00:00Z");
  const user = await signUpUser(server);

  const { lease } = await fetchBody(
    user,
    "POST",
    "/leases",
    buildLeaseRequest({ timeZone: "America/Chicago" }),
  );

  expect(lease.season).toBe("2026-27");
});

test("sending the request twice creates one lease with one manager and one property", async () => {
  const user = await signUpUser(server);
  const request = buildLeaseRequest();

  await Promise.all([
    fetchBody(user, "POST", "/leases", request),
    fetchBody(user, "POST", "/leases", request),
  ]);

  const { records } = await getSnapshot(user, request.id);
  expect(records).toMatchObject({
    memberships: [{ userId: user.id, role: "manager", status: "active" }],
    properties: [{ name: "Cedar Creek", boundary: [] }],
  });
});

test("refuses the id of someone else's lease", async () => {
  const { lease } = await createTestLease(server);
  const user = await signUpUser(server);

  const response = await sendRequest(
    user,
    "POST",
    "/leases",
    buildLeaseRequest({ id: lease.id }),
  );

  expect(response).toMatchObject({
    status: 409,
    body: { code: "duplicate_id" },
  });
});

test("refuses an unknown time zone", async () => {
  const user = await signUpUser(server);

  const response = await sendRequest(
    user,
    "POST",
    "/leases",
    buildLeaseRequest({ timeZone: "Texas" }),
  );

  expect(response).toMatchObject({
    status: 400,
    body: { message: "Choose a time zone, such as America/Chicago." },
  });
});

test("lists each lease with the caller's role", async () => {
  const { lease, guest } = await createTestLease(server);

  expect(await fetchBody(guest, "GET", "/leases")).toEqual({
    items: [{ ...lease, role: "guest" }],
  });
});

test("lists a lease as expired once its trial has ended", async () => {
  const { lease, member } = await createTestLease(server);

  server.setNow(lease.trialEndsAt);

  expect(await fetchBody(member, "GET", "/leases")).toMatchObject({
    items: [{ plan: "expired" }],
  });
});

test("does not list a lease that the caller left", async () => {
  const { lease, member } = await createTestLease(server);

  await sendAcceptedMutation(member, lease.id, "membership.remove", {
    userId: member.id,
  });

  expect(await fetchBody(member, "GET", "/leases")).toEqual({ items: [] });
});
