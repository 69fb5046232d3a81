import type { Logger } from "pino";

import type { Database } from "./db/database";
import type { LeaseHub } from "./realtime/lease-hub";

/** The dependencies of routes and services. */
export interface ServerContext {
  database: Database;
  hub: LeaseHub;
  logger: Logger;
  mediaDirectory: string;
  getNow: () => Date;
}
