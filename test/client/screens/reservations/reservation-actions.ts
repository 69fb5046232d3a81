import { renderLease } from "../../../fixtures/render-app";
import type { TestUser } from "../../../fixtures/test-api";

/** Renders the app on the reservation grid, once the phone is live. */
export async function renderGrid(user: TestUser, leaseId: string) {
  const app = await renderLease(user, leaseId);
  await app.findByText("Live");
  await app.openLeaseMenu("Reservations");
  return app;
}
