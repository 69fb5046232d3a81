import { parse } from "papaparse";

import {
  formatCsvFileName,
  formatHarvestCsv,
} from "@/screens/harvests/log/harvest-csv";
import type { Harvest } from "@shared/records/harvest";

import { buildHarvest } from "../../../fixtures/test-harvests";

function formatCsv(...harvests: Partial<Harvest>[]) {
  return formatHarvestCsv({
    harvests: harvests.map(buildHarvest),
    memberships: [],
    stands: [],
  });
}

function parseRows(csv: string) {
  return parse(csv, { header: true }).data;
}

test("starts with a byte order mark", () => {
  expect(formatCsv({})).toMatch(/^\uFEFFDate,Hunter,/);
});

test("lists the oldest harvest first", () => {
  const csv = formatCsv({ date: "2027-11-12" }, { date: "2027-11-03" });

  expect(parseRows(csv)).toMatchObject([
    { Date: "2027-11-03" },
    { Date: "2027-11-12" },
  ]);
});

test("quotes a note with accents, commas, quotation marks and line breaks", () => {
  const csv = formatCsv({ reviewNote: 'José said "cull",\nso it stays' });

  expect(csv).toContain(',"José said ""cull"",\nso it stays"');
});

test("writes measurements as bare numbers, including 0", () => {
  const csv = formatCsv({ sex: "m", points: 0, spreadIn: 7.25, weightLb: 80 });

  expect(csv).toContain(",Buck,0,7.25,80,");
});

test.each([
  "00123",
  "1E5",
  ".270",
  "1234567890123456",
  "+1",
  "-1",
  "3-14",
  "MAR-12",
  "May 5, 2027",
  "5 PM",
  "$100",
  "(12)",
  "50%",
  "true",
])("escapes the tag %s, which a spreadsheet would convert", (tagNumber) => {
  expect(parseRows(formatCsv({ tagNumber }))).toMatchObject([
    { "Tag or MLD number": `'${tagNumber}` },
  ]);
});

test("escapes a note that reads as a date", () => {
  expect(parseRows(formatCsv({ reviewNote: "1/2" }))).toMatchObject([
    { "Review note": "'1/2" },
  ]);
});

test.each(["ok;=1+1", "ok\t=1+1"])(
  "quotes the note %j, which holds another delimiter",
  (reviewNote) => {
    expect(formatCsv({ reviewNote })).toContain(`,"${reviewNote}"`);
  },
);

test.each(["=1+1", "+SUM(B2)", "-B2", "@A1", '="1"&"2"'])(
  "escapes the tag %s, which starts like a formula",
  (tagNumber) => {
    expect(parseRows(formatCsv({ tagNumber }))).toMatchObject([
      { "Tag or MLD number": `'${tagNumber}` },
    ]);
  },
);

test.each(["48201", "MLD-00123", "8 Point", "May", '1"&"2', ""])(
  "leaves the tag %j unchanged",
  (tagNumber) => {
    expect(parseRows(formatCsv({ tagNumber }))).toMatchObject([
      { "Tag or MLD number": tagNumber },
    ]);
  },
);

test("escapes a multi-line note that starts like a formula", () => {
  const csv = formatCsv({ reviewNote: "- young\n- narrow" });

  expect(parseRows(csv)).toMatchObject([
    { "Review note": "'- young\n- narrow" },
  ]);
});

test("the file name has no path or URL syntax", () => {
  expect(formatCsvFileName("Peña H/C #2", "2027-28")).toBe(
    "Pena-HC-2-harvests-2027-28.csv",
  );
});
