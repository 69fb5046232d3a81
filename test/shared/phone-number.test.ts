import { optionalPhoneNumberSchema } from "@shared/lib/phone-number";

test.each([
  "3255550142",
  "325.555.0142",
  " (325) 555-0142 ",
  "1-325-555-0142",
  "+1 325 555 0142",
  // iOS Contacts wraps a copied number in direction marks.
  "\u202D(325)\u00A0555\u20110142\u202C",
])("formats %j as a national number", (text) => {
  expect(optionalPhoneNumberSchema.parse(text)).toBe("(325) 555-0142");
});

test("keeps the country code of a number outside North America", () => {
  expect(optionalPhoneNumberSchema.parse("+442079460958")).toBe(
    "+44 20 7946 0958",
  );
});

test.each(["", "  ", null])("parses %j as no number", (text) => {
  expect(optionalPhoneNumberSchema.parse(text)).toBeNull();
});

test.each(["555-0142", "325-555-01422", "ask Dale", "325-555-0142 ext. 12"])(
  "refuses %j",
  (text) => {
    expect(
      optionalPhoneNumberSchema.safeParse(text).error?.issues,
    ).toMatchObject([
      { message: "Enter a number with its area code, like 325-555-0142." },
    ]);
  },
);
