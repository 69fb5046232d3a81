import { spawn, type ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as delay } from "node:timers/promises";

import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { createSignedInPhone, type TestPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";
import { waitForAssertion } from "../fixtures/wait-for-assertion";
import { waitUntil } from "../fixtures/wait-until";

const APPLICATION_NAME = "server_process";
const ACKNOWLEDGMENT_COUNT_PER_PHASE = 30;
const CHECK_IN_INTERVAL_MS = 5;
const MAX_QUEUE_LENGTH = 20;
/** Covers a heartbeat interval, since a heartbeat repairs a commit that was never broadcast. */
const RECOVERY_TIMEOUT_MS = 30_000;

// Each test compiles and starts the server, and one does so twice.
jest.setTimeout(120_000);

// Provides the database and the fixtures. The phones talk only to the child process, which uses the system clock.
const server = setUpTestServer({ getNow: () => new Date() });
let serverProcess: ChildProcess | undefined;

/** Runs the production entry point and returns its port. */
async function startServerProcess(port = 0): Promise<number> {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set("application_name", APPLICATION_NAME);
  const childProcess = spawn(
    process.execPath,
    ["--import", "tsx", "server/index.ts"],
    {
      cwd: path.join(__dirname, "../.."),
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl.href,
        MEDIA_DIRECTORY: server.mediaDirectory,
        PORT: String(port),
      },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  serverProcess = childProcess;
  return new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).on("line", (line) => {
      const { msg, address } = JSON.parse(line);
      if (msg === "Listening") resolve(address.port);
    });
    childProcess.on("exit", (code) =>
      reject(new Error(`server/index.ts exited with code ${code}`)),
    );
  });
}

async function killServerProcess() {
  if (serverProcess?.kill("SIGKILL")) await once(serverProcess, "exit");
}

afterEach(killServerProcess);

async function cutDatabaseConnections() {
  const rows = await server.runSql(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
    [APPLICATION_NAME],
  );
  expect(rows).not.toEqual([]);
}

/** Makes three phones check in repeatedly until `stopLoad` is called or the test ends. */
async function startLoad(
  { lease, stand, manager, member, guest }: TestLease,
  port: number,
) {
  const apiUrl = `http://127.0.0.1:${port}`;
  const phones = await Promise.all(
    [manager, member, guest].map((user) =>
      createSignedInPhone(user, lease.id, { apiUrl }),
    ),
  );
  const checkInIds = new Set<string>();
  let acknowledgedCount = 0;
  let isRunning = true;

  async function runPhoneLoad(phone: TestPhone) {
    const { enqueueMutation, queueStore, signal } = phone.getUserServices();
    phone.network.interceptRequests(async ({ url }, sendRequest) => {
      const response = await sendRequest();
      if (url === "/sync")
        acknowledgedCount += JSON.parse(response.data).results.length;
      return response;
    });
    while (isRunning && !signal.aborted) {
      await delay(CHECK_IN_INTERVAL_MS);
      if (queueStore.getState().items.length >= MAX_QUEUE_LENGTH) continue;
      const id = randomUUID();
      checkInIds.add(id);
      await enqueueMutation(lease.id, "checkIn.create", {
        id,
        standId: stand.id,
      });
    }
  }

  const phoneLoads = phones.map(runPhoneLoad);
  return {
    phones,
    checkInIds,
    async waitForAcknowledgments() {
      const expectedCount = acknowledgedCount + ACKNOWLEDGMENT_COUNT_PER_PHASE;
      await waitUntil(() => acknowledgedCount >= expectedCount);
    },
    async stopLoad() {
      isRunning = false;
      await Promise.all(phoneLoads);
    },
  };
}

/** A phone never resends an acknowledged write, so one that the server lost would be missing here. */
function expectEveryCheckInDelivered(
  { phones, checkInIds }: Awaited<ReturnType<typeof startLoad>>,
  leaseId: string,
) {
  const getIds = (records: { id: string }[] = []) =>
    new Set(records.map(({ id }) => id));
  return waitForAssertion(async () => {
    for (const phone of phones) {
      const { queueStore, isLiveStore } = phone.getUserServices();
      expect(isLiveStore.getState()).toBe(true);
      expect(queueStore.getState()).toEqual({ items: [], rejections: [] });
      expect(getIds(phone.getView(leaseId)?.records.checkIns)).toEqual(
        checkInIds,
      );
    }
    expect(
      getIds(
        await server.runSql("select id from check_ins where lease_id = $1", [
          leaseId,
        ]),
      ),
    ).toEqual(checkInIds);
  }, RECOVERY_TIMEOUT_MS);
}

test("SIGKILL in mid-load loses no write, and phones recover by themselves", async () => {
  const testLease = await createTestLease(server);
  const port = await startServerProcess();
  const load = await startLoad(testLease, port);
  await load.waitForAcknowledgments();

  await killServerProcess();
  await startServerProcess(port);
  await load.waitForAcknowledgments();
  await load.stopLoad();

  await expectEveryCheckInDelivered(load, testLease.lease.id);
});

test("cutting the database connections in mid-load loses no write, and phones recover by themselves", async () => {
  const testLease = await createTestLease(server);
  const load = await startLoad(testLease, await startServerProcess());
  await load.waitForAcknowledgments();

  for (let cutIndex = 0; cutIndex < 5; cutIndex += 1) {
    await cutDatabaseConnections();
    await load.waitForAcknowledgments();
  }
  await load.stopLoad();

  await expectEveryCheckInDelivered(load, testLease.lease.id);
});
