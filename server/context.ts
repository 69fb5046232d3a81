import type { Logger } from "pino";

import type { ReceiptVerifiers } from "./billing/receipt-verifier";
import type { Database } from "./db/database";
import type { Mailer } from "./mail/mailer";
import type { LeaseHub } from "./realtime/lease-hub";

/** The dependencies of routes and services. */
export interface ServerContext {
  database: Database;
  hub: LeaseHub;
  logger: Logger;
  mediaDirectory: string;
  receiptVerifiers: ReceiptVerifiers;
  /** Without one, password resets are refused. */
  mailer?: Mailer;
  getNow: () => Date;
}
