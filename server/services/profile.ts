import { and, eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { users } from "@server/db/schema/accounts";
import { memberships } from "@server/db/schema/memberships";
import { selectRecords } from "@server/db/select-records";
import type { Profile, User } from "@shared/records/membership";

import { writeLeaseRecords } from "./lease-writes";
import { listLeases } from "./leases";
import { getUser, matchActiveUser } from "./users";

async function copyProfileToLease(
  context: ServerContext,
  leaseId: string,
  userId: string,
): Promise<void> {
  await writeLeaseRecords(context, leaseId, async (lockedLease) => {
    // Read under the lease's lock, so that concurrent changes cannot leave the older profile.
    const { displayName, phone, emergencyContactName, emergencyContactPhone } =
      await getUser(lockedLease.transaction, userId);
    const [membership] = await selectRecords(
      lockedLease,
      "memberships",
      and(eq(memberships.userId, userId), eq(memberships.status, "active")),
    );
    if (!membership) return {};
    return {
      memberships: [
        {
          ...membership,
          displayName,
          phone,
          emergencyContactName,
          emergencyContactPhone,
        },
      ],
    };
  });
}

/** Each lease is written in its own transaction. Repeating an interrupted request completes it. */
export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: Partial<Profile>,
): Promise<User> {
  const { database } = context;
  if (Object.keys(changes).length > 0)
    await database.update(users).set(changes).where(matchActiveUser(userId));
  for (const lease of await listLeases(context, userId))
    await copyProfileToLease(context, lease.id, userId);
  return getUser(database, userId);
}
