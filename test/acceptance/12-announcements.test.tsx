import { renderLease } from "../fixtures/render-app";
import { createTestLease } from "../fixtures/test-lease";
import { addMessage, fetchMessages } from "../fixtures/test-messages";
import { setUpTestServer } from "../fixtures/test-server";
import { waitForAssertion } from "../fixtures/wait-for-assertion";

const server = setUpTestServer();

async function openAnnouncements(role: "manager" | "member") {
  const testLease = await createTestLease(server);
  const { lease, manager } = testLease;
  await addMessage(manager, lease.id, "The creek is up", "announce");
  const app = await renderLease(testLease[role], lease.id);
  await app.openTab("Chat");
  await app.openTab("Announcements");
  await app.findByText("The creek is up");
  return { app, ...testLease };
}

test("a member sees no composer in Announcements", async () => {
  const { app } = await openAnnouncements("member");

  expect(app.queryByPlaceholderText(/Announcement|Message/)).toBeNull();
  expect(app.getByText(/^Only managers post here/)).toBeOnTheScreen();
});

test("a manager posts an announcement", async () => {
  const { app, lease, member } = await openAnnouncements("manager");

  await app.enterText("Announcement", "Dues are due");
  await app.pressButton("Send");

  await waitForAssertion(async () =>
    expect(await fetchMessages(member, lease.id)).toContainEqual(
      expect.objectContaining({ channel: "announce", text: "Dues are due" }),
    ),
  );
});
