import { convert } from "geo-coordinates-parser";

import type { Coordinate } from "@shared/records/base";

import { extractLinkCoordinates } from "./geo-links";

type ParseResult = { coordinate: Coordinate } | { error: string };

const ERROR_MESSAGES = {
  empty: "Use your location or paste coordinates.",
  link: "That link doesn't hold the pin's coordinates. Open it, then copy the numbers shown for the pin.",
  incomplete: "Enter both latitude and longitude, like 30.74910, -99.23040.",
  order: "Latitude comes first and runs from -90 to 90. Are the two swapped?",
  longitudeRange: "Longitude runs from -180 to 180.",
  minuteRange: "Minutes and seconds must be under 60.",
  precision:
    "That could be half a mile off. Use at least three decimal places.",
  grid: "That looks like UTM or MGRS. Switch your GPS or app to degrees and copy it again.",
  negativeZero:
    "Write this one with N or S and E or W instead of a minus sign.",
  format:
    "Those don't read as coordinates. Try 30.74910, -99.23040 or N30 44.946 W99 13.824.",
};

const URL_PATTERN = /(?:https?:\/\/|geo:|\b(?:www|maps)\.)\S+/i;
const NUMBER_PATTERN = /\d+(?:[.,]\d+)?/g;
const GRID_PATTERN = /^\d{1,2} ?[A-Z] ?(?:[A-Z]{2} ?)?\d{4,}/;
const LONGITUDE_FIRST_PATTERN = /^[^A-Z]*[EW][^A-Z]*[NS][^A-Z]*$/;
const LATITUDE_ONLY_PATTERN =
  /^[NS]? ?-?\d+[° ]+[\d.]+(?:[' ]+[\d.]+)?['" ]*[NS]?$/;
const DECIMAL_PAIR_PATTERN =
  /^[NS]? ?([+-]?[\d.]+)(?![\d.]) ?°? ?[NS]?[ ,;/]*[EW]? ?([+-]?[\d.]+) ?°? ?[EW]?$/;

function normalizeText(text: string): string {
  return (
    text
      .replace(/[−‐‑‒–—]/g, "-")
      .replace(/[º˚]/g, "°")
      .replace(/[‘’′´`]/g, "'")
      .replace(/[“”″]|''/g, '"')
      // Brackets, and the invisible direction marks that iOS copies with text.
      .replace(/[()[\]\s\u200B-\u200F\u202A-\u202E\u2066-\u2069]+/g, " ")
      .trim()
      .toUpperCase()
      .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
      .replace(/^LAT[A-Z]*[:= ]+(.+?)(?:LON[A-Z]*|LNG)[:= ]+/, "$1")
      .replace(NUMBER_PATTERN, (numeral) => numeral.replace(",", "."))
  );
}

// geo-coordinates-parser reads "30.45, -99.23" as 30°45', -99°23' and rejects "31.00000", so it gets no decimal degrees.
function parseDecimalDegrees(text: string): ParseResult {
  const match = DECIMAL_PAIR_PATTERN.exec(text);
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  if (Number.isNaN(lat) || Number.isNaN(lng))
    return { error: ERROR_MESSAGES.format };
  if (!/\.\d{3}/.test(text)) return { error: ERROR_MESSAGES.precision };
  return {
    coordinate: {
      lat: text.includes("S") ? -Math.abs(lat) : lat,
      lng: text.includes("W") ? -Math.abs(lng) : lng,
    },
  };
}

function parseSexagesimalDegrees(
  text: string,
  expectedFormat: "DM" | "DMS",
): ParseResult {
  // geo-coordinates-parser drops the sign of -0°.
  if (/-0+[° :]/.test(text)) return { error: ERROR_MESSAGES.negativeZero };
  // It also rejects a fraction of only zeros, and seconds with over three decimals.
  const shortenedText = text
    .replace(/\.0+(?!\d)/g, "")
    .replace(/(\.\d{3})\d+"/g, '$1"');
  try {
    const { decimalLatitude, decimalLongitude, ...details } = convert(
      shortenedText,
      6,
    );
    // A different format means that it split one number into two.
    return "originalFormat" in details &&
      details.originalFormat === expectedFormat
      ? { coordinate: { lat: decimalLatitude, lng: decimalLongitude } }
      : { error: ERROR_MESSAGES.format };
  } catch {
    return { error: ERROR_MESSAGES.format };
  }
}

/** `numbers` holds the unsigned parts of the latitude, then as many of the longitude. */
function findRangeError(numbers: number[]): string | null {
  const [latDegrees = 0, ...latParts] = numbers.slice(0, numbers.length / 2);
  const [lngDegrees = 0, ...lngParts] = numbers.slice(numbers.length / 2);
  if (latDegrees > 180) return ERROR_MESSAGES.format;
  if (latDegrees > 90) return ERROR_MESSAGES.order;
  if (lngDegrees > 180) return ERROR_MESSAGES.longitudeRange;
  return [...latParts, ...lngParts].some((part) => part >= 60)
    ? ERROR_MESSAGES.minuteRange
    : null;
}

/** Reads decimal degrees, degrees and minutes, DMS or a map link. `error` is a message for the user. */
export function parseCoordinates(input: string): ParseResult {
  const url = URL_PATTERN.exec(input)?.[0];
  const coordinatesText = url ? extractLinkCoordinates(url) : input;
  if (coordinatesText === null) return { error: ERROR_MESSAGES.link };

  const text = normalizeText(coordinatesText);
  if (text === "") return { error: ERROR_MESSAGES.empty };
  if (GRID_PATTERN.test(text)) return { error: ERROR_MESSAGES.grid };
  if (LONGITUDE_FIRST_PATTERN.test(text))
    return { error: ERROR_MESSAGES.order };

  const numbers = text.match(NUMBER_PATTERN)?.map(Number) ?? [];
  if (numbers.length === 1 || LATITUDE_ONLY_PATTERN.test(text))
    return { error: ERROR_MESSAGES.incomplete };
  if (![2, 4, 6].includes(numbers.length))
    return { error: ERROR_MESSAGES.format };
  const rangeError = findRangeError(numbers);
  if (rangeError) return { error: rangeError };

  if (numbers.length === 2) return parseDecimalDegrees(text);
  if (numbers.length === 6) return parseSexagesimalDegrees(text, "DMS");
  // geo-coordinates-parser reads whole minutes only when they have symbols.
  return parseSexagesimalDegrees(
    text.replace(/(\d+) ([\d.]+)'?/g, "$1°$2'"),
    "DM",
  );
}
