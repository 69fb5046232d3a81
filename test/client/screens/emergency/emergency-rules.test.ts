import {
  buildEmergencyMessage,
  listEmergencyStands,
  resolveEmergencyPosition,
} from "@/screens/emergency/emergency";

import { buildStand } from "../../../fixtures/test-records";

const FIX = { lat: 30.75, lng: -99.23, accuracyMeters: 5 };

describe("resolveEmergencyPosition", () => {
  const stand = buildStand("Creek Bottom");

  test("prefers a GPS fix to the checked-in stand", () => {
    const position = resolveEmergencyPosition(
      { fix: FIX, permission: "granted" },
      stand,
    );

    expect(position).toEqual({
      coordinate: FIX,
      sourceDescription: "GPS, within 5 yd",
      isPrecise: true,
    });
  });

  test("prefers the checked-in stand to an approximate fix", () => {
    const position = resolveEmergencyPosition(
      { fix: FIX, permission: "approximate" },
      stand,
    );

    expect(position?.coordinate).toBe(stand);
  });

  test.each([101, null])(
    "marks a fix with accuracyMeters %s as imprecise",
    (accuracyMeters) => {
      const position = resolveEmergencyPosition(
        { fix: { ...FIX, accuracyMeters }, permission: "granted" },
        undefined,
      );

      expect(position?.isPrecise).toBe(false);
    },
  );

  test("returns null with no fix and no check-in", () => {
    expect(
      resolveEmergencyPosition({ fix: null, permission: "denied" }, undefined),
    ).toBeNull();
  });
});

describe("listEmergencyStands", () => {
  test("lists the nearest camp first", () => {
    const farCamp = buildStand("North Camp", { type: "camp", lat: 31.5 });
    const nearCamp = buildStand("South Camp", { type: "camp", lat: 30.76 });

    expect(listEmergencyStands([farCamp, nearCamp], FIX).camps).toEqual([
      nearCamp,
      farCamp,
    ]);
  });

  test("omits an archived emergency entrance", () => {
    const gate = buildStand("North Gate", {
      type: "gate",
      isArchived: true,
      attributes: { isEmergencyEntrance: true },
    });

    expect(listEmergencyStands([gate], FIX).entrances).toEqual([]);
  });
});

test("the emergency message gives the position, the camp's address and the entrance", () => {
  const position = {
    coordinate: FIX,
    sourceDescription: "GPS, within 5 yd",
    isPrecise: true,
  };

  const message = buildEmergencyMessage("Dale Hutto", position, {
    camps: [
      buildStand("Main Camp", { attributes: { streetAddress: "4180 CR 412" } }),
    ],
    entrances: [buildStand("North Gate", { lat: 30.76, lng: -99.24 })],
    signalGates: [],
  });

  expect(message).toBe(
    "Dale Hutto needs help. Location: 30.75000, -99.23000 (GPS, within 5 yd). Camp: 4180 CR 412. Enter by North Gate, 30.76000, -99.24000.",
  );
});
