import { loadOlderMessages } from "@/screens/chat/message-history";
import type { MutationType } from "@shared/mutations/mutation";
import { compareMessages } from "@shared/rules/working-set";

import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease, type TestLease } from "../../../fixtures/test-lease";
import { addMessage, addMessageHistory } from "../../../fixtures/test-messages";
import {
  createSignedInPhone,
  type TestPhone,
} from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();
let testLease: TestLease;
let phone: TestPhone;
/** Oldest first. The phone starts with the last 200. */
let messageIds: string[];

beforeEach(async () => {
  testLease = await createTestLease(server);
  const { lease, member } = testLease;
  messageIds = await addMessageHistory(member, lease.id, 300);
  phone = await createSignedInPhone(member, lease.id);
});

function loadPage() {
  return loadOlderMessages(phone.getUserServices(), testLease.lease.id, "camp");
}

async function loadAllPages() {
  const { hasNextPage } = await loadPage();
  if (hasNextPage) await loadAllPages();
}

function listCachedIds() {
  const messages = phone.getView(testLease.lease.id)?.records.messages ?? [];
  return [...messages].sort(compareMessages).map(({ id }) => id);
}

async function syncManagerMutation(type: MutationType, payload: object) {
  await sendAcceptedMutation(
    testLease.manager,
    testLease.lease.id,
    type,
    payload,
  );
  await phone.getUserServices().syncNow();
}

test("has no gap or duplicate when a message arrives between pages", async () => {
  await loadPage();
  const newId = await addMessage(testLease.guest, testLease.lease.id);
  await phone.getUserServices().syncNow();

  await loadAllPages();

  expect(listCachedIds()).toEqual([...messageIds, newId]);
});

test("has no gap when a snapshot replaces the loaded pages", async () => {
  await loadPage();
  await syncManagerMutation("membership.changeRole", {
    userId: testLease.member.id,
    role: "guest",
  });
  expect(listCachedIds()).toHaveLength(200);

  await loadAllPages();

  expect(listCachedIds()).toEqual(messageIds);
});

test("has no gap when a report puts an old message in the cache", async () => {
  await syncManagerMutation("message.report", { id: messageIds[5] });

  await loadAllPages();

  expect(listCachedIds()).toEqual(messageIds);
});

test("a deletion removes a paged message", async () => {
  await loadAllPages();

  await syncManagerMutation("message.delete", { id: messageIds[0] });

  expect(listCachedIds()).toEqual(messageIds.slice(1));
});

test("a page does not restore a message deleted while it was in flight", async () => {
  phone.network.interceptRequests(async (request, sendRequest) => {
    const response = await sendRequest();
    if (!request.url?.endsWith("/messages")) return response;
    phone.network.interceptRequests(null);
    await syncManagerMutation("message.delete", { id: messageIds[99] });
    return response;
  });

  await loadPage();

  expect(listCachedIds()).toContain(messageIds[98]);
  expect(listCachedIds()).not.toContain(messageIds[99]);
});

test("a relaunch trims the loaded pages", async () => {
  await loadAllPages();
  await phone.getUserServices().syncNow();

  await phone.restartApp();

  expect(listCachedIds()).toEqual(messageIds.slice(-200));
});
