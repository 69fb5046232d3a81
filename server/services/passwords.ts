import { hash as hashSecret, verify as verifyHash } from "@node-rs/argon2";
import { eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { passwordResets, users } from "@server/db/schema/accounts";
import { runTransaction } from "@server/db/transaction";
import { ApiError } from "@server/lib/api-error";
import type { ChangePasswordRequest } from "@shared/api/account";

import { limitFailedAttempts } from "./failed-attempts";
import {
  deleteUserSessions,
  publishRevocations,
  type Session,
} from "./sessions";
import { matchActiveUser } from "./users";

/** Takes as long without a `storedHash` as with one, so that timing does not reveal an unknown account. */
export async function verifySecret(
  storedHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash) return verifyHash(storedHash, secret);
  await hashSecret(secret);
  return false;
}

/** Throws a 403 unless `password` is the user's. A 401 would mean that the session has ended. */
export async function requirePassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  const verifiedAccount = await limitFailedAttempts(
    context,
    `password/${userId}`,
    async () => {
      const [account] = await context.database
        .select({ passwordHash: users.passwordHash })
        .from(users)
        .where(matchActiveUser(userId));
      return (await verifySecret(account?.passwordHash, password))
        ? account
        : undefined;
    },
  );
  if (!verifiedAccount)
    throw new ApiError(
      403,
      "wrong_password",
      "That isn't your current password.",
    );
}

/** Also cancels the user's reset code, and revokes each of their sessions except `retainedSessionId`. */
export async function replacePassword(
  context: ServerContext,
  userId: string,
  password: string,
  retainedSessionId?: string,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  const sessionIds = await runTransaction(
    context.database,
    async (transaction) => {
      await transaction
        .update(users)
        .set({ passwordHash })
        .where(matchActiveUser(userId));
      await transaction
        .delete(passwordResets)
        .where(eq(passwordResets.userId, userId));
      return deleteUserSessions(transaction, userId, retainedSessionId);
    },
  );
  await publishRevocations(context, sessionIds);
}

export async function changePassword(
  context: ServerContext,
  session: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await requirePassword(context, session.userId, currentPassword);
  await replacePassword(context, session.userId, newPassword, session.id);
}
