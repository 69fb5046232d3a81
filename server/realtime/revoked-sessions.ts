import type { Database } from "@server/db/database";
import { defineStatement, matchAnyId } from "@server/db/prepared-statements";
import { sessions } from "@server/db/schema/accounts";
import { createUnauthenticatedError } from "@server/services/sessions";

import { closeSocket, type Subscriber } from "./subscriber";

const getSessionIdsStatement = defineStatement((executor) =>
  executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(matchAnyId(sessions.id, "sessionIds"))
    .prepare("select_session_ids"),
);

/** Closes the sockets whose session no longer exists, in case the notification of that was missed. */
export async function closeRevokedSockets(
  database: Database,
  subscribers: Subscriber[],
): Promise<void> {
  const sessionIds = subscribers.map(({ sessionId }) => sessionId);
  const rows = await getSessionIdsStatement(database).execute({ sessionIds });
  const validSessionIds = new Set(rows.map(({ id }) => id));
  for (const { socket, sessionId } of subscribers) {
    if (!validSessionIds.has(sessionId))
      closeSocket(socket, createUnauthenticatedError());
  }
}
