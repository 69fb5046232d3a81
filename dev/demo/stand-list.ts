import type { MutationPayload } from "@shared/mutations/mutation";

import { getDemoDate } from "./dates";

type DemoStand = Omit<
  MutationPayload<"stand.create">,
  "id" | "propertyId" | "name"
>;

export const DEMO_STANDS = {
  "Creek Bottom": {
    type: "ladder",
    lat: 30.8752,
    lng: -99.1148,
    notes: "Park at the low-water crossing and walk in along the east bank.",
    attributes: {
      heightFt: 16,
      seatCount: 1,
      preferredWindDirections: ["S", "SE"],
      weaponType: "either",
      inspectedOn: getDemoDate(-75),
    },
  },
  "Live Oak": {
    type: "ladder",
    lat: 30.8713,
    lng: -99.1166,
    notes: "20 yards to the acorn flat. Bring your own pull-up rope.",
    attributes: {
      heightFt: 18,
      seatCount: 1,
      preferredWindDirections: ["N", "NE"],
      weaponType: "bow",
      inspectedOn: getDemoDate(-430),
    },
  },
  "Oat Patch": {
    type: "box",
    lat: 30.8661,
    lng: -99.1091,
    notes: "Good one for kids. The heater is under the bench; check for wasps.",
    attributes: {
      seatCount: 2,
      preferredWindDirections: ["N", "NW"],
      windowDirections: ["N", "E", "W"],
      entryType: "stairs",
    },
  },
  Windmill: {
    type: "box",
    lat: 30.8621,
    lng: -99.1079,
    notes: "110 yards to the stock tank. Hogs come in right at dark.",
    attributes: {
      seatCount: 3,
      preferredWindDirections: ["S", "SW"],
      windowDirections: ["S", "W"],
      entryType: "ground",
    },
  },
  "Pipeline Tower": {
    type: "tower",
    lat: 30.8717,
    lng: -99.1047,
    notes: "You can see 400 yards down the right-of-way. Camp is due south.",
    attributes: {
      heightFt: 20,
      seatCount: 2,
      preferredWindDirections: ["W", "NW"],
      prohibitedShotDirections: ["SE", "S"],
      inspectedOn: getDemoDate(-110),
    },
  },
  "Mesquite Flat": {
    type: "ground",
    lat: 30.8672,
    lng: -99.1163,
    notes: "Brushed in on the west edge. Turkeys roost along the draw.",
    attributes: {
      blindStyle: "brush",
      seatCount: 2,
      preferredWindDirections: ["E", "SE"],
      weaponType: "either",
    },
  },
  Sendero: {
    type: "ground",
    lat: 30.8688,
    lng: -99.1066,
    notes: "Zip the windows when you leave.",
    attributes: {
      blindStyle: "pop-up",
      seatCount: 1,
      preferredWindDirections: ["N"],
      weaponType: "bow",
    },
  },
  "North Feeder": {
    type: "feeder",
    lat: 30.8759,
    lng: -99.1092,
    notes: "Takes a 12-volt battery. Wire the pen shut or the hogs get in.",
    attributes: {
      capacityLbs: 600,
      dailyFeedLbs: 12,
      feedTimes: ["07:00", "16:30"],
    },
  },
  "Tank Feeder": {
    type: "feeder",
    lat: 30.8646,
    lng: -99.1126,
    notes: "You can fill it from the truck bed.",
    attributes: {
      capacityLbs: 300,
      dailyFeedLbs: 8,
      feedTimes: ["07:15", "16:45"],
    },
  },
  Crossing: {
    type: "camera",
    lat: 30.8707,
    lng: -99.1112,
    notes: "On the big pecan. Swap in a blank card; it takes 8 AA batteries.",
    attributes: { cameraKind: "card", facingDirection: "N" },
  },
  "Scrape Line": {
    type: "camera",
    lat: 30.8734,
    lng: -99.1079,
    notes: "Runs on solar. Wipe the panel when you pass by.",
    attributes: { cameraKind: "cellular", facingDirection: "NE" },
  },
  "County Road Gate": {
    type: "gate",
    lat: 30.8618,
    lng: -99.1152,
    notes: "Cattle are in this pasture. Our lock is the brass one.",
    attributes: {
      isClosureRequired: true,
      hasCellSignal: true,
      isEmergencyEntrance: true,
    },
  },
  "East Gate": {
    type: "gate",
    lat: 30.8687,
    lng: -99.1017,
    notes: "Four-wheel drive only after a rain.",
    attributes: {
      isClosureRequired: false,
      hasCellSignal: false,
      isEmergencyEntrance: false,
    },
  },
  "Main Camp": {
    type: "camp",
    lat: 30.8648,
    lng: -99.1036,
    notes: "Last one out shuts off the propane and the well pump.",
    attributes: {
      streetAddress: "4180 County Road 412, Mason, TX 76856",
      firstAidLocation: "Red box inside the cook shack door",
    },
  },
} satisfies Record<string, DemoStand>;

export type DemoStandName = keyof typeof DEMO_STANDS;
