import { createHash, randomBytes } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";
import { subMilliseconds } from "date-fns/subMilliseconds";
import { and, eq, lt, ne, sql } from "drizzle-orm";

import type { ServerContext } from "@server/context";
import type { Executor } from "@server/db/database";
import { defineStatement } from "@server/db/prepared-statements";
import { sessions } from "@server/db/schema/accounts";
import { ApiError } from "@server/lib/api-error";

const SESSION_IDLE_TIMEOUT_MS = 400 * millisecondsInDay;

export interface Session {
  id: string;
  userId: string;
}

const getSessionStatement = defineStatement((executor) =>
  executor
    .select({
      id: sessions.id,
      userId: sessions.userId,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("select_session"),
);

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, "unauthenticated", "Sign in again to continue.");
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(
  { database, getNow }: { database: Executor; getNow: () => Date },
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database.insert(sessions).values({
    userId,
    tokenHash: hashToken(token),
    lastUsedAt: getNow().toISOString(),
  });
  return token;
}

/** Returns the session of an `Authorization` header, or throws a 401. */
export async function authenticateSession(
  { database, getNow }: ServerContext,
  authorization = "",
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw createUnauthenticatedError();
  const [session] = await getSessionStatement(database).execute({
    tokenHash: hashToken(token),
  });
  if (!session) throw createUnauthenticatedError();

  const now = getNow();
  const idleMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw createUnauthenticatedError();
  // Renewing once a day keeps a write off every other request.
  if (idleMs > millisecondsInDay)
    await database
      .update(sessions)
      .set({ lastUsedAt: now.toISOString() })
      .where(eq(sessions.id, session.id));
  return { id: session.id, userId: session.userId };
}

/** Returns the ids of the deleted sessions, to pass to `publishRevocations` after the commit. */
export async function deleteUserSessions(
  transaction: Executor,
  userId: string,
  retainedSessionId?: string,
): Promise<string[]> {
  const rows = await transaction
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined,
      ),
    )
    .returning({ id: sessions.id });
  return rows.map(({ id }) => id);
}

export async function deleteExpiredSessions({
  database,
  getNow,
}: Pick<ServerContext, "database" | "getNow">): Promise<void> {
  const cutoff = subMilliseconds(getNow(), SESSION_IDLE_TIMEOUT_MS);
  await database
    .delete(sessions)
    .where(lt(sessions.lastUsedAt, cutoff.toISOString()));
}

/** Closes the sessions' sockets on every instance. */
export async function publishRevocations(
  { hub }: ServerContext,
  sessionIds: string[],
): Promise<void> {
  await Promise.all(sessionIds.map((id) => hub.publishRevocation(id)));
}

export async function revokeSession(
  { database, hub }: ServerContext,
  sessionId: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
  await hub.publishRevocation(sessionId);
}
