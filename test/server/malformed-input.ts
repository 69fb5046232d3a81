import fc from "fast-check";

/** Set FUZZ_SEED to try other inputs, and FUZZ_RUN_COUNT to try more of them for each property. */
export const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20),
};

const EDGE_CASE_TEXTS = [
  "",
  " ",
  "\0",
  "Creek\0Bottom",
  "\ud83e",
  "deer\udd8c",
  "\\u0000",
  "🦌".repeat(41),
  `{"',\\}`,
  "%",
  "__proto__",
  "x".repeat(3000),
  "x".repeat(60_000),
];
const EDGE_CASE_NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e21,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
];
const EDGE_CASE_DATES = [
  "0000-01-01",
  "0001-01-01",
  "1970-01-01",
  "2027-02-30",
  "2028-02-29",
  "2199-12-31",
  "9999-12-31",
];

export const EDGE_CASE_VALUES = [
  ...EDGE_CASE_TEXTS,
  ...EDGE_CASE_NUMBERS,
  ...EDGE_CASE_DATES,
  "0000-01-01T00:00:00Z",
  "1970-01-01T00:00:00+23:59",
  "2199-12-31T23:59:59.999999999-23:59",
  "+275760-09-13T00:00:00.000Z",
  "infinity",
  "00000000-0000-0000-0000-000000000000",
  "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
  undefined,
  null,
  true,
  [],
  [null],
  {},
  { "\0": "\0" },
  { toString: 1, valueOf: 1 },
];

/** Returns a copy of `value` for each edge case in each field, nested fields included. */
export function listEdgeCaseVariants(value: unknown): object[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [...EDGE_CASE_VALUES, ...listEdgeCaseVariants(field)].map((variant) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: variant }),
    ),
  );
}

const valueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(...EDGE_CASE_VALUES),
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
  fc.string({ unit: "binary" }),
  fc.nat(400),
  fc.uuid(),
  fc
    .date({
      min: new Date(0),
      max: new Date("2200-01-01"),
      noInvalidDate: true,
    })
    .chain((date) =>
      fc.constantFrom(date.toISOString(), date.toISOString().slice(0, 10)),
    ),
);

/** Replaces about one field of `validFields` in each value, so that many get past validation. */
export function createVariantArbitrary(validFields: object) {
  const fields = Object.entries(validFields);
  const arbitraries = fields.map(
    ([name, value]) =>
      [
        name,
        fc.oneof(
          { arbitrary: fc.constant<unknown>(value), weight: fields.length },
          valueArbitrary,
        ),
      ] as const,
  );
  return fc.record(Object.fromEntries(arbitraries));
}
