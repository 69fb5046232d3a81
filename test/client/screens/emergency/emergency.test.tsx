import { randomUUID } from "node:crypto";

import { renderApp, renderLease } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addStand, createTestLease } from "../../../fixtures/test-lease";
import { createSignedInPhone } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";

const server = setUpTestServer();

describe("Emergency", () => {
  test("calls 911 with no signal on an expired plan", async () => {
    const { lease, guest } = await createTestLease(server, { plan: "expired" });
    const app = await renderLease(guest, lease.id);
    app.phone.network.setOffline(true);

    await app.pressButton("Emergency");
    await app.pressButton("Call 911");

    expect(app.phone.sharing.callNumber).toHaveBeenCalledWith("911");
  });

  test("shows what a dispatcher asks for with no signal", async () => {
    const testLease = await createTestLease(server);
    await addStand(testLease, {
      type: "camp",
      attributes: {
        streetAddress: "4180 CR 412",
        firstAidLocation: "Cook shack",
      },
    });
    await addStand(testLease, {
      name: "North Gate",
      type: "gate",
      attributes: { isEmergencyEntrance: true },
    });
    const app = await renderLease(testLease.member, testLease.lease.id);
    app.phone.network.setOffline(true);
    app.phone.location.setFix({ lat: 30.75, lng: -99.23, accuracyMeters: 5 });

    await app.pressButton("Emergency");

    for (const text of [
      "30.75000",
      "-99.23000",
      "GPS, within 5 yd",
      "4180 CR 412",
      "Cook shack",
      /^North Gate/,
    ])
      expect(await app.findByText(text)).toBeOnTheScreen();
  });

  test("falls back to the checked-in stand when location is denied", async () => {
    const { lease, stand, member } = await createTestLease(server);
    await sendAcceptedMutation(member, lease.id, "checkIn.create", {
      id: randomUUID(),
      standId: stand.id,
    });
    const phone = await createSignedInPhone(member, lease.id);
    phone.location.permission = "denied";
    const app = await renderApp(phone);

    await app.pressButton("Emergency");
    await app.pressButton("Text 911");

    expect(phone.sharing.composeTextMessage).toHaveBeenCalledWith(
      ["911"],
      "Dale Hutto needs help. Location: 30.74890, -99.23060 (Checked in at Creek Bottom, not from GPS).",
    );
  });

  test("calls a manager", async () => {
    const { lease, manager, member } = await createTestLease(server);
    await server.runSql(
      "update memberships set phone = '325-555-0142' where user_id = $1",
      [manager.id],
    );
    const app = await renderLease(member, lease.id);

    await app.pressButton("Emergency");
    await app.pressButton("Call Ray Buckner");

    expect(app.phone.sharing.callNumber).toHaveBeenCalledWith("325-555-0142");
  });
});
