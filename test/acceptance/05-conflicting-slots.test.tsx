import { renderGrid } from "../client/screens/reservations/reservation-actions";
import { createTestLease } from "../fixtures/test-lease";
import { addReservation } from "../fixtures/test-reservations";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

test("another member's all-day reservation shows as taken in place of the morning slot", async () => {
  const { lease, manager, member, stand } = await createTestLease(server, {
    today: "2027-11-01",
  });
  await addReservation(manager, stand, "2027-11-02", "all");

  const app = await renderGrid(member, lease.id);

  expect(
    await app.findByRole("button", {
      name: "Creek Bottom, Tomorrow, All day, taken by Ray Buckner",
    }),
  ).toHaveTextContent(/Ray/);
  expect(app.queryByLabelText(/^Creek Bottom, Tomorrow, Morning/)).toBeNull();
});
