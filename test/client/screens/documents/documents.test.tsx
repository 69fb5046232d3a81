import { relaunchApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addDocument, fetchDocuments } from "../../../fixtures/test-documents";
import {
  addStand,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server);
});

async function openDocumentsAsManager() {
  const app = await renderLease(testLease.manager, testLease.lease.id);
  await app.openLeaseMenu("Documents");
  return app;
}

test("a gate code saved offline shows on its gate", async () => {
  await addStand(testLease, { name: "East Gate", type: "gate" });
  const app = await openDocumentsAsManager();
  app.phone.network.setOffline(true);

  await app.pressButton("Add document");
  await app.pressControl("radio", "Gate code");
  await app.enterText("Title", "Brass lock");
  await app.pressButton(/^Gate/);
  await app.pressControl("radio", "East Gate");
  await app.enterText("Code and notes", "0826\nSpin the dials.");
  await app.pressButton("Save document");
  await app.pressButton(/Brass lock/);
  await app.pressButton(/East Gate/);

  await app.findByRole("heading", { name: "Gate code" });
  expect(app.getByText("0826")).toBeOnTheScreen();
});

test.each([
  ["Gate code", true],
  ["Emergency", false],
])(
  "choosing the kind %j sets Members only to %s",
  async (kindLabel, checked) => {
    const app = await openDocumentsAsManager();
    await app.pressButton("Add document");

    await app.pressControl("radio", kindLabel);

    expect(
      app.getByRole("switch", { name: "Members only", checked }),
    ).toBeOnTheScreen();
  },
);

test("an edit keeps a field that someone else changed while the form was open", async () => {
  const id = await addDocument(testLease, {
    title: "Club rules",
    membersOnly: false,
  });
  const app = await openDocumentsAsManager();
  await app.pressButton(/Club rules/);
  await app.pressButton("Edit");
  await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    "document.update",
    { id, membersOnly: true },
  );
  await app.phone.getUserServices().syncNow();

  await app.enterText("Text", "Unload in camp.");
  await app.pressButton("Save document");
  await app.findByText("Unload in camp.");
  await waitUntilQueueIsEmpty(app.phone);

  expect(await fetchDocuments(testLease)).toMatchObject([
    { body: "Unload in camp.", membersOnly: true },
  ]);
});

test("a manager deletes a document after confirming", async () => {
  await addDocument(testLease, { title: "Club rules" });
  const app = await openDocumentsAsManager();

  await app.pressButton(/Club rules/);
  await app.pressButton("Delete");
  await app.pressButton("Delete document");

  expect(await app.findByText("No documents yet")).toBeOnTheScreen();
});

test("a number in an emergency document can be called after an offline restart", async () => {
  await addDocument(testLease, {
    kind: "emergency",
    title: "Who to call",
    body: "Sheriff: (325) 555-0110",
  });
  const { phone } = await renderLease(testLease.member, testLease.lease.id);
  phone.network.setOffline(true);
  const app = await relaunchApp(phone);

  await app.pressButton("Emergency");
  await app.pressButton(/Who to call/);
  await app.pressButton(/Call \(325\) 555-0110/);

  expect(phone.sharing.callNumber).toHaveBeenCalledWith("(325) 555-0110");
});
