import { matchesSearchQuery } from "@/lib/text-search";

test.each([
  ["Pipeline Tower", ""],
  ["Pipeline Tower", " TOWER  pipe "],
  ["Ray's Blind", "ray’s"],
  ["Cañón", "canon"],
])("matches %j with the query %j", (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test("requires every word of the query", () => {
  expect(matchesSearchQuery("Pipeline Tower", "north tower")).toBe(false);
});
