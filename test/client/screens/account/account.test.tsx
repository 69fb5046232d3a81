import { findMembership } from "@shared/lib/record-lookup";

import { renderApp, renderLease } from "../../../fixtures/render-app";
import {
  fetchBody,
  getSnapshot,
  signUpUser,
  type TestUser,
} from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import { addMember, createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitForAssertion } from "../../../fixtures/wait-for-assertion";
import { getSignInStatus } from "../../../server/account-actions";

const server = setUpTestServer();

async function renderAccountWithoutLease(user: TestUser) {
  const app = await renderApp(await createSignedInPhone(user));
  await app.pressButton("Account");
  return app;
}

test("a saved phone number and emergency contact reach the lease", async () => {
  const { lease, manager, member } = await createTestLease(server);
  const app = await renderAccountWithoutLease(member);
  await app.pressButton("Edit profile");

  await app.enterText("Your phone", "325.555.0142");
  await app.enterText("Their name", "Joanne Hutto");
  await app.enterText("Their phone", "13255550186");
  await app.pressButton("Save");

  await app.findByText("(325) 555-0142");
  const { records } = await getSnapshot(manager, lease.id);
  expect(findMembership(records.memberships, member.id)).toMatchObject({
    phone: "(325) 555-0142",
    emergencyContactName: "Joanne Hutto",
    emergencyContactPhone: "(325) 555-0186",
  });
});

test("saving the profile offline says so and keeps the text", async () => {
  const app = await renderAccountWithoutLease(await signUpUser(server));
  await app.pressButton("Edit profile");
  app.phone.network.setOffline(true);

  await app.enterText("Your name", "Sammy");
  await app.pressButton("Save");

  expect(await app.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(app.getByLabelText("Your name")).toHaveDisplayValue("Sammy");
});

test("Account shows a change made on another phone", async () => {
  const user = await signUpUser(server);
  const app = await renderApp(await createSignedInPhone(user));
  await fetchBody(user, "PATCH", "/account", { phone: "325-555-0142" });

  await app.pressButton("Account");

  expect(await app.findByText("(325) 555-0142")).toBeOnTheScreen();
});

test("a changed password signs in", async () => {
  const user = await signUpUser(server);
  const app = await renderAccountWithoutLease(user);
  await app.pressButton("Change password");

  await app.enterText("Current password", user.password);
  await app.enterText("New password", "eight-point-buck");
  await app.pressButton("Save password");

  await app.findByText("Password changed");
  expect(await getSignInStatus(user, "eight-point-buck")).toBe(200);
});

test("signing out warns that camp has not received a check-out", async () => {
  const { lease, stand, member } = await createTestLease(server);
  const { id } = await addCheckIn(member, stand);
  const phone = await createSignedInPhone(member, lease.id);
  phone.network.setOffline(true);
  await phone
    .getUserServices()
    .enqueueMutation(lease.id, "checkIn.close", { id });
  const app = await renderApp(phone);
  await app.openLeaseMenu("Account");

  await app.pressButton("Sign out");

  expect(
    await app.findByText(
      /^Camp hasn't seen your check-out.* 1 unsent change will be lost/,
    ),
  ).toBeOnTheScreen();
});

test("signing out warns about an open check-in", async () => {
  const { lease, stand, member } = await createTestLease(server);
  await addCheckIn(member, stand);
  const app = await renderLease(member, lease.id);
  await app.openLeaseMenu("Account");

  await app.pressButton("Sign out");

  expect(
    await app.findByText(/^You're still checked in at Creek Bottom/),
  ).toBeOnTheScreen();
});

test("deleting a checked-in account leaves no session or notification on the phone", async () => {
  const { lease, stand, member } = await createTestLease(server);
  await addCheckIn(member, stand);
  const app = await renderLease(member, lease.id);
  await app.openLeaseMenu("Account");
  await app.pressButton("Delete account");
  await app.findByText("You're checked in at Creek Bottom");

  await app.enterText("Your password", member.password);
  await app.pressButton("Delete my account");

  await app.findByText("Your account was deleted");
  expect(app.getByLabelText("E-mail")).toHaveDisplayValue("");
  expect(await app.phone.notifications.listNotificationIds()).toEqual([]);
});

test("Delete account leads an owner to give up the lease first", async () => {
  const { lease, manager } = await createTestLease(server);
  const app = await renderLease(manager, lease.id);
  await app.openLeaseMenu("Account");
  await app.pressButton("Delete account");
  await app.findByText("You own 1 lease");

  await app.pressButton("Pick a new owner");

  expect(
    await app.findByRole("button", { name: /Dale Hutto/ }),
  ).toBeOnTheScreen();
});

test("Delete lease warns about a checked-in hunter", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);
  await addCheckIn(member, stand);
  const app = await renderLease(manager, lease.id);

  await app.openLeaseMenu("Delete lease");

  expect(await app.findByText(/^Dale Hutto at Creek Bottom/)).toBeOnTheScreen();
});

test("deleting a lease purges it from both phones", async () => {
  const { lease, stand, manager, member } = await createTestLease(server);
  await addCheckIn(member, stand);
  const memberPhone = await createSignedInPhone(member, lease.id);
  const app = await renderLease(manager, lease.id);
  await app.openLeaseMenu("Delete lease");

  await app.enterText("Lease name", "Cedar Creek");
  await app.pressButton("Delete for everyone");

  expect(await app.findByText("No leases yet")).toBeOnTheScreen();
  await waitForAssertion(async () =>
    expect(memberPhone.getView(lease.id)).toBeUndefined(),
  );
});

test("a manager who is not the owner is not offered Delete lease", async () => {
  const testLease = await createTestLease(server);
  const manager = await addMember(testLease, { role: "manager" });
  const app = await renderLease(manager, testLease.lease.id);

  await app.openTab("Lease");

  await app.findByText("Switch lease");
  expect(app.queryByText("Delete lease")).not.toBeOnTheScreen();
});
