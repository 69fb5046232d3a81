import { DEV_API_PORT } from "./api-port";
import { getDatabaseUrl } from "./database";
import { exitWithError } from "./exit";
import { DEV_MEDIA_DIRECTORY } from "./paths";
import { startDevServer } from "./server";

async function main(): Promise<void> {
  const { url } = await startDevServer({
    databaseUrl: getDatabaseUrl(),
    mediaDirectory: DEV_MEDIA_DIRECTORY,
    port: DEV_API_PORT,
    // Phones on the same Wi-Fi connect too.
    host: "0.0.0.0",
  });
  console.log(`Listening on ${url}`);
}

main().catch(exitWithError);
