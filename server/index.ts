import { once } from "node:events";
import { mkdir } from "node:fs/promises";

import { pino } from "pino";

import { parseBillingEnvironment } from "./billing/billing-environment";
import { createVerifiers } from "./billing/create-verifiers";
import { createServer } from "./create-server";
import { parseEnvironment } from "./environment";
import { createSmtpMailer } from "./mail/mailer";

/** After a restart every phone reconnects at once, which overflows Node's default of 511. */
const CONNECTION_BACKLOG = 4096;

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const { SMTP_URL, MAIL_FROM } = environment;
  const receiptVerifiers = createVerifiers(
    parseBillingEnvironment(process.env),
  );
  const logger = pino();
  await mkdir(environment.MEDIA_DIRECTORY, { recursive: true });

  const { httpServer, close } = await createServer({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    trustProxyHopCount: environment.TRUST_PROXY_HOP_COUNT,
    receiptVerifiers,
    mailer:
      SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    logger,
  });
  // The listeners stay installed, because npm forwards a second copy of the terminal's SIGINT.
  const shutdownSignal = new Promise((resolve) =>
    process.on("SIGTERM", resolve).on("SIGINT", resolve),
  );
  await once(
    httpServer.listen({ port: environment.PORT, backlog: CONNECTION_BACKLOG }),
    "listening",
  );
  logger.info(
    { address: httpServer.address(), stores: Object.keys(receiptVerifiers) },
    "Listening",
  );

  logger.info({ signal: await shutdownSignal }, "Shutting down");
  await close();
}

runServer().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `The server cannot run:\n${error.message || error.code}`,
    error.cause ?? "",
  );
  process.exit(1);
});
