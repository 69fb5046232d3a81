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

/** Every attribute of every stand type. All are optional. */
export const standAttributesSchema = z
  .strictObject({
    heightFt: createIntegerSchema("Height", 1, 60, "ft"),
    seatCount: createIntegerSchema("Seats", 1, 8),
    preferredWindDirections: directionListSchema,
    weaponType: z.enum(["rifle", "bow", "either"]),
    inspectedOn: localDateSchema,
    windowDirections: directionListSchema,
    entryType: z.enum(["ground", "stairs", "ladder"]),
    prohibitedShotDirections: directionListSchema,
    blindStyle: z.enum(["pop-up", "brush"]),
    capacityLbs: createIntegerSchema("Capacity", 1, 5000, "lb"),
    dailyFeedLbs: createDecimalSchema("Daily feed", 0.1, 200, "lb"),
    /** Clock times as `HH:mm`. */
    feedTimes: z
      .array(z.iso.time({ precision: -1 }))
      .max(6, "A feeder can have at most 6 feed times."),
    cameraKind: z.enum(["card", "cellular"]),
    facingDirection: directionSchema,
    isClosureRequired: z.boolean(),
    hasCellSignal: z.boolean(),
    isEmergencyEntrance: z.boolean(),
    streetAddress: createTextSchema("The street address", 200),
    firstAidLocation: createTextSchema("The first-aid location", 200),
  })
  .partial();

export type StandAttributes = z.output<typeof standAttributesSchema>;
