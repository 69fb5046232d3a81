import { Linking } from "react-native";
import { act, fireEvent, waitFor } from "@testing-library/react-native";

import * as timeFormat from "@/lib/time-format";

import { relaunchApp, renderLease } from "../../../fixtures/render-app";
import {
  sendAcceptedMutation,
  type TestUser,
} from "../../../fixtures/test-api";
import {
  addMember,
  createTestLease,
  type TestLease,
} from "../../../fixtures/test-lease";
import {
  addMessage,
  addMessageHistory,
  fetchMessages,
} from "../../../fixtures/test-messages";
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

describe("reading", () => {
  test("separates days at midnight, lease time", async () => {
    server.setNow("2027-11-03T23:59:00-05:00");
    await addMessage(testLease.guest, leaseId);
    server.setNow("2027-11-04T00:01:00-05:00");
    await addMessage(testLease.guest, leaseId);

    const app = await openChat(testLease.member, leaseId);

    for (const name of ["Yesterday", "Today"])
      expect(await app.findByRole("heading", { name })).toBeOnTheScreen();
  });

  test("opening Camp leaves only the announcement on the tab's badge", async () => {
    await addMessage(testLease.guest, leaseId);
    await addMessage(testLease.manager, leaseId, "Creek is up", "announce");
    const app = await renderLease(testLease.member, leaseId);
    await app.findByRole("tab", { name: "Chat", value: { text: "2" } });

    await app.openTab("Chat");

    expect(
      await app.findByRole("tab", { name: "Chat", value: { text: "1" } }),
    ).toBeOnTheScreen();
  });

  test("an incoming message renders only its own row", async () => {
    await addMessageHistory(testLease.guest, leaseId, 5);
    const app = await openChat(testLease.member, leaseId);
    await app.findByText("Message 4");
    await waitFor(() =>
      expect(app.phone.getUserServices().isLiveStore.getState()).toBe(true),
    );
    // Each render of a row formats its message's `sentAt` once.
    const formatSpy = jest.spyOn(timeFormat, "formatClockTime");

    server.setNow("2027-11-03T15:00:01.000Z");
    await addMessage(testLease.manager, leaseId, "On my way");
    await app.findByText("On my way");

    const messages = await fetchMessages(testLease.member, leaseId);
    const renderedTexts = formatSpy.mock.calls.flatMap(
      ([instant]) =>
        messages.find(({ sentAt }) => sentAt === instant)?.text ?? [],
    );
    expect(renderedTexts).toEqual(["On my way"]);
  });

  test("scrolling to the oldest cached message loads older ones", async () => {
    await addMessageHistory(testLease.guest, leaseId, 210);
    const app = await openChat(testLease.member, leaseId);

    await act(async () =>
      fireEvent(app.getByLabelText("Messages"), "endReached"),
    );

    await waitFor(() =>
      expect(app.phone.getView(leaseId)?.records.messages).toHaveLength(210),
    );
  });

  test("copies a message's text", async () => {
    await addMessage(testLease.guest, leaseId, "Bring ice");
    const app = await openChat(testLease.member, leaseId);

    await app.pressButton(/Bring ice/);
    await app.pressButton(/Copy text/);

    expect(app.phone.sharing.copyText).toHaveBeenCalledWith("Bring ice");
  });

  test("calls a phone number in a message", async () => {
    await addMessage(testLease.guest, leaseId, "Tracking dog: 325-555-0142");
    const app = await openChat(testLease.member, leaseId);

    await app.pressButton(/Tracking dog/);
    await app.pressButton(/^Call 325-555-0142/);

    expect(app.phone.sharing.callNumber).toHaveBeenCalledWith("325-555-0142");
  });

  test("opens a link in an announcement", async () => {
    const text = "Season dates: https://example.com/dates.";
    await addMessage(testLease.manager, leaseId, text, "announce");
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    const app = await openChat(testLease.member, leaseId);
    await app.openTab("Announcements");

    await app.pressButton(text);
    await app.pressButton(/^Open example.com/);

    expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/dates");
  });
});

describe("writing", () => {
  test("a message with a photo is pending until signal returns", async () => {
    const app = await openChat(testLease.member, leaseId);
    app.phone.network.setOffline(true);

    await app.attachPhoto();
    await app.enterText("Message", "Big tracks");
    await app.pressButton("Send");
    await app.findByText("Pending · sends with signal");
    app.phone.network.setOffline(false);

    await expectServerMessages(testLease, [
      { text: "Big tracks", photoUrl: expect.any(String) },
    ]);
    expect(app.queryByText(/^(Pending|Sending)/)).toBeNull();
  });

  test("Send stays in place, disabled, after a message is sent", async () => {
    const app = await openChat(testLease.member, leaseId);

    await app.enterText("Message", "Gate is open");
    await app.pressButton("Send");
    await app.findByText("Gate is open");

    expect(app.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("a message over the limit stays in the composer", async () => {
    const app = await openChat(testLease.member, leaseId);

    await app.enterText("Message", "a".repeat(4001));
    await app.pressButton("Send");

    await app.findByText("A message can be at most 4,000 characters.");
    expect(app.getByLabelText("Message")).toHaveDisplayValue("a".repeat(4001));
  });

  test("each channel keeps its own draft", async () => {
    const app = await openChat(testLease.manager, leaseId);
    await app.enterText("Message", "Who has");

    await app.openTab("Announcements");
    await app.enterText("Announcement", "Dues are");
    await app.openTab("Camp");

    expect(app.getByLabelText("Message")).toHaveDisplayValue("Who has");
  });

  test("a draft survives a relaunch", async () => {
    const { phone, enterText } = await openChat(testLease.member, leaseId);
    await enterText("Message", "Who has");
    const { preferencesStore } = phone.getUserServices();
    await waitFor(() =>
      expect(preferencesStore.getState()[leaseId]?.draftTexts).toBeDefined(),
    );

    const app = await relaunchApp(phone);
    await app.openTab("Chat");

    expect(app.getByLabelText("Message")).toHaveDisplayValue("Who has");
  });
});

describe("an announcement refused because its author was demoted", () => {
  function changeRole({ id: userId }: TestUser, role: string) {
    return sendAcceptedMutation(
      testLease.manager,
      leaseId,
      "membership.changeRole",
      { userId, role },
    );
  }

  async function renderFailedAnnouncement() {
    const author = await addMember(testLease, { role: "manager" });
    const app = await openChat(author, leaseId);
    await app.openTab("Announcements");
    app.phone.network.setOffline(true);
    await app.enterText("Announcement", "Creek is up");
    await app.pressButton("Send");
    await changeRole(author, "member");
    app.phone.network.setOffline(false);
    await app.findByText("Not sent. Only a manager can post an announcement.");
    return { app, author };
  }

  test("is sent by Retry once they are a manager again", async () => {
    const { app, author } = await renderFailedAnnouncement();
    await changeRole(author, "manager");
    await app.phone.getUserServices().syncNow();

    await app.pressButton("Retry");

    await expectServerMessages(testLease, [{ text: "Creek is up" }]);
    expect(app.queryByText(/^Not sent/)).toBeNull();
  });

  test("keeps its text until it is discarded", async () => {
    const { app } = await renderFailedAnnouncement();
    expect(app.getByText("Creek is up")).toBeOnTheScreen();

    await app.pressButton("Discard");
    await app.pressButton("Discard message");

    await waitFor(() =>
      expect(app.queryByText("Creek is up")).not.toBeOnTheScreen(),
    );
  });
});
