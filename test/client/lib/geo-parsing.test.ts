import { computeDistanceMeters, formatCoordinates } from "@/lib/geo";
import { parseCoordinates } from "@/lib/geo-parsing";

function measureErrorMeters(
  text: string,
  expected: { lat: number; lng: number },
) {
  const result = parseCoordinates(text);
  if ("error" in result)
    throw new Error(`"${text}" was rejected: ${result.error}`);
  return computeDistanceMeters(result.coordinate, expected);
}

test.each([
  ["Google Maps decimal", "30.749100, -99.230400"],
  ["Google Maps in parentheses", "(30.7491000, -99.2304000)"],
  ["Google Maps DMS", `30°44'56.8"N 99°13'49.4"W`],
  [
    "a Google Maps place link",
    "https://www.google.com/maps/place/30%C2%B044'56.8%22N+99%C2%B013'49.4%22W/@30.7512,-99.2411,15z/data=!3m1!4b1!4m4!3m3!8m2!3d30.7491!4d-99.2304?entry=ttu",
  ],
  [
    "a place link that also holds an earlier place",
    "https://www.google.com/maps/place/Tank/@30.75,-99.24,15z/data=!4m9!1m3!8m2!3d30.2672!4d-97.7431!3m3!8m2!3d30.7491!4d-99.2304",
  ],
  [
    "a Google Maps link whose view is off the pin",
    "https://www.google.com/maps/place/30.7491,-99.2304/@30.7512,-99.2411,15z",
  ],
  [
    "a Google Maps search link",
    "https://www.google.com/maps/search/30.749100,+-99.230400?entry=tts",
  ],
  [
    "a Google Maps query link",
    "https://www.google.com/maps/search/?api=1&query=30.7491%2C-99.2304",
  ],
  [
    "a Google Maps view link",
    "https://www.google.com/maps/@30.7491,-99.2304,17z",
  ],
  [
    "a link with no scheme",
    "maps.google.com/?ll=30.7512,-99.2411&q=30.7491,-99.2304",
  ],
  [
    "a link inside a message",
    "Stand 4 is here https://maps.google.com/?q=30.7491,-99.2304 see you at 5",
  ],
  ["Apple Maps text", "30.74910° N, 99.23040° W"],
  [
    "Apple Maps text with direction marks",
    "\u200E30.74910°\u00A0N, 99.23040°\u00A0W\u202C",
  ],
  [
    "an Apple Maps pin link",
    "https://maps.apple.com/?ll=30.749100,-99.230400&q=Dropped%20Pin&t=h",
  ],
  [
    "an Apple Maps place link",
    "https://maps.apple.com/place?coordinate=30.749100,-99.230400&name=Marked%20Location",
  ],
  ["a geo link", "geo:30.7491,-99.2304?z=17"],
  ["onX decimal", "30.74910, -99.23040"],
  ["onX DMS", `30° 44' 56.7600", -99° 13' 49.4400"`],
  ["Garmin degrees and minutes", "N30°44.946' W099°13.824'"],
  ["Garmin without symbols", "N 30 44.946 W 99 13.824"],
  ["Garmin decimal", "N30.74910° W99.23040°"],
  ["signed degrees and minutes", "30 44.946, -99 13.824"],
  ["DMS without symbols", "30 44 56.8 N 99 13 49.4 W"],
  ["smart quotes", "30°44’56.8”N 99°13‘49.4“W"],
  ["primes and ordinal signs", "30º44′56.8″N, 99º13′49.4″W"],
  ["a Unicode minus", "30.7491, −99.2304"],
  ["an en dash", "30.7491 –99.2304"],
  ["decimal commas", "30,7491, -99,2304"],
  ["decimal commas in minutes", "N30 44,946 W99 13,824"],
  ["lower case and words", " 30.7491 north\n99.2304 west "],
  ["only the longitude's letter", "30.7491, 99.2304 W"],
  ["both a sign and a letter", "30.7491 N, -99.2304 W"],
  ["labels", "Lat: 30.7491, Long: -99.2304"],
])("reads %s as the same point", (_source, text) => {
  expect(
    measureErrorMeters(text, { lat: 30.7491, lng: -99.2304 }),
  ).toBeLessThanOrEqual(2);
});

test.each([
  ["30.45, -99.2304", { lat: 30.45, lng: -99.2304 }],
  ["31.00000, -99.00000", { lat: 31, lng: -99 }],
  ["N30 45.000 W99 13.824", { lat: 30.75, lng: -99.2304 }],
  ["33.8568 S, 151.2153 E", { lat: -33.8568, lng: 151.2153 }],
])("reads %s exactly", (text, expected) => {
  expect(parseCoordinates(text)).toEqual({ coordinate: expected });
});

test.each([
  ["  ", /Use your location or paste/],
  ["https://maps.app.goo.gl/Xy12AbCd", /link doesn't hold/],
  [
    "https://webmap.onxmaps.com/hunt/share/content?share_id=01HF3",
    /link doesn't hold/,
  ],
  [
    "https://www.google.com/maps/search/deer+corn/@30.7512,-99.2411,15z",
    /link doesn't hold/,
  ],
  ["30.7491", /both latitude and longitude/],
  ["-99.2304, 30.7491", /Latitude comes first/],
  ["W85.2304 N30.7491", /Latitude comes first/],
  ["30.7491, -199.2304", /Longitude runs from/],
  [`30°64'56.8"N 99°13'49.4"W`, /under 60/],
  ["N30 74.946 W99 63.824", /under 60/],
  ["30.45, -99.23", /three decimal places/],
  ["14R 477946 3401812", /UTM or MGRS/],
  ["14RMV7794601812", /UTM or MGRS/],
  [`51°28'40.1", -0°13'49.4"`, /instead of a minus sign/],
  ["Lon: -85.2304, Lat: 30.7491", /don't read as coordinates/],
  ["30.749199.2304", /Longitude runs from/],
  ["N30 44.946", /both latitude and longitude/],
  ["by the big oak", /don't read as coordinates/],
])("rejects %j and names the cause", (text, expectedMessage) => {
  expect(parseCoordinates(text)).toEqual({
    error: expect.stringMatching(expectedMessage),
  });
});

function formatMinutes(degrees: number, symbols = [" ", ""]) {
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  return `${Math.floor(thousandths / 60_000)}${symbols[0]}${((thousandths % 60_000) / 1000).toFixed(3)}${symbols[1]}`;
}

function formatSeconds(degrees: number, symbols = [" ", " ", ""]) {
  const tenths = Math.round(Math.abs(degrees) * 36_000);
  return [
    Math.floor(tenths / 36_000),
    Math.floor(tenths / 600) % 60,
    ((tenths % 600) / 10).toFixed(1),
  ]
    .map((part, index) => `${part}${symbols[index]}`)
    .join("");
}

// The fractions give whole, one-digit and two-digit minutes and seconds.
const FRACTIONS = [0, 0.001, 0.05, 0.0853, 0.25, 0.50139, 0.7491, 0.9999];
const GRID_POINTS = [-72, -99, -100, -123].flatMap((lngDegrees) =>
  FRACTIONS.flatMap((latFraction) =>
    FRACTIONS.map((lngFraction) => ({
      lat: 31 + latFraction,
      lng: lngDegrees - lngFraction,
    })),
  ),
);
const SYMBOLS = ["°", "'", '"'];

test.each<[string, typeof formatCoordinates]>([
  ["the app's own format", formatCoordinates],
  [
    "minutes with symbols",
    ({ lat, lng }) =>
      `N${formatMinutes(lat, SYMBOLS)} W${formatMinutes(lng, SYMBOLS)}`,
  ],
  [
    "minutes with letters",
    ({ lat, lng }) => `N${formatMinutes(lat)} W${formatMinutes(lng)}`,
  ],
  [
    "minutes with a sign",
    ({ lat, lng }) => `${formatMinutes(lat)}, -${formatMinutes(lng)}`,
  ],
  [
    "seconds with symbols",
    ({ lat, lng }) =>
      `${formatSeconds(lat, SYMBOLS)}N ${formatSeconds(lng, SYMBOLS)}W`,
  ],
  [
    "seconds with letters",
    ({ lat, lng }) => `${formatSeconds(lat)} N ${formatSeconds(lng)} W`,
  ],
  [
    "seconds with a sign",
    ({ lat, lng }) => `${formatSeconds(lat)} -${formatSeconds(lng)}`,
  ],
])("reads back a grid of points written in %s", (_format, formatPoint) => {
  const misreadPoints = GRID_POINTS.filter(
    (point) => measureErrorMeters(formatPoint(point), point) > 2,
  );
  expect(misreadPoints.map(formatPoint)).toEqual([]);
});
