import type { Lease } from "@shared/records/lease";

import type { DemoLogin } from "./accounts";
import type { DemoApi, DemoUser } from "./demo-api";
import type { DemoStandName } from "./stand-list";

/** What a feature's seed function receives: the demo lease with its people and stands. */
export interface Demo extends DemoApi {
  lease: Lease;
  users: Record<DemoLogin, DemoUser>;
  getStandId(name: DemoStandName): string;
}
