import { z } from "zod";

import {
  createDecimalSchema,
  createIntegerSchema,
  createTextSchema,
  localDateSchema,
} from "@shared/lib/field-schemas";

export const COMPASS_DIRECTIONS = [
  "N",
  "NE",
  "E",
  "SE",
  "S",
  "SW",
  "W",
  "NW",
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const directionSchema = z.enum(
  COMPASS_DIRECTIONS,
  "Choose one of the eight compass points.",
);

const directionListSchema = z
  .array(directionSchema)
  .transform((directions) =>
    COMPASS_DIRECTIONS.filter((direction) => directions.includes(direction)),
  );

export const MAX_FEED_TIME_COUNT = 6;

/** Clock times as `HH:mm`, sorted and without duplicates. */
const feedTimesSchema = z
  .array(z.iso.time({ precision: -1, error: "Choose a feed time." }))
  .max(
    MAX_FEED_TIME_COUNT,
    `A feeder can have at most ${MAX_FEED_TIME_COUNT} feed times.`,
  )
  .transform((times) => [...new Set(times)].sort());

/** Every attribute of every stand type. An omitted attribute keeps its value, and null clears it. */
export const standAttributesSchema = z.strictObject(
  {
    heightFt: createIntegerSchema("Height", 1, 60, "ft").nullish(),
    seatCount: createIntegerSchema("Seats", 1, 8).nullish(),
    preferredWindDirections: directionListSchema.nullish(),
    weaponType: z.enum(["rifle", "bow", "either"]).nullish(),
    inspectedOn: localDateSchema.nullish(),
    windowDirections: directionListSchema.nullish(),
    entryType: z.enum(["ground", "stairs", "ladder"]).nullish(),
    prohibitedShotDirections: directionListSchema.nullish(),
    blindStyle: z.enum(["pop-up", "brush"]).nullish(),
    capacityLbs: createIntegerSchema("Capacity", 1, 5000, "lb").nullish(),
    dailyFeedLbs: createDecimalSchema("Daily feed", 0.1, 200, "lb").nullish(),
    feedTimes: feedTimesSchema.nullish(),
    cameraKind: z.enum(["card", "cellular"]).nullish(),
    facingDirection: directionSchema.nullish(),
    isClosureRequired: z.boolean().nullish(),
    hasCellSignal: z.boolean().nullish(),
    isEmergencyEntrance: z.boolean().nullish(),
    streetAddress: createTextSchema("The street address", 200).nullish(),
    firstAidLocation: createTextSchema("The first-aid location", 200).nullish(),
  },
  "Some of those details don't apply to a stand.",
);

export type StandAttributeChanges = z.output<typeof standAttributesSchema>;

/** The stored form, in which an attribute with no value is absent. */
export type StandAttributes = {
  [Name in keyof StandAttributeChanges]?: NonNullable<
    StandAttributeChanges[Name]
  >;
};
