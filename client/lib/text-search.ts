// Combining diacritics, and the straight and curly apostrophes that phone keyboards interchange.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'‘’]/g;

function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case, accents and apostrophes. */
export function matchesSearchQuery(text: string, query: string): boolean {
  if (query === "") return true;
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
