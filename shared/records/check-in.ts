import type { Instant, LeaseScopedRecord } from "./base";

export interface CheckIn extends LeaseScopedRecord {
  standId: string;
  userId: string;
  inAt: Instant;
  outAt: Instant | null;
  /** The "Back by" time. */
  expectedOutAt: Instant | null;
  note: string;
  /** Id of the user who closed the check-in. */
  closedBy: string | null;
  /** `clientId` of the mutation that created the check-in. Null for every viewer but the hunter. */
  clientId: string | null;
  /** The phone that created the check-in. One phone's check-ins apply in queue order. Null like `clientId`. */
  deviceId: string | null;
}
