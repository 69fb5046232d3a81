import { randomUUID } from "node:crypto";

import { formatInviteCode } from "@/screens/members/invites";

import { renderLease } from "../../../fixtures/render-app";
import {
  getSnapshot,
  sendAcceptedMutation,
  type TestUser,
} from "../../../fixtures/test-api";
import {
  addMember,
  createInvite,
  createTestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitUntil } from "../../../fixtures/wait-until";

const server = setUpTestServer();

async function renderProfile(
  viewer: TestUser,
  leaseId: string,
  { displayName }: TestUser,
) {
  const app = await renderLease(viewer, leaseId);
  await app.openLeaseMenu("Members");
  await app.pressButton(new RegExp(displayName));
  return app;
}

describe("a member's profile", () => {
  test("lets a manager change the role", async () => {
    const { lease, manager, guest } = await createTestLease(server);
    const app = await renderProfile(manager, lease.id, guest);

    await app.pressButton(/^Change role/);
    await app.pressControl("radio", "Member");
    await waitUntilQueueIsEmpty(app.phone);

    const { records } = await getSnapshot(guest, lease.id);
    expect(records.memberships).toContainEqual(
      expect.objectContaining({ userId: guest.id, role: "member" }),
    );
  });

  test("names the stand before removing a checked-in hunter", async () => {
    const { lease, stand, manager, member } = await createTestLease(server);
    await sendAcceptedMutation(member, lease.id, "checkIn.create", {
      id: randomUUID(),
      standId: stand.id,
    });
    const app = await renderProfile(manager, lease.id, member);

    await app.pressButton("Remove from lease");

    expect(
      await app.findByText(/^Dale Hutto is checked in at Creek Bottom\./),
    ).toBeOnTheScreen();
  });

  test("warns that a removal with no signal may end an unseen check-in", async () => {
    const { lease, manager, member } = await createTestLease(server);
    const app = await renderProfile(manager, lease.id, member);
    app.phone.network.setOffline(true);
    await waitUntil(() => !app.phone.getUserServices().isLiveStore.getState());

    await app.pressButton("Remove from lease");

    expect(
      await app.findByText(/can't tell whether Dale Hutto is in the woods/),
    ).toBeOnTheScreen();
  });

  test("reminds the manager of the gate codes after a removal", async () => {
    const { lease, manager, member } = await createTestLease(server);
    const app = await renderProfile(manager, lease.id, member);

    await app.pressButton("Remove from lease");
    await app.pressButton("Remove");

    expect(await app.findByText("Change the gate codes")).toBeOnTheScreen();
  });

  test("returns a member who leaves to an empty lease picker", async () => {
    const { lease, member } = await createTestLease(server);
    const app = await renderProfile(member, lease.id, member);

    await app.pressButton("Leave this lease");
    await app.pressButton("Leave");

    expect(await app.findByText("No leases yet")).toBeOnTheScreen();
  });

  test("lets the owner transfer ownership to a manager", async () => {
    const { lease, manager: owner } = await createTestLease(server);
    const otherManager = await addMember(
      { lease, manager: owner },
      { role: "manager" },
    );
    const app = await renderProfile(owner, lease.id, otherManager);

    await app.pressButton(/^Hand over ownership/);
    await app.pressButton("Hand over");
    await waitUntilQueueIsEmpty(app.phone);

    const { records } = await getSnapshot(owner, lease.id);
    expect(records.leases).toMatchObject([{ ownerId: otherManager.id }]);
  });
});

describe("Invite codes", () => {
  async function renderGuestInvite() {
    const testLease = await createTestLease(server, { today: "2027-11-01" });
    const invite = await createInvite(testLease, "guest");
    const app = await renderLease(testLease.manager, testLease.lease.id);
    await app.openLeaseMenu("Lease Settings", "Invite codes");
    return { app, code: formatInviteCode(invite.code) };
  }

  test("shows a code's remaining uses and expiry", async () => {
    const { app } = await renderGuestInvite();

    expect(
      app.getByText("40 uses left · Expires Mon, Nov 15"),
    ).toBeOnTheScreen();
  });

  test("shares a code with instructions", async () => {
    const { app, code } = await renderGuestInvite();

    await app.pressButton(`Share ${code}`);

    expect(app.phone.sharing.shareText).toHaveBeenCalledWith(
      `Join Cedar Creek on Standboard as a guest. In the app, tap "Join with code" and enter ${code}. It expires Mon, Nov 15.`,
    );
  });

  test("removes a revoked code from the list", async () => {
    const { app, code } = await renderGuestInvite();

    await app.pressButton(`Revoke ${code}`);
    await app.pressButton("Revoke code");
    await app.findByText("Code revoked");

    expect(app.queryByText(code)).toBeNull();
  });

  test("says that creating a code needs a connection", async () => {
    const { app } = await renderGuestInvite();
    app.phone.network.setOffline(true);

    await app.pressButton("Create member code");

    expect(await app.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });
});
