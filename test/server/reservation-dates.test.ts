import { randomUUID } from "node:crypto";

import type { MutationPayload } from "@shared/mutations/mutation";

import { createTestLease } from "../fixtures/test-lease";
import { createSignedInPhone } from "../fixtures/test-phone";
import { addReservation, sendReservation } from "../fixtures/test-reservations";
import { setUpTestServer } from "../fixtures/test-server";

const ACCEPTED = { status: "accepted" };
const OUTSIDE_WINDOW = { code: "outside_booking_window" };

// The Jest configuration runs the server in Pacific/Auckland, and a test lease is in America/Chicago.
const server = setUpTestServer();

async function createLeaseAt(
  now: string,
  settings: MutationPayload<"lease.update">,
) {
  server.setNow(now);
  return createTestLease(server, { settings });
}

describe("the booking window", () => {
  test.each([
    ["a month's end", "2027-11-28T09:00-06:00", "2027-12-05", "2027-12-06"],
    ["a leap day", "2028-02-25T09:00-06:00", "2028-03-03", "2028-03-04"],
    [
      "the end of daylight saving",
      "2027-11-01T00:30-05:00",
      "2027-11-08",
      "2027-11-09",
    ],
    [
      "the start of daylight saving",
      "2028-03-06T23:30-06:00",
      "2028-03-13",
      "2028-03-14",
    ],
  ])(
    "of 7 days ends on day 7 across %s",
    async (_name, now, lastDate, nextDate) => {
      const { member, stand } = await createLeaseAt(now, {
        bookingWindowDays: 7,
      });

      expect(
        await sendReservation(member, stand, lastDate, "am"),
      ).toMatchObject(ACCEPTED);
      expect(
        await sendReservation(member, stand, nextDate, "am"),
      ).toMatchObject(OUTSIDE_WINDOW);
    },
  );

  test.each([
    ["Pacific/Honolulu", "2027-11-01", "2027-11-02"],
    ["America/New_York", "2027-11-02", "2027-11-01"],
  ])(
    "of 0 days is today in the lease's zone, %s",
    async (timeZone, today, otherDate) => {
      const { member, stand } = await createLeaseAt("2027-11-02T05:00Z", {
        bookingWindowDays: 0,
        timeZone,
      });

      expect(await sendReservation(member, stand, today, "pm")).toMatchObject(
        ACCEPTED,
      );
      expect(
        await sendReservation(member, stand, otherDate, "pm"),
      ).toMatchObject(OUTSIDE_WINDOW);
    },
  );

  test("starts on the lease's date on a phone whose zone is a day ahead", async () => {
    const { lease, member, stand } = await createLeaseAt(
      "2027-11-01T15:00-05:00",
      { bookingWindowDays: 0 },
    );
    const phone = await createSignedInPhone(member, lease.id, {
      timeZone: "Pacific/Auckland",
    });

    const result = await phone
      .getUserServices()
      .enqueueMutation(lease.id, "reservation.create", {
        id: randomUUID(),
        standId: stand.id,
        date: "2027-11-01",
        slot: "pm",
      });

    expect(result).toMatchObject({ status: "queued" });
  });

  test("is judged when an offline reservation was made, not when it arrives", async () => {
    const { member, stand } = await createLeaseAt("2027-11-05T14:00Z", {
      bookingWindowDays: 7,
    });

    expect(
      await sendReservation(member, stand, "2027-11-10", "am", {
        createdOfflineAt: "2027-11-01T14:00:00.000Z",
      }),
    ).toMatchObject(OUTSIDE_WINDOW);
  });
});

test.each([
  ["a month's end", "2027-11-29", "2027-12-05", "2027-12-06"],
  ["a year's end", "2027-12-27", "2028-01-02", "2028-01-03"],
  ["the end of daylight saving", "2027-11-01", "2027-11-07", "2027-11-08"],
  ["the start of daylight saving", "2028-03-06", "2028-03-12", "2028-03-13"],
  ["the server's own clock change", "2027-09-20", "2027-09-26", "2027-09-27"],
])(
  "the week runs from Monday to Sunday across %s",
  async (_name, monday, sunday, nextMonday) => {
    const { member, stand } = await createTestLease(server, {
      today: monday,
      settings: { weeklyHuntLimit: 1 },
    });
    await addReservation(member, stand, monday, "am");

    expect(await sendReservation(member, stand, sunday, "pm")).toMatchObject({
      code: "weekly_limit_reached",
    });
    expect(
      await sendReservation(member, stand, nextMonday, "am"),
    ).toMatchObject(ACCEPTED);
  },
);
