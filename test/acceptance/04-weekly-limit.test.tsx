import { renderGrid } from "../client/screens/reservations/reservation-actions";
import { createTestLease } from "../fixtures/test-lease";
import {
  addReservation,
  listActiveReservations,
} from "../fixtures/test-reservations";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("a third reservation this week is refused when the weekly limit is 2", async () => {
  const { lease, member, stand } = await createTestLease(server, {
    today: "2027-11-01",
    settings: { weeklyHuntLimit: 2 },
  });
  await addReservation(member, stand, "2027-11-05", "am");
  await addReservation(member, stand, "2027-11-06", "am");
  const app = await renderGrid(member, lease.id);

  await app.pressButton(/^Creek Bottom, Tomorrow, Morning/);

  expect(
    await app.findByText("You've reached the weekly limit of 2 hunts."),
  ).toBeOnTheScreen();
  expect(app.getByText("2 of 2 hunts this week")).toBeOnTheScreen();
  expect(await listActiveReservations(member, lease.id)).toHaveLength(2);
});
