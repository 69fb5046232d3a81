const NO_BREAK_SPACE = "\u00A0";
const NO_BREAK_HYPHEN = "\u2011";
const DETAIL_SEPARATOR = " · ";
const MAX_TRUNCATED_NAME_LENGTH = 20;

/** A longer value can be wider than a row at a large font scale, and would then break inside a word. */
const MAX_VALUE_LENGTH = 12;

/** For display only: the substituted characters would halve the capacity of an SMS. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE).replaceAll("-", NO_BREAK_HYPHEN);
}

function isShortValue(detail: string): boolean {
  return detail.length <= MAX_VALUE_LENGTH && /\d/.test(detail);
}

/** Makes "Box blind · 800 yd NE" wrap at a separator rather than inside a value. */
export function preventBreaksInDetails(text: string): string {
  return text
    .split(DETAIL_SEPARATOR)
    .map((detail) =>
      isShortValue(detail) ? detail.replaceAll(" ", NO_BREAK_SPACE) : detail,
    )
    .join(DETAIL_SEPARATOR);
}

/** Keeps "12:25 AM" on one line within a longer text. */
export function preventBreaksInTimes(text: string): string {
  return text.replace(/(\d) ([AP]M)/g, `$1${NO_BREAK_SPACE}$2`);
}

/** Shortens `name` for a badge, a toast or a pinned banner, where it must leave room for other text. */
export function truncateName(name: string): string {
  const codePoints = [...name];
  if (codePoints.length <= MAX_TRUNCATED_NAME_LENGTH) return name;
  const prefix = codePoints.slice(0, MAX_TRUNCATED_NAME_LENGTH - 1).join("");
  return `${prefix.trimEnd()}…`;
}
