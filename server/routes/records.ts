import { constants as zlibConstants } from "node:zlib";

import compression from "compression";
import { Router } from "express";
import { z } from "zod";

import type { ServerContext } from "@server/context";
import { parseInput } from "@server/lib/parse-input";
import { parseLeaseId } from "@server/services/lease-access";
import {
  getResourcePage,
  pageQuerySchema,
  type ResourceName,
} from "@server/services/resource-pages";
import { getChanges } from "@server/sync/changes";

export const RESOURCE_NAMES_BY_PATH: Record<string, ResourceName> = {
  memberships: "memberships",
  invites: "invites",
  properties: "properties",
  stands: "stands",
  reservations: "reservations",
  "check-ins": "checkIns",
  tasks: "tasks",
  "work-weekends": "workWeekends",
  messages: "messages",
  harvests: "harvests",
  dues: "dues",
  payments: "payments",
  documents: "documents",
};

const changesQuerySchema = z.object({
  sinceVersion: z.coerce.number().int().min(0).optional(),
});

// Z_FILTERED skips the short chance matches between UUIDs, which cost more than they save.
const COMPRESSION_OPTIONS = {
  threshold: "2kb",
  strategy: zlibConstants.Z_FILTERED,
};
const compressPage = compression(COMPRESSION_OPTIONS);
// A snapshot is a phone's largest download, so it is worth the slowest level.
const compressChanges = compression({
  ...COMPRESSION_OPTIONS,
  level: zlibConstants.Z_BEST_COMPRESSION,
});

export function createRecordsRouter(context: ServerContext): Router {
  const router = Router();

  router.get(
    "/leases/:leaseId/changes",
    compressChanges,
    async (request, response) => {
      const { userId } = response.locals.session;
      const leaseId = parseLeaseId(request.params.leaseId);
      const { sinceVersion } = parseInput(changesQuerySchema, request.query);
      response.json(await getChanges(context, leaseId, userId, sinceVersion));
    },
  );

  for (const [path, name] of Object.entries(RESOURCE_NAMES_BY_PATH)) {
    router.get(
      `/leases/:leaseId/${path}`,
      compressPage,
      async (request, response) => {
        const { userId } = response.locals.session;
        const leaseId = parseLeaseId(request.params.leaseId);
        const query = parseInput(pageQuerySchema, request.query);
        response.json(
          await getResourcePage(context, leaseId, userId, name, query),
        );
      },
    );
  }

  return router;
}
