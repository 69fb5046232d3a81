import {
  getChanges,
  getSnapshot,
  sendAcceptedMutation,
  type TestUser,
} from "../fixtures/test-api";
import { addPayment, fetchDues, setDues } from "../fixtures/test-dues";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { listItems } from "./server-actions";

const server = setUpTestServer();
let testLease: TestLease;
let leaseId: string;
let viewer: TestUser;
let socket: Awaited<ReturnType<typeof openLeaseSocket>>;
let initialVersion: number;
/** The ids of another member's dues and payment. */
let privateIds: string[];

async function readSocketFrames() {
  const { version } = await getSnapshot(viewer, leaseId);
  await socket.waitForVersion(version);
  return socket.events;
}

const SOURCES: [name: string, read: () => Promise<unknown>][] = [
  [
    "REST pages",
    () =>
      Promise.all([
        listItems(viewer, leaseId, "dues"),
        listItems(viewer, leaseId, "payments"),
      ]),
  ],
  ["snapshot", () => getSnapshot(viewer, leaseId)],
  ["catch-up", () => getChanges(viewer, leaseId, initialVersion)],
  ["socket frames", readSocketFrames],
];

afterEach(() => socket.close());

describe.each([
  {
    name: "manager",
    initialRole: "manager",
    role: "manager",
    expectedCount: 2,
  },
  { name: "member", initialRole: "member", role: "member", expectedCount: 0 },
  { name: "guest", initialRole: "guest", role: "guest", expectedCount: 0 },
  {
    name: "demoted manager",
    initialRole: "manager",
    role: "member",
    expectedCount: 0,
  },
] as const)("a $name", ({ initialRole, role, expectedCount }) => {
  beforeEach(async () => {
    testLease = await createTestLease(server);
    leaseId = testLease.lease.id;
    viewer = await addMember(testLease, { role: initialRole });
    initialVersion = (await getSnapshot(viewer, leaseId)).version;
    socket = await openLeaseSocket(viewer, leaseId);
    if (role !== initialRole)
      await sendAcceptedMutation(
        testLease.manager,
        leaseId,
        "membership.changeRole",
        { userId: viewer.id, role },
      );
    await setDues(testLease, 30_000);
    const dues = await fetchDues(testLease, testLease.member);
    privateIds = [...dues.map(({ id }) => id), await addPayment(testLease)];
  });

  test.each(SOURCES)(
    `gets ${expectedCount} of another member's 2 dues records in their %s`,
    async (_name, read) => {
      const json = JSON.stringify(await read());

      expect(privateIds.filter((id) => json.includes(id))).toHaveLength(
        expectedCount,
      );
    },
  );
});
