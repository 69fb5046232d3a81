import { getInstant, getLocalDateTime } from "@shared/lib/local-time";
import type { Lease } from "@shared/records/lease";
import {
  computeDefaultDueAt,
  computeDueAt,
  computeOverdueAt,
  computeSunset,
  isNightCheckIn,
} from "@shared/rules/due-time";

import { buildCheckIn, buildStand } from "../fixtures/test-records";

const TIME_ZONE = "America/Chicago";
const TEXAS = { lat: 30.7489, lng: -99.2306 };
const UTQIAGVIK = { lat: 71.29, lng: -156.79 };

describe("computeSunset", () => {
  // Sunsets at Buford, Georgia, published by the US Naval Observatory (public domain).
  test.each([
    ["2016-01-01", "2016-01-01T22:37:00Z"],
    ["2016-03-13", "2016-03-13T23:43:00Z"],
    ["2016-06-21", "2016-06-22T00:51:00Z"],
    ["2016-09-22", "2016-09-22T23:32:00Z"],
    ["2016-11-06", "2016-11-06T22:38:00Z"],
    ["2016-12-21", "2016-12-21T22:31:00Z"],
  ])(
    "is within a minute of the US Naval Observatory on %s",
    (date, expected) => {
      const sunset = computeSunset(date, "America/New_York", {
        lat: 34.1167,
        lng: -84,
      });

      expect(Math.abs(Number(sunset) - Date.parse(expected))).toBeLessThan(
        60_000,
      );
    },
  );

  test("is null in polar night", () => {
    expect(
      computeSunset("2027-12-21", "America/Anchorage", UTQIAGVIK),
    ).toBeNull();
  });
});

describe("computeDefaultDueAt", () => {
  // The sun sets at 18:47 on 3 November and rises at 07:54 on 4 November.
  function getLocalDueTime(
    date: string,
    time: string,
    minutesAfterSunset = 60,
  ) {
    const inAt = getInstant(date, time, TIME_ZONE);
    return getLocalDateTime(
      computeDefaultDueAt({ inAt, ...TEXAS, minutesAfterSunset }),
      TIME_ZONE,
    );
  }

  test.each(["05:30", "15:00", "19:30"])(
    "is sunset plus the offset for a check-in at %s",
    (time) => {
      expect(getLocalDueTime("2027-11-03", time)).toBe("2027-11-03T19:47");
    },
  );

  test("is sunset when the offset is 0", () => {
    expect(getLocalDueTime("2027-11-03", "15:00", 0)).toBe("2027-11-03T18:47");
  });

  test("is 60 minutes after a night check-in", () => {
    expect(getLocalDueTime("2027-11-03", "23:30")).toBe("2027-11-04T00:30");
  });

  test("treats a check-in more than 5 hours before sunrise as night", () => {
    expect(getLocalDueTime("2027-11-04", "02:45")).toBe("2027-11-04T03:45");
  });

  test("treats a check-in less than 5 hours before sunrise as morning", () => {
    expect(getLocalDueTime("2027-11-04", "03:00")).toMatch(/^2027-11-04T19:4/);
  });

  test.each(["2027-06-21", "2027-12-21"])(
    "is 12 hours after a check-in where the sun does not set or rise on %s",
    (date) => {
      const dueAt = computeDefaultDueAt({
        inAt: `${date}T08:00:00.000Z`,
        ...UTQIAGVIK,
        minutesAfterSunset: 60,
      });

      expect(dueAt.toISOString()).toBe(`${date}T20:00:00.000Z`);
    },
  );
});

describe("isNightCheckIn", () => {
  // Anchorage in June: dark time is 00:42, less than 5 hours before the 04:20 sunrise.
  test.each([
    ["02:30", true],
    ["02:50", false],
  ])("a short night lasts 2 hours, so %s gives %s", (time, expected) => {
    const inAt = getInstant("2027-06-21", time, "America/Anchorage");

    expect(
      isNightCheckIn({ inAt, lat: 61.22, lng: -149.9, minutesAfterSunset: 60 }),
    ).toBe(expected);
  });
});

describe("computeDueAt", () => {
  const lease = { checkoutReminderMinutesAfterSunset: 60 } as Lease;
  const expectedOutAt = "2027-11-03T16:00:00.000Z";

  test("is the Back by time when one is set", () => {
    const dueAt = computeDueAt(
      buildCheckIn({ expectedOutAt }),
      buildStand("Creek Bottom"),
      lease,
    );

    expect(dueAt).toEqual(new Date(expectedOutAt));
  });

  test("is null at a camp, even with a Back by time", () => {
    const camp = buildStand("Main Camp", { type: "camp" });

    expect(
      computeDueAt(buildCheckIn({ expectedOutAt }), camp, lease),
    ).toBeNull();
  });
});

test("a hunter is overdue 30 minutes after the due time", () => {
  expect(computeOverdueAt(new Date("2027-11-03T16:00:00Z"))).toEqual(
    new Date("2027-11-03T16:30:00Z"),
  );
});
