import { randomUUID } from "node:crypto";

import {
  sendAcceptedMutation,
  sendMutations,
  sendRequest,
  type TestUser,
} from "../fixtures/test-api";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { buildCheckIn } from "./server-actions";

const RESOURCES = [
  "memberships",
  "invites",
  "properties",
  "stands",
  "reservations",
  "check-ins",
  "tasks",
  "work-weekends",
  "messages",
  "harvests",
  "dues",
  "payments",
  "documents",
];

const LEASE_ROUTES: { method: string; path: string; body?: object }[] = [
  ...["changes", ...RESOURCES].map((path) => ({ method: "GET", path })),
  { method: "POST", path: "invites", body: { role: "manager" } },
  { method: "DELETE", path: "invites/00000000-0000-4000-8000-000000000000" },
  { method: "GET", path: "subscription" },
  {
    method: "POST",
    path: "subscription",
    body: { store: "app_store", receipt: "receipt" },
  },
  { method: "POST", path: "delete", body: { name: "Cedar Creek" } },
];

const server = setUpTestServer();
let testLease: TestLease;
let otherLeaseManager: TestUser;
let removedManager: TestUser;

beforeAll(async () => {
  testLease = await createTestLease(server);
  otherLeaseManager = (await createTestLease(server)).manager;
  removedManager = await addMember(testLease, { role: "manager" });
  await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "membership.remove",
    { userId: removedManager.id },
  );
});

describe.each([
  {
    caller: "a caller with no token",
    getCaller: () => server,
    status: 401,
    code: "unauthenticated",
  },
  {
    caller: "a caller with an unknown token",
    getCaller: () => ({ url: server.url, token: randomUUID() }),
    status: 401,
    code: "unauthenticated",
  },
  {
    caller: "another lease's manager",
    getCaller: () => otherLeaseManager,
    status: 404,
    code: "not_found",
  },
  {
    caller: "a removed manager",
    getCaller: () => removedManager,
    status: 403,
    code: "membership_removed",
  },
])("$caller gets only a $status", ({ getCaller, status, code }) => {
  test.each(LEASE_ROUTES)(
    "from $method $path",
    async ({ method, path, body }) => {
      const response = await sendRequest(
        getCaller(),
        method,
        `/leases/${testLease.lease.id}/${path}`,
        body,
      );

      expect(response.status).toBe(status);
      expect(response.body).toEqual({ code, message: expect.any(String) });
    },
  );

  test("from the socket", async () => {
    await expect(
      openLeaseSocket(getCaller(), testLease.lease.id),
    ).rejects.toThrow(`Unexpected server response: ${status}`);
  });
});

test("a mutation from another lease's manager is rejected as not_found", async () => {
  expect(
    await sendMutations(otherLeaseManager, [buildCheckIn(testLease.stand)]),
  ).toMatchObject([{ code: "not_found" }]);
});

test("a mutation from a removed manager is rejected as membership_removed", async () => {
  expect(
    await sendMutations(removedManager, [buildCheckIn(testLease.stand)]),
  ).toMatchObject([{ code: "membership_removed" }]);
});

test.each(RESOURCES)(
  "a cursor that is not in the lease gives an empty page of %s",
  async (resource) => {
    const { lease, manager } = testLease;

    const response = await sendRequest(
      manager,
      "GET",
      `/leases/${lease.id}/${resource}?cursor=${randomUUID()}`,
    );

    expect(response.body).toEqual({ items: [], nextCursor: null });
  },
);

test.each([
  ["/leases/cedar-creek/changes", 404],
  ["/leases/%E0%A4/changes", 400],
  ["/unknown", 404],
])("GET %s answers %i in the error format", async (path, status) => {
  const response = await sendRequest(testLease.member, "GET", path);

  expect(response).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.any(String) },
  });
});

test("responses forbid caching", async () => {
  const { headers } = await sendRequest(testLease.member, "GET", "/leases");

  expect(headers["cache-control"]).toBe("no-store");
});

test("a browser neither sniffs a response nor runs anything in it", async () => {
  const { headers } = await sendRequest(testLease.member, "GET", "/leases");

  expect(headers).toMatchObject({
    "content-security-policy": "default-src 'none';frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
  });
});
