import { renderLease } from "../../../fixtures/render-app";
import type { TestLease } from "../../../fixtures/test-lease";

export async function openHarvests(
  testLease: TestLease,
  role: "manager" | "member",
) {
  const app = await renderLease(testLease[role], testLease.lease.id);
  await app.openLeaseMenu("Harvests");
  return app;
}
