import { randomUUID } from "node:crypto";

import type { StandType } from "@shared/records/stand";

import type { Demo } from "../demo/demo";

/** Adds numbered stands on a spiral that covers the demo property, cycling through `types`. */
export async function addStands(
  demo: Demo,
  standCount: number,
  namePrefix: string,
  types: StandType[],
): Promise<void> {
  const [property] = (await demo.fetchRecords(demo.users.owner)).properties;
  if (!property) throw new Error(`Lease ${demo.lease.id} has no property`);
  for (let index = 0; index < standCount; index++) {
    const radius = 0.008 * Math.sqrt(index / standCount);
    await demo.sendMutation(demo.users.owner, "stand.create", {
      id: randomUUID(),
      propertyId: property.id,
      name: `${namePrefix} ${index + 1}`,
      type: types[index % types.length] ?? "ladder",
      lat: 30.869 + radius * Math.sin(index * 2.4),
      lng: -99.11 + radius * Math.cos(index * 2.4),
    });
  }
}
