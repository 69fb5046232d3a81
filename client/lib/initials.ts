const NAME_SUFFIX_PATTERN = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

/** "Dale Walker Jr." → "DW"; "Ray" → "R" */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name
    .trim()
    .replace(NAME_SUFFIX_PATTERN, "")
    .split(/\s+/);
  // Array.from splits by code point, so a surrogate pair stays whole.
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
