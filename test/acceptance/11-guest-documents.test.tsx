import { renderLease } from "../fixtures/render-app";
import { addDocument } from "../fixtures/test-documents";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

async function openDocuments(role: "guest" | "member") {
  const testLease = await createTestLease(server);
  await addDocument(testLease, { title: "Club rules", membersOnly: false });
  await addDocument(testLease, { title: "Cabin key", membersOnly: true });
  const app = await renderLease(testLease[role], testLease.lease.id);
  await app.openLeaseMenu("Documents");
  await app.findByText("Club rules");
  return app;
}

test("a guest does not see a members-only document", async () => {
  const app = await openDocuments("guest");

  expect(app.queryByText("Cabin key")).toBeNull();
});

test("a member sees a members-only document", async () => {
  const app = await openDocuments("member");

  expect(app.getByText("Cabin key")).toBeOnTheScreen();
});
