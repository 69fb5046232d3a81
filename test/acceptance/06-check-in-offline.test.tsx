import { waitFor } from "@testing-library/react-native";

import { renderTwoApps } from "../fixtures/render-app";
import { createTestLease } from "../fixtures/test-lease";
import { createSignedInPhone } from "../fixtures/test-phone";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("an offline check-in is pending, and reaches a second phone within 10 seconds of reconnecting", async () => {
  const { lease, member, manager } = await createTestLease(server, {
    today: "2027-11-03",
  });
  const [hunterApp, campApp] = await renderTwoApps(
    await createSignedInPhone(member, lease.id),
    await createSignedInPhone(manager, lease.id),
  );
  await campApp.findByText("Live");
  hunterApp.phone.network.setOffline(true);

  await hunterApp.pressButton("Check in");
  await hunterApp.pressButton(/^Creek Bottom/);

  expect(
    await hunterApp.findByRole("button", { name: "You" }),
  ).toHaveTextContent(/Creek Bottom.*Pending/);
  expect(hunterApp.getByText("Camp can't see you yet.")).toBeOnTheScreen();
  expect(campApp.getByText("Nobody's in the woods")).toBeOnTheScreen();

  hunterApp.phone.network.setOffline(false);

  expect(
    await campApp.findByRole(
      "button",
      { name: "Dale Hutto" },
      { timeout: 10_000 },
    ),
  ).toHaveTextContent(/Creek Bottom/);
  await waitFor(() =>
    expect(hunterApp.queryAllByText("Pending").length).toBe(0),
  );
});
