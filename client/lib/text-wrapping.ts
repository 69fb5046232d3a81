const NO_BREAK_SPACE = "\u00A0";
const NO_BREAK_HYPHEN = "\u2011";
const DETAIL_SEPARATOR = " · ";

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

/** Returns at most `maxLength` code points of `text`, the last of them an ellipsis if any were removed. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join("");
  return `${prefix.trimEnd()}…`;
}
