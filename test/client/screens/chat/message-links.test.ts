import { findMessageLinks } from "@/screens/chat/message-links";

test.each([
  ["See https://example.com/a?b=1#c", "https://example.com/a?b=1#c"],
  ["Is it http://example.com/map?", "http://example.com/map"],
  ["Rules (https://example.com/rules).", "https://example.com/rules"],
  ["https://example.com/Rut_(deer)", "https://example.com/Rut_(deer)"],
  ["“https://example.com”", "https://example.com"],
  ["Www.example.com, page 2", "https://Www.example.com"],
  ["Https://example.com/Map", "https://example.com/Map"],
])("%j links to %s", (text, expectedUrl) => {
  expect(findMessageLinks(text).webLinks).toMatchObject([{ url: expectedUrl }]);
});

test.each([
  "Shot a .30-06.Dropped him",
  "file:///etc",
  "Awww.nice",
  "https://",
])("%j has no web link", (text) => {
  expect(findMessageLinks(text).webLinks).toEqual([]);
});

test("a repeated address is listed once, with its host", () => {
  const { webLinks } = findMessageLinks(
    "https://example.com/a https://example.com/a",
  );

  expect(webLinks).toEqual([
    { url: "https://example.com/a", host: "example.com" },
  ]);
});

test("digits in a web address are not a phone number", () => {
  const { phoneNumbers } = findMessageLinks(
    "https://example.com/item/3255550199 or 325-555-0142",
  );

  expect(phoneNumbers).toEqual(["325-555-0142"]);
});
