import { mkdtemp, rm } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import { createTemporaryDatabase } from "../database";
import type { Demo } from "../demo/demo";
import { seedDemo } from "../demo/seed-demo";
import { startDevServer, type DevServer } from "../server";

export interface DemoServer {
  url: string;
  demo: Demo;
  /** Whether a request since seeding may have changed the data. */
  isModified(): boolean;
  close(): Promise<void>;
}

function isWriteRequest({ method, url }: IncomingMessage): boolean {
  return method !== "GET" && method !== "OPTIONS" && url !== "/auth/sign-in";
}

/** Starts the API on an ephemeral port, with the demo in a temporary database. `extendSeed` runs as part of seeding. */
export async function startDemoServer(
  extendSeed?: (demo: Demo) => Promise<void>,
): Promise<DemoServer> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), "standboard-media-"),
  );
  let server: DevServer | undefined;

  async function closeServer(): Promise<void> {
    await server?.close();
    await dropDatabase();
    await rm(mediaDirectory, { recursive: true });
  }

  try {
    server = await startDevServer({ databaseUrl, mediaDirectory });
    const demo = await seedDemo(server.url);
    await extendSeed?.(demo);
    let isModified = false;
    server.httpServer.prependListener("request", (request) => {
      isModified ||= isWriteRequest(request);
    });
    return {
      url: server.url,
      demo,
      isModified: () => isModified,
      close: closeServer,
    };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
