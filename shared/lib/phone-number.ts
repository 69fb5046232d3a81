import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

const PHONE_NUMBER_MESSAGE =
  "Enter a number with its area code, like 325-555-0142.";
const NORTH_AMERICAN_CALLING_CODE = "1";

/** Returns undefined unless `text` is a complete number. One with an extension cannot be texted. */
function formatPhoneNumber(text: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, "US");
  if (!phoneNumber?.isPossible() || phoneNumber.ext) return undefined;
  return phoneNumber.countryCallingCode === NORTH_AMERICAN_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Accepts any punctuation and outputs the display format, or null for blank text. */
export const optionalPhoneNumberSchema = z
  .string(PHONE_NUMBER_MESSAGE)
  .trim()
  .max(40, PHONE_NUMBER_MESSAGE)
  .nullable()
  .transform((text) => (text ? formatPhoneNumber(text) : null))
  .pipe(z.string(PHONE_NUMBER_MESSAGE).nullable());
