import { randomUUID } from "node:crypto";

import { RESOURCE_NAMES_BY_PATH } from "@server/routes/records";

import { sendRequest, type Caller } from "../fixtures/test-api";
import type { TestLease } from "../fixtures/test-lease";
import { buildCheckIn } from "./server-actions";

const id = randomUUID();
const now = "2027-11-01T14:00:00.000Z";

const PAGE_FILTERS: Record<string, object> = {
  "check-ins": { standId: id },
  tasks: { completedBefore: now },
  messages: { channel: "camp" },
  harvests: { from: "2027-08-01", to: "2028-07-31" },
};

/** Valid input for each route. A field goes in the path if the route names it, and otherwise in the query or body. */
export const INPUT_BUILDERS: Record<string, (testLease: TestLease) => object> =
  {
    "GET /health": () => ({}),
    "POST /auth/sign-up": ({ manager: { displayName, password } }) => ({
      displayName,
      email: "new@example.com",
      password,
    }),
    "POST /auth/sign-in": ({ manager: { email, password } }) => ({
      email,
      password,
    }),
    "POST /auth/sign-out": () => ({}),
    "POST /auth/reset-code": ({ manager: { email } }) => ({ email }),
    "POST /auth/reset-password": ({ manager: { email, password } }) => ({
      email,
      code: "12345678",
      newPassword: password,
    }),
    "GET /account": () => ({}),
    "PATCH /account": () => ({
      displayName: "Ray",
      phone: "325-555-0142",
      emergencyContactName: "Jo",
      emergencyContactPhone: "325-555-0186",
    }),
    "POST /account/password": ({ manager: { password } }) => ({
      newPassword: password,
      currentPassword: password,
    }),
    "POST /account/delete": ({ manager: { password } }) => ({ password }),
    "POST /leases/:leaseId/delete": () => ({ name: "Post Oak" }),
    "GET /leases/:leaseId/subscription": () => ({}),
    "POST /leases/:leaseId/subscription": () => ({
      store: "app_store",
      receipt: "receipt",
    }),
    "POST /sync": ({ stand }) => ({
      sentAt: now,
      deviceId: id,
      mutations: [{ ...buildCheckIn(stand), createdAt: now }],
    }),
    "GET /leases": () => ({}),
    "POST /leases": () => ({
      id,
      name: "Post Oak",
      state: "TX",
      timeZone: "America/Chicago",
    }),
    "POST /leases/join": () => ({ code: "ABCD2345" }),
    "POST /leases/:leaseId/invites": () => ({ role: "guest" }),
    "DELETE /leases/:leaseId/invites/:inviteId": () => ({ inviteId: id }),
    "GET /leases/:leaseId/changes": ({ lease }) => ({
      leaseId: lease.id,
      sinceVersion: 1,
    }),
    ...Object.fromEntries(
      Object.keys(RESOURCE_NAMES_BY_PATH).map((resource) => [
        `GET /leases/:leaseId/${resource}`,
        () => ({ cursor: id, ...PAGE_FILTERS[resource] }),
      ]),
    ),
    "POST /media": ({ lease }) => ({ leaseId: lease.id, mediaId: id }),
    "GET /media/:leaseId/:collection/:recordId/:mediaId": ({ lease }) => ({
      leaseId: lease.id,
      collection: "messages",
      recordId: id,
      mediaId: id,
      size: "full",
    }),
  };

export function encodeUrlValue(value: unknown) {
  const text =
    typeof value === "string" ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.slice(0, 1000).toWellFormed());
}

/** `leaseId` goes in the path unless `input` has its own. */
export function sendInput(
  caller: Caller,
  leaseId: string,
  route: string,
  input: object,
) {
  const [method, pattern] = route.split(" ") as [string, string];
  const fields: Record<string, unknown> = { leaseId, ...input };
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeUrlValue(fields[name]),
  );
  if (method !== "GET") return sendRequest(caller, method, path, input);
  const query = Object.entries(input).map(
    ([name, value]) => `${name}=${encodeUrlValue(value)}`,
  );
  return sendRequest(caller, method, `${path}?${query.join("&")}`);
}
