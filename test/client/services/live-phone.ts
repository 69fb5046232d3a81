import type { LeaseEvent } from "@shared/api/sync";

import { getChanges, getSnapshot } from "../../fixtures/test-api";
import type { TestServer } from "../../fixtures/test-server";
import { createLeaseWithPhone } from "./phone-actions";

/** Returns a phone that has received its first heartbeat, at `version`. */
export async function createLivePhone(server: TestServer) {
  const context = await createLeaseWithPhone(server);
  const { phone, socket, lease, member } = context;
  const { version } = await getSnapshot(member, lease.id);
  const connection = socket.getLastConnection();
  connection.sendEvent({ type: "heartbeat", version });
  return {
    ...context,
    connection,
    version,
    isLive: phone.getUserServices().isLiveStore.getState,
    listCheckIns: () => phone.getView(lease.id)?.records.checkIns ?? [],
    /** Builds the frame for everything that changed after `sinceVersion`. */
    async buildChangesEvent(sinceVersion: number): Promise<LeaseEvent> {
      return {
        type: "changes",
        sinceVersion,
        ...(await getChanges(member, lease.id, sinceVersion)),
      };
    },
  };
}
