import {
  getPreciseFix,
  isRefinementOf,
} from "@/screens/stands/form/precise-fix";
import {
  buildStandChanges,
  type StandFormOutput,
} from "@/screens/stands/form/stand-form-values";
import type { Stand } from "@shared/records/stand";

const POSITION = { lat: 30.7491, lng: -99.2304 };

describe("buildStandChanges", () => {
  const fields = {
    propertyId: "property-1",
    name: "Creek Bottom",
    type: "ladder",
    notes: "",
    reservable: true,
    attributes: { heightFt: 16, seatCount: 1 },
  } as const;
  const stand: Stand = {
    ...fields,
    id: "stand-1",
    leaseId: "lease-1",
    isArchived: false,
    lat: 30.7491004,
    lng: -99.2304002,
  };

  function buildChanges(edits: Partial<StandFormOutput>) {
    return buildStandChanges(stand, {
      ...fields,
      position: POSITION,
      ...edits,
    });
  }

  test("ignores the rounding of the displayed coordinates", () => {
    expect(buildChanges({})).toEqual({});
  });

  test("holds both coordinates when one changes", () => {
    expect(buildChanges({ position: { ...POSITION, lat: 30.75 } })).toEqual({
      lat: 30.75,
      lng: -99.2304,
    });
  });

  test("holds only the attribute that changed", () => {
    expect(
      buildChanges({ attributes: { heightFt: 16, seatCount: 2 } }),
    ).toEqual({ attributes: { seatCount: 2 } });
  });

  test("holds null for a cleared attribute", () => {
    expect(buildChanges({ attributes: { seatCount: 1 } })).toEqual({
      attributes: { heightFt: null },
    });
  });

  test("names no attribute of the previous type", () => {
    expect(buildChanges({ type: "box", attributes: { seatCount: 1 } })).toEqual(
      { type: "box" },
    );
  });
});

describe("getPreciseFix", () => {
  test.each([
    ["granted", 25, true],
    ["granted", 26, false],
    ["granted", null, false],
    ["approximate", 5, false],
  ] as const)(
    "with permission %s and accuracyMeters %s, a fix is returned: %s",
    (permission, accuracyMeters, expected) => {
      const fix = getPreciseFix({
        permission,
        fix: { ...POSITION, accuracyMeters },
        isUnavailable: false,
      });

      expect(fix !== null).toBe(expected);
    },
  );
});

describe("isRefinementOf", () => {
  test.each([
    [
      "a more accurate fix 11 m away",
      { lat: 30.7492, accuracyMeters: 4 },
      true,
    ],
    ["a less accurate fix", { accuracyMeters: 22 }, false],
    [
      "a more accurate fix 110 m away",
      { lat: 30.7501, accuracyMeters: 4 },
      false,
    ],
  ])("judges %s", (_description, fix, expected) => {
    expect(
      isRefinementOf(
        { ...POSITION, ...fix },
        { ...POSITION, accuracyMeters: 20 },
      ),
    ).toBe(expected);
  });
});
