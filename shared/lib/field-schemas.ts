import { z } from "zod";

import { formatNumber } from "./number-format";

export const idSchema = z.guid().toLowerCase();

export const recordReferenceSchema = z.object({ id: idSchema });
export type RecordReference = z.output<typeof recordReferenceSchema>;

export const localDateSchema = z.iso
  .date("Choose a date.")
  .refine(
    (date) => date >= "1970" && date < "2200",
    "Choose a date from 1970 to 2199.",
  );

/** Accepts any UTC offset and normalizes to the `Instant` format. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: "Choose a time." })
  .refine(
    (instant) => instant >= "1970" && instant < "2200",
    "Choose a time from 1970 to 2199.",
  )
  .transform((instant) => new Date(instant).toISOString());

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /\0|[\uD800-\uDFFF]/u;

export function createTextSchema(
  label: string,
  maxLength: number,
): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .max(
      maxLength,
      `${label} can be at most ${formatNumber(maxLength)} characters.`,
    )
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      `${label} has a character that can't be saved.`,
    );
}

export function createNameSchema(label: string): z.ZodString {
  return createTextSchema(label, 80).min(1, `${label} is required.`);
}

export const noteSchema = createTextSchema("A note", 2000);

export function createDecimalSchema(
  label: string,
  min: number,
  max: number,
  unit?: string,
): z.ZodNumber {
  const range = `${formatNumber(min)}–${formatNumber(max)}`;
  const message = `${label} must be ${unit ? `${range} ${unit}` : range}.`;
  return z.number(message).min(min, message).max(max, message);
}

export function createIntegerSchema(
  label: string,
  min: number,
  max: number,
  unit?: string,
): z.ZodNumber {
  return createDecimalSchema(label, min, max, unit).int(
    `${label} must be a whole number.`,
  );
}

const LATITUDE_MESSAGE = "Latitude must be from -90 to 90.";
const LONGITUDE_MESSAGE = "Longitude must be from -180 to 180.";

export const coordinateSchema = z.object({
  lat: z
    .number(LATITUDE_MESSAGE)
    .min(-90, LATITUDE_MESSAGE)
    .max(90, LATITUDE_MESSAGE),
  lng: z
    .number(LONGITUDE_MESSAGE)
    .min(-180, LONGITUDE_MESSAGE)
    .max(180, LONGITUDE_MESSAGE),
});
