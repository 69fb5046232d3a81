import { hash as hashPassword } from "@node-rs/argon2";
import { eq } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import { users } from "@server/db/schema/accounts";
import { ApiError } from "@server/lib/api-error";
import type {
  SessionResponse,
  SignInRequest,
  SignUpRequest,
} from "@shared/api/auth";
import type { User } from "@shared/records/membership";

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

async function findUserByCredentials(
  { database }: ServerContext,
  { email, password }: SignInRequest,
): Promise<User | undefined> {
  const [account] = await database
    .select({ user: USER_COLUMNS, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  return (await verifySecret(account?.passwordHash, password))
    ? account?.user
    : undefined;
}

export async function signInUser(
  context: ServerContext,
  credentials: SignInRequest,
): Promise<SessionResponse> {
  const user = await limitFailedAttempts(
    context,
    `sign-in/${credentials.email}`,
    () => findUserByCredentials(context, credentials),
  );
  if (!user)
    throw new ApiError(
      401,
      "invalid_credentials",
      "That e-mail and password don't match.",
    );
  return { token: await createSession(context, user.id), user };
}
