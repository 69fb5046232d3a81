import { renderLease } from "../../../fixtures/render-app";
import { createTestLease } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import {
  expectOpenCheckIns,
  getTodayInstant,
  renderCheckedInMember,
  today,
} from "./whos-in-actions";

const server = setUpTestServer();

describe("Back by", () => {
  test("saves a quick choice and a note", async () => {
    const { app, testLease } = await renderCheckedInMember(server);

    await app.pressButton("Back by");
    await app.pressControl("radio", "In 3 hours");
    await app.enterText("Note", "tracking north of the creek");
    await app.pressButton("Save");

    await app.findByText("Due back 12:00 PM");
    await expectOpenCheckIns(testLease, [
      {
        expectedOutAt: getTodayInstant("12:00"),
        note: "tracking north of the creek",
      },
    ]);
  });

  test("returns to the default due time", async () => {
    const { app } = await renderCheckedInMember(server);

    await app.pressButton("Back by");
    await app.pressControl("radio", "At dark");
    await app.pressButton("Save");

    expect(await app.findByText("Due back 7:47 PM")).toBeOnTheScreen();
  });

  test("asks before a picked time that means tomorrow morning", async () => {
    const { app } = await renderCheckedInMember(server);

    await app.pressButton("Back by");
    await app.pressButton("Pick a time");
    await app.enterText("Back by picker", "08:00");
    await app.pressButton("Save");

    expect(
      await app.findByText("Out until 8:00 AM tomorrow?"),
    ).toBeOnTheScreen();
  });

  test("is offered after a night check-in, which does not wait for it", async () => {
    const testLease = await createTestLease(server, { today });
    server.setNow(getTodayInstant("22:00"));
    const app = await renderLease(testLease.member, testLease.lease.id);

    await app.pressButton("Check in");
    await app.pressButton(/^Creek Bottom,/);

    expect(await app.findByText("Out after dark?")).toBeOnTheScreen();
    await expectOpenCheckIns(testLease, [{ expectedOutAt: null }]);
  });
});
