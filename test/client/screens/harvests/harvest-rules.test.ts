import {
  findDefaultStandId,
  findHarvestWithSameTag,
  resolveHarvestForm,
} from "@/screens/harvests/form/harvest-form";
import { getLogPeriod } from "@/screens/harvests/harvest-lists";
import { listSpeciesTotals } from "@/screens/harvests/log/season-totals";
import type { CheckIn } from "@shared/records/check-in";

import { buildCheckIn, buildStand } from "../../../fixtures/test-records";
import { buildHarvest } from "../../../fixtures/test-harvests";

const SEASON = {
  season: "2027-28",
  seasonStart: "2027-10-01",
  seasonEnd: "2028-01-31",
};

test("an earlier season's log runs until the next season starts", () => {
  expect(getLogPeriod(SEASON, -1)).toEqual({
    seasonName: "2026-27",
    from: "2026-10-01",
    to: "2027-09-30",
  });
});

test("tallies count each species by sex and omit zero counts", () => {
  const tallies = listSpeciesTotals([
    { species: "hog", sex: "f" },
    { species: "whitetail", sex: "f" },
    { species: "whitetail", sex: "f" },
    { species: "whitetail", sex: "m" },
  ]);

  expect(tallies).toEqual([
    { species: "whitetail", summary: "1 buck · 2 does" },
    { species: "hog", summary: "1 sow" },
  ]);
});

test("the form reports missing points while another field is also invalid", async () => {
  const values = buildHarvest({ sex: "m", points: null, weightLb: NaN });

  const { errors } = await resolveHarvestForm(values, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });

  expect(errors).toMatchObject({
    points: { message: "Points are required for a whitetail buck." },
    weightLb: { message: "Weight must be 1–500 lb." },
  });
});

describe("findHarvestWithSameTag", () => {
  test("ignores case, spaces and dashes", () => {
    const other = buildHarvest({ tagNumber: "MLD-123" });
    const draft = buildHarvest({ tagNumber: "mld 123" });

    expect(findHarvestWithSameTag(draft, [other], SEASON)).toBe(other);
  });

  test("ignores an earlier season", () => {
    const other = buildHarvest({ tagNumber: "123", date: "2026-11-10" });
    const draft = buildHarvest({ tagNumber: "123", date: "2027-11-10" });

    expect(findHarvestWithSameTag(draft, [other], SEASON)).toBeUndefined();
  });

  test("ignores the harvest being edited", () => {
    const draft = buildHarvest({ tagNumber: "123" });

    expect(findHarvestWithSameTag(draft, [draft], SEASON)).toBeUndefined();
  });

  test("ignores blank tags", () => {
    const other = buildHarvest({ tagNumber: "" });
    const draft = buildHarvest({ tagNumber: " " });

    expect(findHarvestWithSameTag(draft, [other], SEASON)).toBeUndefined();
  });
});

describe("findDefaultStandId", () => {
  const stands = [
    buildStand("tower", { type: "tower" }),
    buildStand("camp", { type: "camp" }),
  ];

  function findStandId(...checkIns: Partial<CheckIn>[]) {
    return findDefaultStandId(
      {
        stands,
        checkIns: checkIns.map((fields) =>
          buildCheckIn({ userId: "hunter", ...fields }),
        ),
      },
      "hunter",
      "2027-11-10T06:00:00.000Z",
    );
  }

  test("returns this morning's stand for a hunter who is at camp", () => {
    const standId = findStandId(
      {
        standId: "tower",
        inAt: "2027-11-10T11:00:00.000Z",
        outAt: "2027-11-10T16:00:00.000Z",
      },
      { standId: "camp", inAt: "2027-11-10T16:00:00.000Z", outAt: null },
    );

    expect(standId).toBe("tower");
  });

  test("ignores a check-in that ended yesterday", () => {
    expect(
      findStandId({ standId: "tower", outAt: "2027-11-10T00:30:00.000Z" }),
    ).toBeNull();
  });

  test("ignores another hunter's check-in", () => {
    expect(
      findStandId({ standId: "tower", userId: "other", outAt: null }),
    ).toBeNull();
  });
});
