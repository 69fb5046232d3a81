import {
  getChanges,
  getSnapshot,
  sendAcceptedMutation,
} from "../fixtures/test-api";
import { addDocument, fetchDocuments } from "../fixtures/test-documents";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import { listItems } from "./server-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-01" });
});

function updateDocument(payload: object) {
  return sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "document.update",
    payload,
  );
}

test("a body past the limit is rejected with the limit", async () => {
  await expect(
    addDocument(testLease, { body: "a".repeat(50_001) }),
  ).rejects.toThrow("at most 50,000 characters");
});

test("two updates of different fields merge", async () => {
  const id = await addDocument(testLease);

  await updateDocument({ id, title: "Camp rules" });
  await updateDocument({ id, body: "Unload in camp." });

  expect(await fetchDocuments(testLease)).toMatchObject([
    { title: "Camp rules", body: "Unload in camp." },
  ]);
});

test("an update with no fields keeps updatedAt", async () => {
  const id = await addDocument(testLease);
  const updatedAt = server.getNow().toISOString();
  server.setNow("2027-11-05T12:00:00.000Z");

  await updateDocument({ id });

  expect(await fetchDocuments(testLease)).toMatchObject([{ updatedAt }]);
});

test("a deletion erases the stored body", async () => {
  const id = await addDocument(testLease, { kind: "gate", body: "4471" });

  await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "document.delete",
    { id },
  );

  expect(
    await server.runSql("select body from documents where id = $1", [id]),
  ).toEqual([{ body: "" }]);
});

describe.each([
  { role: "guest", isVisible: false },
  { role: "member", isVisible: true },
] as const)(
  "a members-only document has isVisible $isVisible for a $role",
  ({ role, isVisible }) => {
    const title = "Back gate";
    const body = "Combination 44-71";

    function addGateDocument() {
      return addDocument(testLease, {
        kind: "gate",
        title,
        body,
        membersOnly: true,
      });
    }

    function expectVisibility(response: unknown, id: string) {
      const values = [id, title, body];
      const receivedValues = values.filter((value) =>
        JSON.stringify(response).includes(value),
      );
      expect(receivedValues).toEqual(isVisible ? values : []);
    }

    test("in the REST list", async () => {
      const id = await addGateDocument();

      expectVisibility(
        await listItems(testLease[role], testLease.lease.id, "documents"),
        id,
      );
    });

    test("in a snapshot", async () => {
      const id = await addGateDocument();

      expectVisibility(
        await getSnapshot(testLease[role], testLease.lease.id),
        id,
      );
    });

    test("in a catch-up", async () => {
      const { version } = await getSnapshot(
        testLease[role],
        testLease.lease.id,
      );
      const id = await addGateDocument();

      expectVisibility(
        await getChanges(testLease[role], testLease.lease.id, version),
        id,
      );
    });

    test("in socket frames", async () => {
      const socket = await openLeaseSocket(testLease[role], testLease.lease.id);
      const id = await addGateDocument();
      const { version } = await updateDocument({ id, kind: "other" });
      await socket.waitForVersion(version);
      socket.close();

      expectVisibility(socket.events, id);
    });
  },
);

test("a guest's catch-up holds only the removal of a document that became members-only", async () => {
  const id = await addDocument(testLease);
  const { version } = await getSnapshot(testLease.guest, testLease.lease.id);
  await updateDocument({ id, membersOnly: true, body: "Combination 44-71" });

  const { records, removedIds } = await getChanges(
    testLease.guest,
    testLease.lease.id,
    version,
  );

  expect({ documents: records.documents, removedIds }).toEqual({
    removedIds: { documents: [id] },
  });
});

test("a guest's catch-up omits the deletion of a document that was always members-only", async () => {
  const id = await addDocument(testLease, { membersOnly: true });
  const { version } = await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "document.delete",
    { id },
  );

  expect(
    JSON.stringify(
      await getChanges(testLease.guest, testLease.lease.id, version - 1),
    ),
  ).not.toContain(id);
});

test("turning members-only off shows the document to a guest", async () => {
  const id = await addDocument(testLease, { membersOnly: true });

  await updateDocument({ id, membersOnly: false });

  expect(
    await listItems(testLease.guest, testLease.lease.id, "documents"),
  ).toMatchObject([{ id }]);
});
