import { sql } from "drizzle-orm";
import { Router } from "express";

import type { ServerContext } from "@server/context";

export function createHealthRouter({ database }: ServerContext): Router {
  return Router().get("/health", async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: "ok" });
  });
}
