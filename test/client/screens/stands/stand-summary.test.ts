import {
  formatInspectionWarning,
  formatStandSummary,
} from "@/screens/stands/stand-summary";
import type { StandType } from "@shared/records/stand";
import {
  COMPASS_DIRECTIONS,
  type StandAttributes,
} from "@shared/records/stand-attributes";

test.each<[StandType, StandAttributes, string]>([
  ["ladder", {}, "Ladder stand"],
  [
    "ladder",
    {
      heightFt: 16,
      seatCount: 1,
      weaponType: "bow",
      preferredWindDirections: ["S"],
    },
    "Ladder stand · 16 ft · 1 seat · Bow · Wind S",
  ],
  [
    "box",
    { seatCount: 2, preferredWindDirections: ["N", "NW"] },
    "Box blind · 2 seats · Winds N, NW",
  ],
  [
    "box",
    { preferredWindDirections: [...COMPASS_DIRECTIONS] },
    "Box blind · Any wind",
  ],
  [
    "tower",
    { heightFt: 20, prohibitedShotDirections: ["SE", "S"] },
    "Tower · Don't shoot SE, S · 20 ft",
  ],
  [
    "ground",
    { blindStyle: "pop-up", weaponType: "either" },
    "Ground blind · Pop-up · Rifle or bow",
  ],
  [
    "feeder",
    { capacityLbs: 1000, feedTimes: ["07:00", "16:30"] },
    "Feeder · 1,000 lb · Feeds 7:00 AM, 4:30 PM",
  ],
  [
    "feeder",
    { feedTimes: ["07:00", "12:00", "16:30"] },
    "Feeder · Feeds 3 times a day",
  ],
  [
    "camera",
    { cameraKind: "cellular", facingDirection: "NE" },
    "Camera · Cellular · Faces NE",
  ],
  [
    "gate",
    { isClosureRequired: true, hasCellSignal: false },
    "Gate · Keep closed",
  ],
  [
    "camp",
    { streetAddress: "4180 County Road 412", firstAidLocation: "Cook shack" },
    "Camp · 4180 County Road 412 · First-aid kit",
  ],
])("summarizes a %s with %j", (type, attributes, expected) => {
  expect(formatStandSummary({ type, attributes })).toBe(expected);
});

test.each([
  [undefined, null],
  ["2026-11-13", null],
  ["2026-11-12", "Straps last checked 12 months ago"],
  ["2026-09-01", "Straps last checked 14 months ago"],
  ["2024-10-01", "Straps last checked 3 years ago"],
])(
  "on 2027-11-13, inspectedOn %s gives the warning %s",
  (inspectedOn, expected) => {
    expect(
      formatInspectionWarning({ attributes: { inspectedOn } }, "2027-11-13"),
    ).toBe(expected);
  },
);
