import { sql } from "drizzle-orm";

import type { Database } from "@server/db/database";
import { sessions } from "@server/db/schema/accounts";
import { createUnauthenticatedError } from "@server/services/sessions";

import { closeSocket, type Subscriber } from "./subscriber";

/** Closes the sockets whose session no longer exists, in case the notification of that was missed. */
export async function closeRevokedSockets(
  database: Database,
  subscribers: Subscriber[],
): Promise<void> {
  const sessionIds = subscribers.map(({ sessionId }) => sessionId);
  const rows = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.param(sessionIds)})`);
  const validSessionIds = new Set(rows.map(({ id }) => id));
  for (const { socket, sessionId } of subscribers) {
    if (!validSessionIds.has(sessionId))
      closeSocket(socket, createUnauthenticatedError());
  }
}
