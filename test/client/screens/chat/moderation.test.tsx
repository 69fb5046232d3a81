import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import { addMessage } from "../../../fixtures/test-messages";
import { setUpTestServer } from "../../../fixtures/test-server";
import { expectServerMessages, openChat } from "./chat-actions";

const server = setUpTestServer();
let testLease: TestLease;
let leaseId: string;

beforeEach(async () => {
  testLease = await createTestLease(server, { today: "2027-11-03" });
  leaseId = testLease.lease.id;
  server.setNow("2027-11-03T10:00:00-05:00");
});

describe("moderation", () => {
  let id: string;

  beforeEach(async () => {
    id = await addMessage(testLease.guest, leaseId, "Buy my truck");
  });

  async function openReports() {
    await sendAcceptedMutation(testLease.member, leaseId, "message.report", {
      id,
    });
    const app = await openChat(testLease.manager, leaseId);
    await app.pressButton("Review");
    await app.findByText("Reported by Dale Hutto");
    return app;
  }

  async function blockGuest() {
    const app = await openChat(testLease.member, leaseId);
    await app.pressButton(/Buy my truck/);
    await app.pressButton(/Block Tess Moreno/);
    await app.pressButton("Block");
    await app.findByText("Camp is quiet");
    return app;
  }

  test("an author deletes their message", async () => {
    const app = await openChat(testLease.guest, leaseId);

    await app.pressButton(/Buy my truck/);
    await app.pressButton(/Delete message/);
    await app.pressButton("Delete for everyone");

    await expectServerMessages(testLease, []);
  });

  test("a member reports a message", async () => {
    const app = await openChat(testLease.member, leaseId);

    await app.pressButton(/Buy my truck/);
    await app.pressButton(/Report to managers/);
    await app.pressButton("Send report");

    await expectServerMessages(testLease, [
      { reporterIds: [testLease.member.id] },
    ]);
  });

  test("a manager dismisses a report", async () => {
    const app = await openReports();

    await app.pressButton("Dismiss report");

    await expectServerMessages(testLease, [{ id, reporterIds: [] }]);
  });

  test("a blocked author's messages return once they are unblocked", async () => {
    const app = await blockGuest();

    await app.pressButton("Blocked people");
    await app.pressButton("Unblock Tess Moreno");
    await app.pressButton("Back to chat");

    expect(await app.findByText("Buy my truck")).toBeOnTheScreen();
  });

  test("a blocked author's check-in still shows", async () => {
    const app = await blockGuest();

    await addCheckIn(testLease.guest, testLease.stand);
    await app.openTab("Who's In");

    expect(await app.findByText("Tess Moreno")).toBeOnTheScreen();
  });
});
