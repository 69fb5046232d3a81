import { renderTwoApps } from "../fixtures/render-app";
import { createTestLease } from "../fixtures/test-lease";
import { createSignedInPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("with minPoints 8, a 6-point whitetail buck is flagged and appears in the manager's review queue", async () => {
  const { lease, member, manager } = await createTestLease(server, {
    today: "2027-11-20",
  });
  const [hunterApp, managerApp] = await renderTwoApps(
    await createSignedInPhone(member, lease.id),
    await createSignedInPhone(manager, lease.id),
  );
  await managerApp.openLeaseMenu("Harvests");
  await managerApp.pressButton("Review");
  await managerApp.pressButton(/^Harvest rules/);
  await managerApp.enterText("Minimum points", "8");
  await managerApp.pressButton("Save rules");

  await hunterApp.openLeaseMenu("Harvests");
  await hunterApp.pressButton("Log harvest");
  await hunterApp.findByText("Whitetail bucks need 8 or more points.");
  await hunterApp.pressControl("radio", "Buck");
  await hunterApp.enterText("Points", "6");
  await hunterApp.pressButton("Save harvest");
  await hunterApp.pressButton("Save with flag");

  const name = /^6-point whitetail buck/;
  expect(await hunterApp.findByRole("button", { name })).toHaveTextContent(
    /Below minimum/,
  );
  expect(managerApp.getByText("Review queue")).toBeOnTheScreen();
  expect(await managerApp.findByRole("button", { name })).toHaveTextContent(
    /Dale Hutto.*Below minimum/,
  );
});
