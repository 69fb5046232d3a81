import { cp as copyFiles } from "node:fs/promises";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";

import { mutationSchema } from "@shared/mutations/mutation";

import { fakeVerifiers } from "../../../dev/billing/fake-verifiers";
import { setUpTestServer } from "../../fixtures/test-server";
import { mailer, sendRowRequest, SOCKET_ROUTE } from "./access-requests";
import { createAccessScenario, type AccessScenario } from "./access-scenario";
import {
  ACCESS_TABLE,
  CALLER_NAMES,
  EMPTY,
  OK,
  STATUSES_BY_CODE,
} from "./access-table";
import {
  dumpDatabase,
  listLeaseRows,
  restoreDatabase,
  type DatabaseDump,
} from "./database-dump";

const server = setUpTestServer({ mailer, receiptVerifiers: fakeVerifiers });
let scenario: AccessScenario;
let initialDump: DatabaseDump;

function copyMediaDirectory(sourceName: string, destinationName: string) {
  return copyFiles(
    path.join(server.mediaDirectory, sourceName),
    path.join(server.mediaDirectory, destinationName),
    { recursive: true, force: false },
  );
}

beforeAll(async () => {
  scenario = await createAccessScenario(server);
  initialDump = await dumpDatabase(server);
  await copyMediaDirectory(scenario.target.lease.id, "backup");
});
beforeEach(() => server.setNow(scenario.now));

function listMissingRows(rowNames: string[]) {
  return rowNames.filter((rowName) => !(rowName in ACCESS_TABLE));
}

function getAnswer({
  status,
  body,
}: Awaited<ReturnType<typeof sendRowRequest>>) {
  if (status >= 400)
    return status === STATUSES_BY_CODE[body.code]
      ? body.code
      : `${body.code} with status ${status}`;
  if (body.items?.length === 0) return EMPTY;
  return body.results?.[0]?.code ?? OK;
}

/** Sends the row's request and undoes it. A write that must not have happened is appended to the answer. */
async function fetchAnswer(
  rowName: string,
  callerName: (typeof CALLER_NAMES)[number],
) {
  const caller = scenario.callers[callerName];
  const answer = getAnswer(
    await sendRowRequest({ ...scenario, caller }, rowName),
  );
  const dump = await dumpDatabase(server);
  if (isDeepStrictEqual(dump, initialDump)) return answer;

  await restoreDatabase(server, initialDump);
  await copyMediaDirectory("backup", scenario.target.lease.id);
  if (answer !== OK) return `${answer}, but the database changed`;
  const foreignLeaseId = scenario.foreign.lease.id;
  const isForeignLeaseChanged =
    rowName.includes("foreign") &&
    !isDeepStrictEqual(
      listLeaseRows(dump, foreignLeaseId),
      listLeaseRows(initialDump, foreignLeaseId),
    );
  return isForeignLeaseChanged ? "ok, but the foreign lease changed" : OK;
}

test.each(Object.entries(ACCESS_TABLE))("%s", async (rowName, cells) => {
  const answers: string[] = [];
  for (const name of CALLER_NAMES)
    answers.push(`${name}: ${await fetchAnswer(rowName, name)}`);

  expect(answers).toEqual(
    CALLER_NAMES.map((name, index) => `${name}: ${cells[index]}`),
  );
});

test("every route has a row", () => {
  expect(listMissingRows([...server.routes, SOCKET_ROUTE])).toEqual([]);
});

test("every mutation has a row", () => {
  const types = mutationSchema.options.map(({ shape }) => shape.type.value);

  expect(listMissingRows(types)).toEqual([]);
});

// A mediaId is not a reference: the phone chooses it, and the upload follows.
test("every record id in a payload has a foreign row", () => {
  const rowNames = mutationSchema.options.flatMap(({ shape }) =>
    Object.keys(shape.payload.shape)
      .filter((field) => /^id$|Id$/.test(field) && field !== "mediaId")
      .map((field) => `${shape.type.value}, foreign ${field}`),
  );

  expect(listMissingRows(rowNames)).toEqual([]);
});
