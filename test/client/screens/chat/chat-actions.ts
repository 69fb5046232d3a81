import { renderLease } from "../../../fixtures/render-app";
import type { TestUser } from "../../../fixtures/test-api";
import type { TestLease } from "../../../fixtures/test-lease";
import { fetchMessages } from "../../../fixtures/test-messages";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";

export async function openChat(user: TestUser, leaseId: string) {
  const app = await renderLease(user, leaseId);
  await app.openTab("Chat");
  return app;
}

export function expectServerMessages(
  { lease, manager }: TestLease,
  expectedMessages: object[],
) {
  return waitForAssertion(async () =>
    expect(await fetchMessages(manager, lease.id)).toMatchObject(
      expectedMessages,
    ),
  );
}
