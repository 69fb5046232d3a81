import { parseCents, parseNumber } from "@/lib/number-parsing";

describe("parseNumber", () => {
  test.each([
    ["0", 0],
    ["50.", 50],
    [".5", 0.5],
    ["-3", -3],
    ["1,200", 1200],
    ["1 200", 1200],
    ["1,200.5", 1200.5],
    ["18,5", 18.5],
    ["17 1/2", 17.5],
    ["17-3/8", 17.375],
    ["17½", 17.5],
    ["3/4", 0.75],
  ])("parses %j as %d", (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  test.each([
    [" 50 lb", "lb", 50],
    ["50LBS.", "lb", 50],
    ["50 pounds", "lb", 50],
    ["50#", "lb", 50],
    ["8 pt", "points", 8],
    ['17 1/2"', "in", 17.5],
    ["18 inches", "in", 18],
    ["15’", "ft", 15],
    ["1 day", "days", 1],
  ])("parses %j with the unit %j as %d", (text, unit, expected) => {
    expect(parseNumber(text, unit)).toBe(expected);
  });

  test("returns null for blank text", () => {
    expect(parseNumber("  ")).toBeNull();
  });

  test("rejects a unit other than the field's", () => {
    expect(parseNumber("50 kg", "lb")).toBeNaN();
  });

  test("rejects a unit with no number", () => {
    expect(parseNumber("lb", "lb")).toBeNaN();
  });

  test.each([
    "fifty",
    "5k",
    "1e3",
    "0x10",
    "1.2.3",
    "1,2,3",
    "0,125",
    "50 60",
    "40-50",
    "171/2",
    "1/0",
  ])("rejects %j", (text) => {
    expect(parseNumber(text)).toBeNaN();
  });
});

describe("parseCents", () => {
  test.each([
    ["300", 30000],
    ["$1,200.50", 120050],
    [" $ 19.99 ", 1999],
    ["1.1", 110],
    ["12,50", 1250],
    ["300$", 30000],
    ["300 dollars", 30000],
  ])("parses %j as %d cents", (text, expected) => {
    expect(parseCents(text)).toBe(expected);
  });

  test("returns null for blank text", () => {
    expect(parseCents("")).toBeNull();
  });

  test.each(["1.005", "1.200", "1/3", "€300", "300 euros"])(
    "rejects %j",
    (text) => {
      expect(parseCents(text)).toBeNaN();
    },
  );
});
