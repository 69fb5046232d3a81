const PHONE_NUMBER_PATTERN =
  /(?:\+?\b1[ .-])?(?:\(\d{3}\) ?|\b\d{3}[ .-]?)\d{3}[ .-]?\d{4}\b/g;
const EDGE_PUNCTUATION_PATTERN = /^[\s:,.•–—-]+|[\s:,.•–—-]+$/g;

interface PhoneEntry {
  phoneNumber: string;
  /** The text before the first number on the same line. */
  label: string;
}

/** Returns each distinct North American phone number in `body`. */
export function listPhoneEntries(body: string): PhoneEntry[] {
  const entries = new Map<string, PhoneEntry>();
  for (const line of body.split("\n")) {
    const [prefix = ""] = line.split(PHONE_NUMBER_PATTERN);
    for (const phoneNumber of line.match(PHONE_NUMBER_PATTERN) ?? []) {
      if (entries.has(phoneNumber)) continue;
      entries.set(phoneNumber, {
        phoneNumber,
        label: prefix.replace(EDGE_PUNCTUATION_PATTERN, ""),
      });
    }
  }
  return [...entries.values()];
}
