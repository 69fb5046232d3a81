import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { sendAcceptedMutation, sendRequest } from "../fixtures/test-api";
import { createJpeg } from "../fixtures/test-images";
import { createTestLease } from "../fixtures/test-lease";
import { buildPhotoForm } from "../fixtures/test-photo-form";
import { setUpTestServer } from "../fixtures/test-server";
import { openLeaseSocket } from "../fixtures/test-socket";
import {
  createVariantArbitrary,
  EDGE_CASE_VALUES,
  FUZZ_PARAMETERS,
  listEdgeCaseVariants,
} from "./malformed-input";
import { encodeUrlValue, INPUT_BUILDERS, sendInput } from "./route-inputs";

const server = setUpTestServer();
const ROUTES = Object.keys(INPUT_BUILDERS);

function expectNoServerError<Input>(
  arbitrary: fc.Arbitrary<Input>,
  sendValue: (input: Input) => Promise<{ status: number }>,
  examples: Input[] = [],
) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (input) => {
      expect((await sendValue(input)).status).toBeLessThan(500);
    }),
    {
      ...FUZZ_PARAMETERS,
      examples: examples.map((example): [Input] => [example]),
      numRuns: FUZZ_PARAMETERS.numRuns + examples.length,
    },
  );
}

test("INPUT_BUILDERS has a row for every route", () => {
  expect(ROUTES.toSorted()).toEqual(server.routes.toSorted());
});

test.each(ROUTES)(
  "no field value makes %s answer with a 5xx",
  async (route) => {
    const testLease = await createTestLease(server);
    // One instance would reach its per-address limit and answer the later /auth routes with 429 only.
    const { url, close } = await server.startInstance();
    const caller = { ...testLease.manager, url };
    const validInput = INPUT_BUILDERS[route]!(testLease);

    await expectNoServerError<object>(
      createVariantArbitrary(validInput),
      (input) => sendInput(caller, testLease.lease.id, route, input),
      listEdgeCaseVariants(validInput),
    ).finally(close);
  },
);

test.each(["/sync", "/media"])(
  "no body or encoding makes POST %s answer with a 5xx",
  async (path) => {
    const { manager } = await createTestLease(server);
    const requestArbitrary = fc.record({
      body: fc.oneof(
        fc.uint8Array().map((bytes) => Buffer.from(bytes)),
        fc.json().map((json) => Buffer.from(json.slice(0, -1))),
        fc
          .constantFrom(
            "",
            "null",
            "[]",
            "{",
            '{"sentAt":1e999}',
            "--x\r\n\r\n",
            "[".repeat(100_000) + "]".repeat(100_000),
          )
          .map((text) => Buffer.from(text)),
      ),
      headers: fc.record({
        "Content-Type": fc.constantFrom(
          "application/json",
          "application/json; charset=utf-16",
          "application/json; charset=x",
          "application/json; =",
          "multipart/form-data",
          "multipart/form-data; boundary=x",
          ";",
        ),
        "Content-Encoding": fc.constantFrom(
          "identity",
          "identity",
          "gzip",
          "br",
          "x",
        ),
      }),
    });

    await expectNoServerError(requestArbitrary, ({ body, headers }) =>
      sendRequest(manager, "POST", path, body, headers),
    );
  },
);

test("no path or query string causes a 5xx", async () => {
  const { lease, manager } = await createTestLease(server);
  const suffixes = [
    "%",
    "%ED%A0%80",
    "%C0%AF",
    "?cursor=%",
    "?cursor=a&cursor=b",
    "?cursor[a]=b",
  ];
  const examples = suffixes.flatMap((suffix) => [
    `/${suffix}/messages`,
    `/${lease.id}/messages${suffix}`,
  ]);

  await expectNoServerError(
    fc.webPath(),
    (path) => sendRequest(manager, "GET", `/leases${path}`),
    examples,
  );
});

test("no bearer token causes a 5xx", async () => {
  await expectNoServerError(fc.string(), (token) =>
    sendRequest({ url: server.url, token }, "GET", "/leases"),
  );
});

test("no damaged JPEG causes a 5xx", async () => {
  const { lease, manager } = await createTestLease(server);
  const jpeg = await createJpeg();
  const fileArbitrary = fc.oneof(
    fc.nat(jpeg.length).map((length) => jpeg.subarray(0, length)),
    fc
      .tuple(fc.nat(jpeg.length - 1), fc.nat(255))
      .map(([index, byte]) => jpeg.with(index, byte)),
  );

  await expectNoServerError(fileArbitrary, async (file) => {
    const mediaId = randomUUID();
    await sendAcceptedMutation(manager, lease.id, "message.create", {
      id: randomUUID(),
      channel: "camp",
      text: "",
      mediaId,
    });
    const form = buildPhotoForm({ leaseId: lease.id, mediaId }, file);
    return sendRequest(manager, "POST", "/media", form);
  });
});

test("a socket with a malformed lease id is refused with a 404", async () => {
  const { manager } = await createTestLease(server);

  for (const leaseId of EDGE_CASE_VALUES.map(encodeUrlValue))
    await expect(openLeaseSocket(manager, leaseId)).rejects.toThrow(
      "Unexpected server response: 404",
    );
});
