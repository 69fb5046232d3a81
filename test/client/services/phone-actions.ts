import { randomUUID } from "node:crypto";

import { findOwnCheckIn } from "@/stores/own-check-in";
import type { MutationPayload, MutationType } from "@shared/mutations/mutation";
import type { Role } from "@shared/records/membership";
import type { Stand } from "@shared/records/stand";

import { sendAcceptedMutation, type TestUser } from "../../fixtures/test-api";
import { createTestLease, type TestLease } from "../../fixtures/test-lease";
import { createSignedInPhone, type TestPhone } from "../../fixtures/test-phone";
import type { TestServer } from "../../fixtures/test-server";
import { createFakeSocket } from "../../fixtures/phone/fake-socket";
import { waitUntil } from "../../fixtures/wait-until";

/** Creates a lease and the phone of its user with `role`. The socket delivers only what the test scripts. */
export async function createLeaseWithPhone(
  server: TestServer,
  role: Role = "member",
) {
  const testLease = await createTestLease(server, {
    today: "2027-11-03",
    plan: "ranch",
  });
  const socket = createFakeSocket();
  const phone = await createSignedInPhone(testLease[role], testLease.lease.id, {
    openSocket: socket.openSocket,
  });
  phone.network.requests.length = 0;
  return { ...testLease, phone, socket };
}

export function getQueue(phone: TestPhone) {
  return phone.getUserServices().queueStore.getState();
}

export function getOwnCheckIn(phone: TestPhone) {
  const views = phone.getUserServices().leaseViewStore.getState();
  const ownCheckIn = findOwnCheckIn(views);
  if (!ownCheckIn) return null;
  const { checkIn, lease } = ownCheckIn;
  return {
    ...ownCheckIn,
    isPending: views[lease.id]?.pendingIds.has(checkIn.id),
  };
}

export function listSyncRequests(phone: TestPhone) {
  return phone.network.requests.filter(({ url }) => url === "/sync");
}

/** Returns the mutation's `clientId`, and throws if the phone refuses it. */
export async function queueMutation<Type extends MutationType>(
  phone: TestPhone,
  leaseId: string,
  type: Type,
  payload: MutationPayload<Type>,
) {
  const result = await phone
    .getUserServices()
    .enqueueMutation(leaseId, type, payload);
  if (result.status === "queued") return result.clientId;
  throw new Error(`${type} was refused with ${result.code}: ${result.reason}`);
}

/** Returns the check-in's id. */
export async function queueCheckIn(phone: TestPhone, stand: Stand) {
  const id = randomUUID();
  await queueMutation(phone, stand.leaseId, "checkIn.create", {
    id,
    standId: stand.id,
  });
  return id;
}

export function removeMember({
  lease,
  manager,
  member,
}: Pick<TestLease, "lease" | "manager" | "member">) {
  return sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: member.id,
  });
}

export function revokeSessions({ id, server }: TestUser) {
  return server.runSql("delete from sessions where user_id = $1", [id]);
}

export function signInUser(phone: TestPhone, { email, password }: TestUser) {
  return phone.services.requestSession("/auth/sign-in", { email, password });
}

/** The largest document: 50,000 characters of 3 bytes each. */
export function buildLargeDocument(): MutationPayload<"document.create"> {
  return {
    id: randomUUID(),
    kind: "rules",
    title: "Rules",
    body: "鹿".repeat(50_000),
    membersOnly: false,
  };
}

/** Withholds the next response from `urlSuffix` until the test releases it. */
export function holdNextResponse(phone: TestPhone, urlSuffix: string) {
  let releaseResponse: (() => void) | undefined;
  phone.network.interceptRequests((request, sendRequest) => {
    if (!request.url?.endsWith(urlSuffix)) return sendRequest();
    phone.network.interceptRequests(null);
    return sendRequest().finally(
      () => new Promise<void>((resolve) => (releaseResponse = resolve)),
    );
  });
  return {
    waitForResponse: () => waitUntil(() => releaseResponse),
    releaseResponse: () => releaseResponse?.(),
  };
}
