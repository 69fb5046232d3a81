import concurrently from "concurrently";

import { ensureDatabase, getDatabaseUrl } from "./database";
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "./demo/accounts";
import { isDemoSeeded, seedDemo } from "./demo/seed-demo";
import { exitWithError } from "./exit";
import { OFFLINE_EXPO_ENVIRONMENT } from "./expo-environment";
import { DEV_MEDIA_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { startDevServer } from "./server";

async function prepareDatabase(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: DEV_MEDIA_DIRECTORY,
  });
  if (!(await isDemoSeeded(server.url))) await seedDemo(server.url);
  await server.close();
}

function printLogins(): void {
  console.log(`\nDemo logins, all with the password ${DEMO_PASSWORD}\n`);
  for (const { email, displayName, role, leaseName } of Object.values(
    DEMO_ACCOUNTS,
  ))
    console.log(`  ${email.padEnd(25)}${displayName}, ${role} of ${leaseName}`);
  console.log();
}

async function main(): Promise<void> {
  await prepareDatabase();
  printLogins();
  const { result } = concurrently(
    [
      { name: "api", command: "tsx watch --clear-screen=false dev/api.ts" },
      // Metro gets the terminal itself, for its QR code and keyboard commands.
      {
        name: "metro",
        command: "expo start dev",
        env: OFFLINE_EXPO_ENVIRONMENT,
        raw: true,
      },
    ],
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ["success", "failure"],
      successCondition: "first",
    },
  );
  // The command that failed has already printed its error.
  await result.catch(() => process.exit(1));
}

main().catch(exitWithError);
