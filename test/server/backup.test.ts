import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { Client, escapeIdentifier } from "pg";

import { addDefaultUser } from "@server/db/connection-url";
import { PHOTO_SIZES } from "@shared/api/media";

import { createTemporaryDatabase } from "../../dev/database";
import { buildSampleMutations } from "../fixtures/sample-mutations";
import {
  fetchBody,
  getChanges,
  sendAcceptedMutation,
  sendMutations,
  type Caller,
} from "../fixtures/test-api";
import { addCheckIn } from "../fixtures/test-check-ins";
import { createJpeg } from "../fixtures/test-images";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { buildPhotoForm } from "../fixtures/test-photo-form";
import { setUpTestServer } from "../fixtures/test-server";

const TODAY = "2027-11-01";
const GUIDE_PATH = path.join(__dirname, "../../docs/backup.md");

const server = setUpTestServer();

/** Runs the shell block under `heading` in the guide. */
async function runGuideCommands(
  heading: string,
  variables: Record<string, string>,
) {
  const [, section = ""] = (await readFile(GUIDE_PATH, "utf8")).split(
    `\n## ${heading}\n`,
  );
  const script = /```sh\n(.*?)```/s.exec(section)?.[1];
  if (!script)
    throw new Error(`${GUIDE_PATH} has no sh block under "${heading}"`);
  await promisify(execFile)("sh", ["-euc", script], {
    env: { ...process.env, ...variables },
  });
}

/** Omits the two lease versions, which a restore advances. */
async function selectRowsByTable(databaseUrl: string) {
  const client = new Client(addDefaultUser(databaseUrl));
  await client.connect();
  const tables = await client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(
      `select to_jsonb(source) - 'latest_version' - 'working_set_version' as fields from ${escapeIdentifier(tablename)} source order by 1`,
    );
    rowsByTable[tablename] = rows;
  }
  await client.end();
  return rowsByTable;
}

async function postPhoto({ lease, member }: TestLease): Promise<string> {
  const mediaId = randomUUID();
  await sendAcceptedMutation(member, lease.id, "message.create", {
    id: randomUUID(),
    channel: "camp",
    text: "",
    mediaId,
  });
  const form = buildPhotoForm(
    { leaseId: lease.id, mediaId },
    await createJpeg(),
  );
  return (await fetchBody(member, "POST", "/media", form)).url;
}

async function downloadPhoto({ url, token }: Caller, photoUrl: string) {
  const response = await fetch(url + photoUrl, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

/** Backs up a lease with every kind of record, and restores it to a new database, directory and server. */
async function backUpAndRestoreLease() {
  const testLease = await createTestLease(server, {
    today: TODAY,
    plan: "ranch",
  });
  await sendMutations(
    testLease.manager,
    buildSampleMutations(testLease, TODAY),
  );
  const photoUrl = await postPhoto(testLease);

  const temporaryDirectory = await mkdtemp(
    path.join(tmpdir(), "standboard-backup-"),
  );
  const backupDirectory = path.join(temporaryDirectory, "backup");
  const mediaDirectory = path.join(temporaryDirectory, "media");
  await runGuideCommands("Back up", {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    BACKUP_DIRECTORY: backupDirectory,
  });
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  await runGuideCommands("Restore", {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    BACKUP_DIRECTORY: backupDirectory,
  });
  const instance = await server.startInstance({ databaseUrl, mediaDirectory });

  return {
    ...testLease,
    photoUrl,
    databaseUrl,
    restoredMember: { ...testLease.member, url: instance.url },
    async close() {
      await instance.close();
      await dropDatabase();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}

let restore: Awaited<ReturnType<typeof backUpAndRestoreLease>>;

beforeEach(async () => {
  restore = await backUpAndRestoreLease();
});
afterEach(() => restore.close());

test("a restore brings back every row of every table", async () => {
  expect(await selectRowsByTable(restore.databaseUrl)).toEqual(
    await selectRowsByTable(server.databaseUrl),
  );
});

test("a restored server serves each size of a photo unchanged", async () => {
  const { member, restoredMember, photoUrl } = restore;

  for (const size of PHOTO_SIZES) {
    const sizedUrl = `${photoUrl}?size=${size}`;
    expect(await downloadPhoto(restoredMember, sizedUrl)).toEqual(
      await downloadPhoto(member, sizedUrl),
    );
  }
});

test("a phone that saw a write made after the backup gets a snapshot", async () => {
  const { lease, stand, member, restoredMember } = restore;
  const lostCheckIn = await addCheckIn(member, stand);
  await addCheckIn(restoredMember, stand);

  const changes = await getChanges(
    restoredMember,
    lease.id,
    lostCheckIn.version,
  );

  expect(changes.isSnapshot).toBe(true);
});
