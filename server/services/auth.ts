import { hash as hashPassword } from "@node-rs/argon2";
import { and, eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { users } from "@server/db/schema/accounts";
import { runTransaction } from "@server/db/transaction";
import { ApiError } from "@server/lib/api-error";
import type {
  SessionResponse,
  SignInRequest,
  SignUpRequest,
} from "@shared/api/auth";

import { limitFailedAttempts } from "./failed-attempts";
import { verifySecret } from "./passwords";
import { createSession } from "./sessions";
import { USER_COLUMNS } from "./users";

export async function signUpUser(
  context: ServerContext,
  { displayName, email, password }: SignUpRequest,
): Promise<SessionResponse> {
  const passwordHash = await hashPassword(password);
  const [user] = await context.database
    .insert(users)
    .values({
      displayName,
      email,
      passwordHash,
      createdAt: context.getNow().toISOString(),
    })
    .onConflictDoNothing({ target: users.email })
    .returning(USER_COLUMNS);
  if (!user)
    throw new ApiError(
      409,
      "email_taken",
      "That e-mail already has an account. Sign in instead.",
    );
  return { token: await createSession(context, user.id), user };
}

async function createSessionForCredentials(
  { database, getNow }: ServerContext,
  { email, password }: SignInRequest,
): Promise<SessionResponse | undefined> {
  const [account] = await database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  const passwordHash = account?.passwordHash;
  const isCorrect = await verifySecret(passwordHash, password);
  if (!passwordHash || !isCorrect) return undefined;

  return runTransaction(database, async (transaction) => {
    // With the row lock, a concurrent password change either fails this match or revokes the new session.
    const [user] = await transaction
      .select(USER_COLUMNS)
      .from(users)
      .where(and(eq(users.email, email), eq(users.passwordHash, passwordHash)))
      .for("share");
    if (!user) return undefined;
    const token = await createSession(
      { database: transaction, getNow },
      user.id,
    );
    return { token, user };
  });
}

export async function signInUser(
  context: ServerContext,
  credentials: SignInRequest,
): Promise<SessionResponse> {
  const session = await limitFailedAttempts(
    context,
    `sign-in/${credentials.email}`,
    () => createSessionForCredentials(context, credentials),
  );
  if (!session)
    throw new ApiError(
      401,
      "invalid_credentials",
      "That e-mail and password don't match.",
    );
  return session;
}
