import { randomUUID } from "node:crypto";
import { v5 as deriveUuid } from "uuid";

import type { Lease } from "@shared/records/lease";
import type { Invite } from "@shared/records/membership";

import { DEMO_ACCOUNTS, type DemoAccount } from "./accounts";
import { DEMO_TIME_ZONE } from "./dates";
import type { Demo } from "./demo";
import type { DemoApi, DemoUser } from "./demo-api";
import { seedProfiles } from "./profiles";

async function createLease(
  api: DemoApi,
  account: DemoAccount,
): Promise<{ lease: Lease; owner: DemoUser }> {
  const owner = await api.signUpUser(account, randomUUID());
  const { lease } = await api.sendRequest<{ lease: Lease }>(
    owner,
    "POST",
    "/leases",
    {
      id: owner.leaseId,
      name: account.leaseName,
      state: "TX",
      timeZone: DEMO_TIME_ZONE,
    },
  );
  return { lease, owner };
}

async function addMember(
  api: DemoApi,
  owner: DemoUser,
  account: DemoAccount,
): Promise<DemoUser> {
  const user = await api.signUpUser(account, owner.leaseId);
  const { invites } = await api.fetchRecords(owner);
  const invite =
    invites.find(
      ({ role, usesLeft }) => role === account.role && usesLeft > 0,
    ) ?? (await createInvite(api, owner, account));
  await api.sendRequest(user, "POST", "/leases/join", { code: invite.code });
  return user;
}

async function createInvite(
  api: DemoApi,
  owner: DemoUser,
  { role }: DemoAccount,
): Promise<Invite> {
  const { invite } = await api.sendRequest<{ invite: Invite }>(
    owner,
    "POST",
    `/leases/${owner.leaseId}/invites`,
    { role },
  );
  return invite;
}

/** Creates the demo lease with its members, and a second lease that stays empty. */
export async function seedLeases(api: DemoApi): Promise<Demo> {
  const { lease, owner } = await createLease(api, DEMO_ACCOUNTS.owner);
  const emptyLease = await createLease(api, DEMO_ACCOUNTS.emptyLeaseManager);
  const demo: Demo = {
    ...api,
    lease,
    users: {
      owner,
      manager: await addMember(api, owner, DEMO_ACCOUNTS.manager),
      member: await addMember(api, owner, DEMO_ACCOUNTS.member),
      guest: await addMember(api, owner, DEMO_ACCOUNTS.guest),
      dale: await addMember(api, owner, DEMO_ACCOUNTS.dale),
      marisol: await addMember(api, owner, DEMO_ACCOUNTS.marisol),
      travis: await addMember(api, owner, DEMO_ACCOUNTS.travis),
      ray: await addMember(api, owner, DEMO_ACCOUNTS.ray),
      emptyLeaseManager: emptyLease.owner,
    },
    getStandId: (name) => deriveUuid(name, lease.id),
  };
  await seedProfiles(demo);
  return demo;
}
