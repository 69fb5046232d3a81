import { and, eq, isNotNull, type SQL } from "drizzle-orm";

import type { Executor } from "@server/db/database";
import { users } from "@server/db/schema/accounts";
import { FORMER_MEMBER_NAME } from "@shared/api/account";
import type { Profile, User } from "@shared/records/membership";

import { createUnauthenticatedError } from "./sessions";

export const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  phone: users.phone,
  emergencyContactName: users.emergencyContactName,
  emergencyContactPhone: users.emergencyContactPhone,
  createdAt: users.createdAt,
};

export const ERASED_PROFILE: Profile = {
  displayName: FORMER_MEMBER_NAME,
  phone: null,
  emergencyContactName: null,
  emergencyContactPhone: null,
};

/** Matches the user's row unless the account is deleted. */
export function matchActiveUser(userId: string): SQL | undefined {
  return and(eq(users.id, userId), isNotNull(users.passwordHash));
}

/**
 * Returns the user of a session. The row lock makes a profile change or an account deletion wait
 * for a transaction that is copying the profile into a membership.
 */
export async function getUser(
  executor: Executor,
  userId: string,
): Promise<User> {
  const [user] = await executor
    .select(USER_COLUMNS)
    .from(users)
    .where(matchActiveUser(userId))
    .for("share");
  if (!user) throw createUnauthenticatedError();
  return user;
}
