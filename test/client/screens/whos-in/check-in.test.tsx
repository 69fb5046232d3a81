import { randomUUID } from "node:crypto";
import { act } from "@testing-library/react-native";

import { renderLease, type RenderedApp } from "../../../fixtures/render-app";
import { sendAcceptedMutation } from "../../../fixtures/test-api";
import { addCheckIn } from "../../../fixtures/test-check-ins";
import {
  addMember,
  addStand,
  createTestLease,
} from "../../../fixtures/test-lease";
import { waitUntilQueueIsEmpty } from "../../../fixtures/test-phone";
import { setUpTestServer } from "../../../fixtures/test-server";
import {
  expectOpenCheckIns,
  renderCheckedInMember,
  setLeaseTime,
  today,
} from "./whos-in-actions";

const server = setUpTestServer();

function getFirstStandRow(app: RenderedApp) {
  return app.getAllByLabelText(/^(Creek Bottom|Oat Patch),/)[0];
}

describe("the stand chooser", () => {
  test("puts the user's reserved stand first", async () => {
    const testLease = await createTestLease(server, { today });
    const { lease, member } = testLease;
    const { id: standId } = await addStand(testLease, { name: "Oat Patch" });
    await sendAcceptedMutation(member, lease.id, "reservation.create", {
      id: randomUUID(),
      standId,
      date: today,
      slot: "pm",
    });
    const app = await renderLease(member, lease.id);
    await app.findByText("Your stand this evening");

    await app.pressButton("Check in");

    expect(getFirstStandRow(app)).toHaveTextContent(/Oat Patch.*Evening/);
  });

  test("keeps its order for a late position until the user asks for the nearest", async () => {
    const { app, otherStand } = await renderCheckedInMember(server);
    await app.pressButton("Move stand");
    await setLeaseTime(server, app, "09:00:02");

    await act(async () =>
      app.phone.location.setFix({
        lat: otherStand.lat,
        lng: otherStand.lng,
        accuracyMeters: 5,
      }),
    );
    expect(getFirstStandRow(app)).toHaveTextContent(/Creek Bottom/);

    await app.pressButton("Nearest first");
    expect(getFirstStandRow(app)).toHaveTextContent(/Oat Patch/);
  });

  test("asks by name before an occupied stand, and then shows both hunters", async () => {
    const { lease, member, guest, stand } = await createTestLease(server, {
      today,
    });
    await addCheckIn(guest, stand);
    const app = await renderLease(member, lease.id);

    await app.pressButton("Check in");
    await app.pressButton(/^Creek Bottom,/);
    await app.findByText("Tess Moreno is in Creek Bottom");
    await app.pressButton("Check in anyway");

    expect(await app.findByText("In the woods · 2")).toBeOnTheScreen();
  });

  test("checks in on an expired lease with location denied", async () => {
    const testLease = await createTestLease(server, { today, plan: "expired" });
    const app = await renderLease(testLease.member, testLease.lease.id);
    app.phone.location.permission = "denied";

    await app.pressButton("Check in");
    await app.enterText("Search stands", "creek");
    await app.pressButton(/^Creek Bottom,/);

    await expectOpenCheckIns(testLease, [{ standId: testLease.stand.id }]);
  });
});

describe("a mistake", () => {
  test("in the stand is corrected by Move stand, which keeps Back by and the note", async () => {
    const { app, testLease, otherStand, details } =
      await renderCheckedInMember(server);

    await app.pressButton("Move stand");
    await app.pressButton(/^Oat Patch,/);

    await expectOpenCheckIns(testLease, [
      { standId: otherStand.id, ...details },
    ]);
  });

  test("in checking out is corrected by Undo, which keeps Back by and the note", async () => {
    const { app, testLease, details } = await renderCheckedInMember(server);
    await app.pressButton("Check out");
    await expectOpenCheckIns(testLease, []);

    await app.pressButton("Undo");

    await expectOpenCheckIns(testLease, [
      { standId: testLease.stand.id, ...details },
    ]);
  });

  test("of a double tap on a stand does not check out", async () => {
    const { app, testLease, otherStand } = await renderCheckedInMember(server);
    await app.pressButton("Move stand");
    // Stopped timers keep the second tap within the double-tap interval on a slow machine.
    jest.spyOn(app.phone.clock, "startTimer").mockReturnValue(() => {});
    await app.pressButton(/^Oat Patch,/);
    await waitUntilQueueIsEmpty(app.phone);

    await app.pressButton("Check out");
    await waitUntilQueueIsEmpty(app.phone);

    await expectOpenCheckIns(testLease, [{ standId: otherStand.id }]);
  });
});

describe("with no signal", () => {
  async function renderPendingCheckIn() {
    const { lease, member, manager } = await createTestLease(server, { today });
    await server.runSql(
      "update memberships set phone = '555-0100' where user_id = $1",
      [manager.id],
    );
    const app = await renderLease(member, lease.id);
    app.phone.network.setOffline(true);
    await app.pressButton("Check in");
    await app.pressButton(/^Creek Bottom,/);
    await app.findByText("Camp can't see you yet.");
    await setLeaseTime(server, app, "09:01");
    return app;
  }

  test('"Text it instead" sends a manager the stand, coordinates and return time', async () => {
    const app = await renderPendingCheckIn();

    await app.pressButton("Text it instead");

    expect(app.phone.sharing.composeTextMessage).toHaveBeenCalledWith(
      ["555-0100"],
      "Dale Hutto checked in at Creek Bottom (30.74890, -99.23060), 9:00 AM. Back by 7:47 PM.",
    );
  });

  test("the pending badge opens the sync screen", async () => {
    const app = await renderPendingCheckIn();

    await app.pressButton("Pending");

    expect(
      await app.findByRole("button", { name: "Send now" }),
    ).toBeOnTheScreen();
  });

  test("a check-out says that camp still sees the hunter", async () => {
    const { app } = await renderCheckedInMember(server);
    app.phone.network.setOffline(true);

    await app.pressButton("Check out");

    expect(
      await app.findByText("Camp still sees you as in."),
    ).toBeOnTheScreen();
  });

  test("a check-out from another lease is shown as pending on this one", async () => {
    const { member, stand } = await createTestLease(server, {
      today,
      settings: { name: "Post Oak" },
    });
    const openLease = await createTestLease(server);
    await addMember(openLease, { user: member });
    await addCheckIn(member, stand);
    const app = await renderLease(member, openLease.lease.id);
    await app.findByText("You're checked in on Post Oak");
    app.phone.network.setOffline(true);

    await app.pressButton("Check out");

    expect(
      await app.findByText("Post Oak: Camp still sees you as in."),
    ).toBeOnTheScreen();
  });
});
