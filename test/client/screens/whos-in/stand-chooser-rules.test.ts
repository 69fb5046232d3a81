import { getCurrentSlot } from "@/lib/current-slot";
import { listRemainingReservations } from "@/screens/whos-in/remaining-reservations";
import {
  buildCheckInConfirmation,
  getStandStatus,
  listStandClaims,
} from "@/screens/whos-in/stand-availability";
import {
  buildStandSections,
  listRecentStandIds,
  sortActiveStands,
} from "@/screens/whos-in/stand-sections";
import type { CheckIn } from "@shared/records/check-in";
import type { Membership } from "@shared/records/membership";
import type { Reservation } from "@shared/records/reservation";
import type { Stand } from "@shared/records/stand";

import { buildCheckIn, buildStand } from "../../../fixtures/test-records";

const MORNING = { date: "2027-11-03", slot: "am" } as const;

function buildReservation(fields: Partial<Reservation> = {}) {
  return {
    standId: "Creek Bottom",
    userId: "dale",
    status: "active",
    ...MORNING,
    ...fields,
  } as Reservation;
}

function listNames(stands: Stand[]) {
  return stands.map(({ name }) => name);
}

describe("sortActiveStands", () => {
  const stands = [
    buildStand("Stand 10", { lat: 30.75 }),
    buildStand("Stand 2", { lat: 30.76 }),
  ];

  test("puts the nearest stand first", () => {
    expect(
      listNames(sortActiveStands(stands, { lat: 30.74, lng: -99.23 })),
    ).toEqual(["Stand 10", "Stand 2"]);
  });

  test("orders names numerically without a position", () => {
    expect(listNames(sortActiveStands(stands, null))).toEqual([
      "Stand 2",
      "Stand 10",
    ]);
  });

  test("omits an archived stand", () => {
    expect(
      sortActiveStands([buildStand("Old Oak", { isArchived: true })], null),
    ).toEqual([]);
  });
});

describe("buildStandSections", () => {
  const stands = [
    buildStand("East Gate", { type: "gate" }),
    buildStand("Live Oak"),
    buildStand("Windmill"),
    buildStand("Pipeline", { type: "tower" }),
  ];

  test("lists each stand once: reserved, recent, hunting, then the rest", () => {
    const sections = buildStandSections(stands, {
      reservedStandIds: ["Pipeline"],
      recentStandIds: ["Windmill", "Pipeline"],
      query: "",
    });

    expect(sections.map(({ title, data }) => [title, listNames(data)])).toEqual(
      [
        ["Your reservation", ["Pipeline"]],
        ["Recent", ["Windmill"]],
        ["Stands and blinds", ["Live Oak"]],
        ["Around the lease", ["East Gate"]],
      ],
    );
  });

  test("matches the query against the stand's type", () => {
    const sections = buildStandSections(stands, {
      reservedStandIds: [],
      recentStandIds: ["Windmill"],
      query: "tower",
    });

    expect(sections.flatMap(({ data }) => listNames(data))).toEqual([
      "Pipeline",
    ]);
  });
});

test("listRecentStandIds returns the user's last two distinct stands", () => {
  const checkIns = ["Sendero", "Live Oak", "Windmill", "Windmill"].map(
    (standId, index) =>
      buildCheckIn({
        standId,
        inAt: `2027-11-0${index + 1}T12:00:00.000Z`,
        outAt: `2027-11-0${index + 1}T15:00:00.000Z`,
      }),
  );

  expect(listRecentStandIds(checkIns, "dale")).toEqual([
    "Windmill",
    "Live Oak",
  ]);
});

test.each([
  ["2027-11-03T11:59:00-05:00", "am"],
  ["2027-11-03T12:00:00-05:00", "pm"],
  ["2027-11-03T23:59:00-05:00", "pm"],
])("the slot at %s is %s", (now, slot) => {
  expect(getCurrentSlot(new Date(now), "America/Chicago")).toEqual({
    date: "2027-11-03",
    slot,
  });
});

test.each([
  ["am", ["am", "pm"]],
  ["pm", ["pm"]],
] as const)(
  "the reservations that remain in the %s slot are %j",
  (slot, expected) => {
    const reservations = [
      buildReservation({ slot: "pm" }),
      buildReservation({ slot: "am" }),
    ];

    const remainingReservations = listRemainingReservations(
      reservations,
      "dale",
      { ...MORNING, slot },
    );

    expect(
      remainingReservations.map((reservation) => reservation.slot),
    ).toEqual(expected);
  },
);

describe("a stand's availability to Ray", () => {
  const stand = buildStand("Creek Bottom");
  const memberships = [
    { userId: "dale", displayName: "Dale Hutto" },
    { userId: "tess", displayName: "Tess Moreno" },
  ] as Membership[];

  function listClaims(checkIns: CheckIn[], reservations: Reservation[] = []) {
    return listStandClaims(
      { checkIns, reservations, memberships },
      "ray",
      MORNING,
    );
  }

  test("names every occupant in the confirmation", () => {
    const claims = listClaims([
      buildCheckIn(),
      buildCheckIn({ userId: "tess" }),
    ]);

    expect(buildCheckInConfirmation(stand, claims)?.title).toBe(
      "Dale Hutto and Tess Moreno are in Creek Bottom",
    );
  });

  test("names the holder of the current slot in the confirmation", () => {
    const claims = listClaims([], [buildReservation({ slot: "all" })]);

    expect(buildCheckInConfirmation(stand, claims)?.title).toBe(
      "Dale Hutto has Creek Bottom reserved",
    );
  });

  test.each<Partial<Reservation>>([
    { slot: "pm" },
    { date: "2027-11-04" },
    { status: "cancelled" },
    { userId: "ray" },
  ])("needs no confirmation for a reservation with %j", (fields) => {
    expect(
      buildCheckInConfirmation(
        stand,
        listClaims([], [buildReservation(fields)]),
      ),
    ).toBeNull();
  });

  test.each(["camp", "gate"] as const)(
    "needs no confirmation for an occupied %s",
    (type) => {
      expect(
        buildCheckInConfirmation(
          { ...stand, type },
          listClaims([buildCheckIn()]),
        ),
      ).toBeNull();
    },
  );

  test("shows the occupant in preference to the holder", () => {
    const claims = listClaims(
      [buildCheckIn({ userId: "tess" })],
      [buildReservation()],
    );

    expect(getStandStatus(stand, claims)?.label).toBe("Tess is in");
  });

  test("shows who is working at a feeder", () => {
    expect(
      getStandStatus({ ...stand, type: "feeder" }, listClaims([buildCheckIn()]))
        ?.label,
    ).toBe("Dale is in");
  });
});
