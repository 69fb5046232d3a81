import { randomUUID } from "node:crypto";

import {
  getSnapshot,
  sendAcceptedMutation,
  sendMutation,
} from "../fixtures/test-api";
import { createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();

function createPolygon(vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return {
      lat: 30.75 + 0.01 * Math.sin(angle),
      lng: -99.23 + 0.01 * Math.cos(angle),
    };
  });
}

const [east, north, west, south] = createPolygon(4);

test.each([3, 500])(
  "a boundary of %d vertices reaches a member",
  async (vertexCount) => {
    const { lease, manager, member, property } = await createTestLease(server);
    const boundary = createPolygon(vertexCount);

    await sendAcceptedMutation(manager, lease.id, "property.update", {
      id: property.id,
      boundary,
    });

    const { records } = await getSnapshot(member, lease.id);
    expect(records.properties).toMatchObject([{ boundary }]);
  },
);

test.each([
  ["A boundary needs at least three corners.", [east, north]],
  ["A boundary can have at most 500 corners.", createPolygon(501)],
  [
    "The boundary crosses itself. Move or undo a corner.",
    [east, west, north, south],
  ],
  ["Latitude must be from -90 to 90.", [east, west, { lat: 91, lng: -99.23 }]],
])("rejects a boundary with %j", async (reason, boundary) => {
  const { lease, manager, property } = await createTestLease(server);

  const result = await sendMutation(manager, lease.id, "property.update", {
    id: property.id,
    boundary,
  });

  expect(result).toMatchObject({ status: "rejected", reason });
});

test("renaming a property keeps its boundary", async () => {
  const { lease, manager, property } = await createTestLease(server);
  const boundary = createPolygon(4);
  await sendAcceptedMutation(manager, lease.id, "property.update", {
    id: property.id,
    boundary,
  });

  await sendAcceptedMutation(manager, lease.id, "property.update", {
    id: property.id,
    name: "Home Place",
  });

  const { records } = await getSnapshot(manager, lease.id);
  expect(records.properties).toMatchObject([{ name: "Home Place", boundary }]);
});

test.each([
  ["trial", { code: "property_limit_reached" }],
  ["camp", { code: "property_limit_reached" }],
  ["club", { code: "property_limit_reached" }],
  ["ranch", { status: "accepted" }],
] as const)(
  "a second property on the %s plan gets %j",
  async (plan, expected) => {
    const { lease, manager } = await createTestLease(server, { plan });

    const result = await sendMutation(manager, lease.id, "property.create", {
      id: randomUUID(),
      name: "River Tract",
    });

    expect(result).toMatchObject(expected);
  },
);
