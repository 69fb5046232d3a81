import { eq } from "drizzle-orm";

import type { Executor } from "@server/db/database";
import { users } from "@server/db/schema/accounts";
import type { User } from "@shared/records/membership";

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

/** Returns the user of a session. */
export async function getUser(
  executor: Executor,
  userId: string,
): Promise<User> {
  const [user] = await executor
    .select(USER_COLUMNS)
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw createUnauthenticatedError();
  return user;
}
