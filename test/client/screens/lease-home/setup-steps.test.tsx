import { randomUUID } from "node:crypto";

import { renderLease } from "../../../fixtures/render-app";
import { fetchBody, getSnapshot, signUpUser } from "../../../fixtures/test-api";
import { addMember, addStand } from "../../../fixtures/test-lease";
import { setUpTestServer } from "../../../fixtures/test-server";
import { waitUntil } from "../../../fixtures/wait-until";

const server = setUpTestServer();

/** Renders a lease that has one stand and nobody but its manager. */
async function renderNewLease() {
  const manager = await signUpUser(server);
  const { lease } = await fetchBody(manager, "POST", "/leases", {
    id: randomUUID(),
    name: "Post Oak",
    state: "TX",
    timeZone: "America/Chicago",
  });
  const { records } = await getSnapshot(manager, lease.id);
  await addStand({ lease, manager, property: records.properties[0] });
  const app = await renderLease(manager, lease.id);
  await app.findByText("Finish setting up");
  return { app, lease, manager };
}

test("a finished setup step leaves the list", async () => {
  const { app } = await renderNewLease();

  await app.pressButton(/^Set this season's dues/);
  await app.enterText(/^Amount per member/, "300");
  await app.pressButton("Set for everyone");

  await app.findByText("Finish setting up");
  expect(app.queryByText("Set this season's dues")).toBeNull();
});

test("the setup steps disappear once someone joins", async () => {
  const { app, lease, manager } = await renderNewLease();

  await addMember({ lease, manager });

  await waitUntil(() => app.queryByText("Finish setting up") === null);
});
