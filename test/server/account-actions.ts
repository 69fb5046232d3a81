import { entitlements } from "@server/db/schema/entitlements";

import {
  fetchBody,
  sendRequest,
  type Caller,
  type TestUser,
} from "../fixtures/test-api";

/** Returns `user` with a second session, as on another phone. */
export async function createSecondSession(user: TestUser): Promise<TestUser> {
  const { email, password, server } = user;
  const { token } = await fetchBody(server, "POST", "/auth/sign-in", {
    email,
    password,
  });
  return { ...user, token };
}

export async function getSignInStatus(
  { email, server }: TestUser,
  password: string,
) {
  return (
    await sendRequest(server, "POST", "/auth/sign-in", { email, password })
  ).status;
}

export async function getSessionStatus(caller: Caller) {
  return (await sendRequest(caller, "GET", "/leases")).status;
}

export async function insertEntitlement(
  { id, server }: TestUser,
  leaseId: string,
) {
  await server.database.insert(entitlements).values({
    store: "app_store",
    purchaseId: leaseId,
    leaseId,
    payerId: id,
    plan: "club",
    status: "renewing",
    expiresAt: "2099-01-01T00:00:00.000Z",
    isSandbox: false,
  });
}
