const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const BOOLEAN_PATTERN = /^(?:true|false)$/i;

// Excel shows a number of 12 or more digits in scientific notation.
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

const NUMERIC_TEXT_PATTERN = /^(?=.*\d)[\w .,:/%$€£()+-]{1,80}$/;

/** The words of a number, time or date: an exponent, ISO 8601's "T", AM, PM or a month. */
const NUMERIC_WORD_PATTERN =
  /^(?:e|t|[ap]m?|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)$/i;

function isChangedByTypeDetection(text: string): boolean {
  if (BOOLEAN_PATTERN.test(text)) return true;
  if (PLAIN_INTEGER_PATTERN.test(text)) return false;
  const words: string[] = text.match(/[a-z]+/gi) ?? [];
  return (
    NUMERIC_TEXT_PATTERN.test(text) &&
    words.every((word) => NUMERIC_WORD_PATTERN.test(word))
  );
}

/**
 * CSV has no cell types, so a spreadsheet reads 00123 as 123 and MAR-12 as a date, even in quotes.
 * A leading apostrophe keeps such a value as text, as it does a formula.
 */
export function escapeCellText(text = ""): string {
  return FORMULA_PATTERN.test(text) || isChangedByTypeDetection(text)
    ? `'${text}`
    : text;
}
