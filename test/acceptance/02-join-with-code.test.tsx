import { renderTwoApps } from "../fixtures/render-app";
import { signUpUser } from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { createSignedInPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("a user who enters a manager's member code appears in Members as a member", async () => {
  const { lease, manager } = await createTestLease(server, {
    today: "2027-10-01",
  });
  // The fixture's own codes have expired by this date.
  server.setNow("2027-10-20T15:00:00.000Z");
  const newUser = await signUpUser(server, { displayName: "June Keller" });
  const [managerApp, newUserApp] = await renderTwoApps(
    await createSignedInPhone(manager, lease.id),
    await createSignedInPhone(newUser),
  );

  await managerApp.openLeaseMenu("Members");
  await managerApp.pressButton("Invite");
  await managerApp.pressButton("Create member code");
  const code = await managerApp.findByText(/^\w{4}-\w{4}$/);
  await newUserApp.pressButton("Join with code");
  await newUserApp.enterText("Invite code", code.props.children);
  await newUserApp.pressButton("Join");
  await managerApp.pressButton("Back");

  expect(
    await managerApp.findByRole("button", { name: /June Keller/ }),
  ).toHaveTextContent(/Member$/);
});
