import { renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

test("a removed member is told why the lease closed", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const app = await renderLease(member, lease.id);
  await app.findByText("Live");

  await sendAcceptedMutation(manager, lease.id, "membership.remove", {
    userId: member.id,
  });

  expect(
    await app.findByText(/^You're no longer on Cedar Creek/),
  ).toBeOnTheScreen();
});
