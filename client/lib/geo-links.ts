const COORDINATE_PAIR_PATTERN = String.raw`(-?\d+\.\d+),[+ ]*(-?\d+\.\d+)`;

// In order of precedence: a link holds the center of the view as well as the pin.
const LINK_PATTERNS = [
  // A Google Maps place. Earlier pairs belong to the places viewed before it.
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  new RegExp(
    `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${COORDINATE_PAIR_PATTERN}`,
  ),
  new RegExp(`/maps/(?:place|search)/${COORDINATE_PAIR_PATTERN}`),
  new RegExp(`(?:[?&]ll=|/maps/@|^geo:)${COORDINATE_PAIR_PATTERN}`),
];

/** Returns the point of a Google Maps, Apple Maps or `geo:` link as "latitude, longitude", or null if it has none. */
export function extractLinkCoordinates(url: string): string | null {
  const decodedUrl = url.replace(/%2C/gi, ",").replace(/%20|%2B/gi, " ");
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(decodedUrl);
    if (match) return `${match[1]}, ${match[2]}`;
  }
  return null;
}
