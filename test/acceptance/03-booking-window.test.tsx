import { renderGrid } from "../client/screens/reservations/reservation-actions";
import { createTestLease } from "../fixtures/test-lease";
import { listActiveReservations } from "../fixtures/test-reservations";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("a reservation 9 days out is refused when the booking window is 7 days", async () => {
  const { lease, member } = await createTestLease(server, {
    today: "2027-11-01",
    settings: { bookingWindowDays: 7 },
  });
  const app = await renderGrid(member, lease.id);

  await app.pickDate("Go to date", "2027-11-10");
  await app.pressButton(/^Creek Bottom, Wed, Nov 10, Morning/);

  expect(
    await app.findByText(
      "That day is outside the booking window. You can book up to 7 days ahead.",
    ),
  ).toBeOnTheScreen();
  expect(await listActiveReservations(member, lease.id)).toEqual([]);
});
