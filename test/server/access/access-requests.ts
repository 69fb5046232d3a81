import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { json as readJson } from "node:stream/consumers";

import { uploadPhotoSchema } from "@shared/api/media";

import { formatFakeReceipt } from "../../../dev/billing/fake-receipt";
import { sendRequest, type TestUser } from "../../fixtures/test-api";
import { createJpeg } from "../../fixtures/test-images";
import { createTestMailer } from "../../fixtures/test-mailer";
import { buildPhotoForm } from "../../fixtures/test-photo-form";
import { createLeaseSocket } from "../../fixtures/test-socket";
import { INPUT_BUILDERS, sendInput } from "../route-inputs";
import {
  buildPayload,
  getRecordId,
  type AccessScenario,
} from "./access-scenario";

export const SOCKET_ROUTE = "WebSocket /leases/:leaseId/events";
export const mailer = createTestMailer();

interface RequestScope extends AccessScenario {
  caller: TestUser;
}

function buildReceipt(leaseId: string) {
  return formatFakeReceipt({
    purchaseId: leaseId,
    leaseId,
    plan: "ranch",
    expiresAt: "2099-01-01T00:00:00.000Z",
  });
}

async function requestResetCode({ server, email }: TestUser) {
  await sendRequest(server, "POST", "/auth/reset-code", { email });
  return mailer.getLatestCode(email);
}

/** The fields that a request, or a row name's suffix, changes in the sample input. */
const FIELD_BUILDERS: Record<
  string,
  (scope: RequestScope) => object | Promise<object>
> = {
  "POST /auth/reset-password": async ({ caller }) => ({
    code: await requestResetCode(caller),
  }),
  "POST /sync": () => ({ mutations: [] }),
  "POST /leases/join": ({ inviteAfterRemoval: { code } }) => ({ code }),
  "POST /leases/:leaseId/delete": ({ target }) => ({ name: target.lease.name }),
  "DELETE /leases/:leaseId/invites/:inviteId": ({ target }) => ({
    inviteId: target.invite.id,
  }),
  "POST /leases/:leaseId/subscription": ({ target }) => ({
    receipt: buildReceipt(target.lease.id),
  }),
  "POST /media": ({ target, caller }) => ({
    mediaId: getRecordId(target, caller),
  }),
  "GET /media/:leaseId/:collection/:recordId/:mediaId": ({ target }) => ({
    collection: "messages",
    ...target.photo,
  }),
  "lease.restorePreviousSeason": ({ target }) => ({
    currentSeason: target.lease.season,
  }),
  "membership.changeRole": () => ({ role: "guest" }),
  "membership.transferOwnership": ({ callers }) => ({
    userId: callers.manager.id,
  }),
  "harvest.review": ({ target }) => ({ id: target.flaggedHarvestId }),

  "an announcement": () => ({ channel: "announce" }),
  "code older than the removal": ({ target }) => ({ code: target.invite.code }),
  "the caller": ({ caller }) => ({ userId: caller.id }),
  "the owner": ({ callers }) => ({ userId: callers.owner.id }),
  "someone else's id": ({ target }) => ({
    id: getRecordId(target, target.otherMember),
  }),
  "someone else's mediaId": ({ target }) => ({ mediaId: target.photo.mediaId }),
  "foreign id": ({ foreign, caller }) => ({ id: getRecordId(foreign, caller) }),
  "foreign cursor": ({ foreign, caller }) => ({
    cursor: getRecordId(foreign, caller),
  }),
  "foreign standId": ({ foreign, caller }) => ({
    standId: getRecordId(foreign, caller),
  }),
  "foreign mediaId": ({ foreign, caller }) => ({
    mediaId: getRecordId(foreign, caller),
  }),
  "foreign propertyId": ({ foreign }) => ({ propertyId: foreign.property.id }),
  "foreign userId": ({ callers }) => ({ userId: callers.outsider.id }),
  "foreign assigneeId": ({ callers }) => ({ assigneeId: callers.outsider.id }),
  "foreign inviteId": ({ foreign }) => ({ inviteId: foreign.invite.id }),
  "foreign photo": ({ foreign }) => foreign.photo,
  "foreign receipt": ({ foreign }) => ({
    receipt: buildReceipt(foreign.lease.id),
  }),
};

async function sendHandshake({ caller, target }: RequestScope) {
  const socket = createLeaseSocket(caller, target.lease.id);
  const [, refusal] = await Promise.race([
    once(socket, "open"),
    once(socket, "unexpected-response"),
  ]);
  if (refusal)
    return { status: refusal.statusCode, body: await readJson(refusal) };
  socket.close();
  await once(socket, "close");
  return { status: 101, body: {} };
}

async function sendRoute(scope: RequestScope, route: string, fields: object) {
  const { caller, target } = scope;
  // A GET's sample input holds filters that would match nothing.
  const sampleInput = route.startsWith("GET")
    ? {}
    : INPUT_BUILDERS[route]?.({ ...target, manager: caller });
  const input = { ...sampleInput, ...fields };
  if (route !== "POST /media")
    return sendInput(caller, target.lease.id, route, input);
  const form = buildPhotoForm(
    uploadPhotoSchema.parse(input),
    await createJpeg(),
  );
  return sendRequest(caller, "POST", "/media", form);
}

function sendSync(scope: RequestScope, type: string, fields: object) {
  const { caller, target, now } = scope;
  const newId = /\.(create|log)$/.test(type) ? { id: randomUUID() } : {};
  const mutation = {
    clientId: randomUUID(),
    leaseId: target.lease.id,
    createdAt: now,
    type,
    payload: { ...buildPayload(target, caller, type), ...newId, ...fields },
  };
  return sendRequest(caller, "POST", "/sync", {
    sentAt: now,
    mutations: [mutation],
  });
}

export async function sendRowRequest(scope: RequestScope, rowName: string) {
  const [request = "", suffix = ""] = rowName.split(", ");
  if (request === SOCKET_ROUTE) return sendHandshake(scope);
  const fields = {
    ...(await FIELD_BUILDERS[request]?.(scope)),
    ...(await FIELD_BUILDERS[suffix]?.(scope)),
  };
  return request in INPUT_BUILDERS
    ? sendRoute(scope, request, fields)
    : sendSync(scope, request, fields);
}
