import type { Coordinate } from "@shared/records/base";

import type { Demo } from "./demo";
import { DEMO_STANDS, type DemoStandName } from "./stand-list";

/** Where an emulated phone stands: 20 yards inside County Road Gate. */
export const DEMO_POSITION: Coordinate = { lat: 30.86193, lng: -99.11508 };

const BOUNDARY: Coordinate[] = [
  { lat: 30.8768, lng: -99.1186 },
  { lat: 30.8779, lng: -99.1077 },
  { lat: 30.8738, lng: -99.1017 },
  { lat: 30.8616, lng: -99.1009 },
  { lat: 30.8604, lng: -99.1091 },
  { lat: 30.8618, lng: -99.1191 },
];

export async function seedStands(demo: Demo): Promise<void> {
  const { owner } = demo.users;
  const [property] = (await demo.fetchRecords(owner)).properties;
  if (!property) throw new Error(`Lease ${demo.lease.id} has no property`);

  await demo.sendMutation(owner, "property.update", {
    id: property.id,
    name: "Home Place",
    boundary: BOUNDARY,
  });
  for (const name of Object.keys(DEMO_STANDS) as DemoStandName[]) {
    await demo.sendMutation(owner, "stand.create", {
      ...DEMO_STANDS[name],
      id: demo.getStandId(name),
      propertyId: property.id,
      name,
    });
  }
}
