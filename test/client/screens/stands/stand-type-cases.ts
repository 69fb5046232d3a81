import type { Stand } from "@shared/records/stand";

import type { RenderedApp } from "../../../fixtures/render-app";

interface StandTypeCase extends Pick<
  Stand,
  "type" | "reservable" | "attributes"
> {
  label: string;
  /** Enters `attributes` in the form. */
  enterAttributes(app: RenderedApp): Promise<void>;
  /** What the detail screen shows for `attributes`. */
  expectedTexts: string[];
}

export const STAND_TYPE_CASES: StandTypeCase[] = [
  {
    label: "Ladder stand",
    type: "ladder",
    reservable: true,
    attributes: {
      heightFt: 16,
      seatCount: 1,
      preferredWindDirections: ["SE", "S"],
      weaponType: "bow",
      inspectedOn: "2027-09-15",
    },
    async enterAttributes(app) {
      await app.enterText("Height", "16");
      await app.enterText("Seats", "1");
      await app.pressControl("checkbox", "Best winds: South");
      await app.pressControl("checkbox", "Best winds: Southeast");
      await app.pressControl("radio", "Bow");
      await app.pickDate("Straps last checked", "2027-09-15");
    },
    expectedTexts: ["16 ft", "SE, S", "Bow", "Sep 15, 2027"],
  },
  {
    label: "Box blind",
    type: "box",
    reservable: true,
    attributes: {
      seatCount: 2,
      preferredWindDirections: ["N", "NW"],
      windowDirections: ["E", "W"],
      entryType: "stairs",
    },
    async enterAttributes(app) {
      await app.enterText("Seats", "2");
      await app.pressControl("checkbox", "Best winds: North");
      await app.pressControl("checkbox", "Best winds: Northwest");
      await app.pressControl("checkbox", "Windows: East");
      await app.pressControl("checkbox", "Windows: West");
      await app.pressControl("radio", "Stairs");
    },
    expectedTexts: ["2", "N, NW", "E, W", "Stairs"],
  },
  {
    label: "Tower",
    type: "tower",
    reservable: true,
    attributes: {
      heightFt: 20,
      prohibitedShotDirections: ["S"],
      inspectedOn: "2026-09-01",
    },
    async enterAttributes(app) {
      await app.enterText("Height", "20");
      await app.pressControl("checkbox", "Don't shoot: South");
      await app.pickDate("Straps last checked", "2026-09-01");
    },
    expectedTexts: [
      "20 ft",
      "Don't shoot S",
      "Straps last checked 14 months ago",
    ],
  },
  {
    label: "Ground blind",
    type: "ground",
    reservable: true,
    attributes: { blindStyle: "brush", seatCount: 3, weaponType: "either" },
    async enterAttributes(app) {
      await app.pressControl("radio", "Brush");
      await app.enterText("Seats", "3");
      await app.pressControl("radio", "Rifle or bow");
    },
    expectedTexts: ["Brush", "3", "Rifle or bow"],
  },
  {
    label: "Feeder",
    type: "feeder",
    reservable: false,
    attributes: {
      capacityLbs: 600,
      dailyFeedLbs: 7.5,
      feedTimes: ["06:45", "16:30"],
    },
    async enterAttributes(app) {
      await app.enterText("Capacity", "600");
      await app.enterText("Daily feed", "7.5");
      for (const time of ["16:30", "06:45"]) {
        await app.pressButton("Add a feed time");
        await app.enterText("Feed time picker", time);
      }
    },
    expectedTexts: ["600 lb", "7.5 lb", "80 days", "6:45 AM", "4:30 PM"],
  },
  {
    label: "Camera",
    type: "camera",
    reservable: false,
    attributes: { cameraKind: "cellular", facingDirection: "NE" },
    async enterAttributes(app) {
      await app.pressControl("radio", "Cellular");
      await app.pressControl("radio", "Faces: West");
      await app.pressControl("radio", "Faces: Northeast");
    },
    expectedTexts: ["Cellular", "NE"],
  },
  {
    label: "Gate",
    type: "gate",
    reservable: false,
    attributes: {
      isClosureRequired: true,
      hasCellSignal: true,
      isEmergencyEntrance: true,
    },
    async enterAttributes(app) {
      await app.pressControl("switch", "Keep closed");
      await app.pressControl("switch", "Cell signal");
      await app.pressControl("switch", "Emergency entrance");
    },
    expectedTexts: ["Keep closed", "Cell signal", "Emergency entrance"],
  },
  {
    label: "Camp",
    type: "camp",
    reservable: false,
    attributes: {
      streetAddress: "4180 County Road 412",
      firstAidLocation: "Cook shack door",
    },
    async enterAttributes(app) {
      await app.enterText("Street address", "4180 County Road 412");
      await app.enterText("First-aid kit", "Cook shack door");
    },
    expectedTexts: ["4180 County Road 412", "Cook shack door"],
  },
];
