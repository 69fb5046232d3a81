import {
  preventBreaksInDetails,
  preventBreaksInTimes,
  preventLineBreaks,
  truncateName,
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

test("a clock time gets a no-break space", () => {
  expect(preventBreaksInTimes("Tomorrow, 12:25 AM")).toBe(
    "Tomorrow, 12:25\u00A0AM",
  );
});

test("truncateName keeps a name of 20 characters", () => {
  expect(truncateName("Christopher Anderson")).toBe("Christopher Anderson");
});

test("truncateName ends a longer name with an ellipsis", () => {
  expect(truncateName("Christopher Henderson")).toBe("Christopher Henders…");
});

test("truncateName does not split a surrogate pair", () => {
  expect(truncateName("🦌".repeat(21))).toBe(`${"🦌".repeat(19)}…`);
});
