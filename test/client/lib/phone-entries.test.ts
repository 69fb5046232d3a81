import { listPhoneEntries } from "@/lib/phone-entries";

describe("listPhoneEntries", () => {
  test.each([
    "(325) 555-0110",
    "325-555-0110",
    "325.555.0110",
    "3255550110",
    "1-800-555-0110",
    "+1 325 555 0110",
  ])("finds %s with its label", (phoneNumber) => {
    expect(listPhoneEntries(`Call first.\nSheriff: ${phoneNumber}`)).toEqual([
      { phoneNumber, label: "Sheriff" },
    ]);
  });

  test("lists a repeated number once", () => {
    expect(listPhoneEntries("325-555-0110\n325-555-0110")).toHaveLength(1);
  });

  test.each([
    "30.875210, -99.114800",
    "Policy 123456789012",
    "Mason, TX 76856-1234",
  ])("finds none in %s", (body) => {
    expect(listPhoneEntries(body)).toEqual([]);
  });
});
