import { once } from "node:events";
import { mkdir } from "node:fs/promises";

import { pino } from "pino";

import { createServer } from "./create-server";
import { parseEnvironment } from "./environment";

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const logger = pino();
  await mkdir(environment.MEDIA_DIRECTORY, { recursive: true });

  const { httpServer, close } = await createServer({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    trustProxyHopCount: environment.TRUST_PROXY_HOP_COUNT,
    logger,
  });
  // The listeners stay installed, because npm forwards a second copy of the terminal's SIGINT.
  const shutdownSignal = new Promise((resolve) =>
    process.on("SIGTERM", resolve).on("SIGINT", resolve),
  );
  await once(httpServer.listen(environment.PORT), "listening");
  logger.info({ address: httpServer.address() }, "Listening");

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
