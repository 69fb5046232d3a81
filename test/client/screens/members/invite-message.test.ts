import {
  buildInviteMessage,
  formatInviteCode,
} from "@/screens/members/invites";

import { fetchBody, signUpUser } from "../../../fixtures/test-api";
import { createInvite, createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

test("a whole pasted invitation works as the invite code", async () => {
  const testLease = await createTestLease(server);
  const code = buildInviteMessage(
    await createInvite(testLease),
    testLease.lease,
  );
  const user = await signUpUser(server);

  const { lease } = await fetchBody(user, "POST", "/leases/join", { code });

  expect(lease.id).toBe(testLease.lease.id);
});

test("a code copied with the period that follows it works", async () => {
  const testLease = await createTestLease(server);
  const invite = await createInvite(testLease);
  const code = `${formatInviteCode(invite.code)}.`;
  const user = await signUpUser(server);

  const { lease } = await fetchBody(user, "POST", "/leases/join", { code });

  expect(lease.id).toBe(testLease.lease.id);
});
