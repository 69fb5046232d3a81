import { randomUUID } from "node:crypto";

import { findMembership } from "@shared/lib/record-lookup";
import type { MutationType } from "@shared/mutations/mutation";
import type { Role } from "@shared/records/membership";

import { getSnapshot, sendMutation } from "../fixtures/test-api";
import { createTestLease, type TestLease } from "../fixtures/test-lease";
import { addMessage, fetchMessages } from "../fixtures/test-messages";
import { setUpTestServer } from "../fixtures/test-server";
import { listItems } from "./server-actions";

const server = setUpTestServer();
let testLease: TestLease;

beforeEach(async () => {
  testLease = await createTestLease(server);
});

function sendMutationAs(role: Role, type: MutationType, payload: object) {
  return sendMutation(testLease[role], testLease.lease.id, type, payload);
}

function fetchMessagesAs(role: Role) {
  return fetchMessages(testLease[role], testLease.lease.id);
}

describe("posting", () => {
  function postMessage(role: Role, fields: object) {
    return sendMutationAs(role, "message.create", {
      id: randomUUID(),
      channel: "camp",
      text: "Hello",
      ...fields,
    });
  }

  test("refuses blank text with no photo", async () => {
    expect(await postMessage("member", { text: " \n" })).toMatchObject({
      reason: "Write a message or add a photo.",
    });
  });

  test("accepts a photo with no text", async () => {
    expect(
      await postMessage("member", { text: "", mediaId: randomUUID() }),
    ).toMatchObject({ status: "accepted" });
  });

  test("refuses 4,001 characters and names the limit", async () => {
    expect(
      await postMessage("member", { text: "a".repeat(4001) }),
    ).toMatchObject({ reason: "A message can be at most 4,000 characters." });
  });
});

describe("a member's message", () => {
  let id: string;

  beforeEach(async () => {
    id = await addMessage(testLease.member, testLease.lease.id);
  });

  test.each(["member", "manager"] as const)(
    "can be deleted by the %s",
    async (role) => {
      await sendMutationAs(role, "message.delete", { id });

      expect(await fetchMessagesAs("guest")).toEqual([]);
    },
  );

  test("leaves no text in the database once deleted", async () => {
    await sendMutationAs("member", "message.delete", { id });

    expect(
      await server.runSql("select text from messages where id = $1", [id]),
    ).toEqual([{ text: "" }]);
  });

  describe("that a guest reported", () => {
    beforeEach(async () => {
      await sendMutationAs("guest", "message.report", { id });
    });

    test.each(["manager", "guest"] as const)(
      "shows the report to the %s",
      async (role) => {
        expect(await fetchMessagesAs(role)).toMatchObject([
          { reporterIds: [testLease.guest.id] },
        ]);
      },
    );

    test("hides the report from its author, in a snapshot and in a page", async () => {
      const { member, lease } = testLease;

      expect(await fetchMessagesAs("member")).toMatchObject([
        { reporterIds: [] },
      ]);
      expect(await listItems(member, lease.id, "messages")).toMatchObject([
        { reporterIds: [] },
      ]);
    });

    test("counts a repeated report once", async () => {
      await sendMutationAs("guest", "message.report", { id });

      expect(await fetchMessagesAs("manager")).toMatchObject([
        { reporterIds: [testLease.guest.id] },
      ]);
    });

    test("stays, with no report, when a manager dismisses it", async () => {
      await sendMutationAs("manager", "message.dismissReports", { id });

      expect(await fetchMessagesAs("manager")).toMatchObject([
        { id, reporterIds: [] },
      ]);
    });
  });
});

describe("blocking", () => {
  function setBlockedByMember(userId: string, isBlocked: boolean) {
    return sendMutationAs("member", "membership.setBlocked", {
      userId,
      isBlocked,
    });
  }

  async function fetchMemberBlocksAs(role: Role) {
    const { records } = await getSnapshot(testLease[role], testLease.lease.id);
    return findMembership(records.memberships, testLease.member.id)
      ?.blockedUserIds;
  }

  test("only the member who blocks sees the block", async () => {
    await setBlockedByMember(testLease.guest.id, true);

    expect(await fetchMemberBlocksAs("member")).toEqual([testLease.guest.id]);
    expect(await fetchMemberBlocksAs("guest")).toEqual([]);
    expect(await fetchMemberBlocksAs("manager")).toEqual([]);
  });

  test("unblocking removes the block", async () => {
    await setBlockedByMember(testLease.guest.id, true);

    await setBlockedByMember(testLease.guest.id, false);

    expect(await fetchMemberBlocksAs("member")).toEqual([]);
  });

  test("a member cannot block themselves", async () => {
    expect(await setBlockedByMember(testLease.member.id, true)).toMatchObject({
      reason: "You can't block yourself.",
    });
  });
});
