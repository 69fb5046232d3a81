import {
  preventBreaksInDetails,
  preventLineBreaks,
  truncateText,
} from "@/lib/text-wrapping";

test("preventLineBreaks substitutes no-break spaces and hyphens", () => {
  expect(preventLineBreaks("2026-27 season")).toBe("2026\u201127\u00A0season");
});

test("a short value gets no-break spaces", () => {
  expect(preventBreaksInDetails("Box blind · 800 yd NE")).toBe(
    "Box blind · 800\u00A0yd\u00A0NE",
  );
});

test("a long detail can wrap between its words", () => {
  expect(preventBreaksInDetails("2 does per member")).toBe("2 does per member");
});

test.each([
  ["Dale Walker", 11, "Dale Walker"],
  ["Dale Walker", 8, "Dale Wa…"],
  ["Dale Walker", 6, "Dale…"],
  ["🦌🦌🦌", 2, "🦌…"],
])("truncateText(%j, %i) returns %j", (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});
