import { renderLease } from "../../../fixtures/render-app";
import type { TestLease } from "../../../fixtures/test-lease";

export async function openTasks(
  testLease: TestLease,
  role: "manager" | "member" | "guest",
) {
  const app = await renderLease(testLease[role], testLease.lease.id);
  await app.openTab("Tasks");
  return app;
}
