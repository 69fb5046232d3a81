const UNIT_SPELLINGS = [
  ["lb", "pound", "#"],
  ["in", "inch", "inches", '"', "”"],
  ["ft", "foot", "feet", "'", "’"],
  ["yd", "yard"],
  ["min", "minute"],
  ["pt", "point"],
  ["$", "dollar", "usd"],
];

const SUFFIX_PATTERN = /[a-z#"”'’$%][a-z\s.]*$/;
const DECIMAL_POINT_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA_PATTERN = /^-?\d*,\d{1,2}$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+)[/⁄](\d+)$/;
const FRACTION_CHARACTER_PATTERN = /[¼-¾⅐-⅞]/;

function normalizeUnit(unit: string): string {
  const word = unit.toLowerCase().replace(/\.$/, "");
  const singular = word.replace(/s$/, "");
  const spellings = UNIT_SPELLINGS.find(
    (candidates) => candidates.includes(word) || candidates.includes(singular),
  );
  return spellings?.[0] ?? singular;
}

function parseFraction(numeral: string): number {
  const match = FRACTION_PATTERN.exec(numeral);
  if (!match) return NaN;
  const fraction = Number(match[2]) / Number(match[3]);
  // An improper fraction such as "171/2" is most likely "17 1/2" with the space missing.
  return fraction < 1 ? Number(match[1] ?? 0) + fraction : NaN;
}

function parseNumeral(numeral: string): number {
  if (DECIMAL_POINT_PATTERN.test(numeral)) return Number(numeral);
  if (THOUSANDS_PATTERN.test(numeral))
    return Number(numeral.replace(/[, ]/g, ""));
  if (DECIMAL_COMMA_PATTERN.test(numeral))
    return Number(numeral.replace(",", "."));
  return parseFraction(numeral);
}

/**
 * Parses "1,200", "18,5", "17 1/2" or "50 lb". Returns null for blank `text`, and NaN when `text`
 * is unreadable or ends in a unit other than `unit`.
 */
export function parseNumber(text: string, unit?: string): number | null {
  // NFKC expands "½" to "1⁄2", which needs a space to stay separate from the whole part.
  const normalizedText = text
    .replace(FRACTION_CHARACTER_PATTERN, " $&")
    .normalize("NFKC")
    .toLowerCase()
    .trim();
  if (normalizedText === "") return null;

  const suffix = SUFFIX_PATTERN.exec(normalizedText)?.[0];
  if (suffix && (!unit || normalizeUnit(suffix) !== normalizeUnit(unit)))
    return NaN;
  return parseNumeral(normalizedText.replace(SUFFIX_PATTERN, "").trim());
}

/** Parses dollars into integer cents. Returns null for blank `text`, and NaN for unreadable `text` or a fraction of a cent. */
export function parseCents(text: string): number | null {
  const dollars = parseNumber(text.replace(/^\s*\$/, ""), "$");
  if (dollars === null) return null;
  const cents = Math.round(dollars * 100);
  // In "1.200" the point may be a thousands separator.
  return cents / 100 === dollars && !/\.\d{3}/.test(text) ? cents : NaN;
}
