import { Router } from "express";

import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { syncMutations } from "@server/sync/sync-mutations";
import { syncRequestSchema, type SyncResponse } from "@shared/api/sync";

export function createSyncRouter(context: ServerContext): Router {
  return Router().post("/sync", async (request, response) => {
    const syncRequest = parseInput(syncRequestSchema, request.body);
    const results = await syncMutations(
      context,
      response.locals.session,
      syncRequest,
    );
    response.json({ results } satisfies SyncResponse);
  });
}
