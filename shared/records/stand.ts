import type { Coordinate, LeaseScopedRecord } from "./base";
import type { StandAttributes } from "./stand-attributes";

export const STAND_TYPES = [
  "ladder",
  "box",
  "tower",
  "ground",
  "feeder",
  "camera",
  "gate",
  "camp",
] as const;
export type StandType = (typeof STAND_TYPES)[number];

export interface Stand extends LeaseScopedRecord, Coordinate {
  propertyId: string;
  name: string;
  type: StandType;
  notes: string;
  reservable: boolean;
  /** Holds only the keys that `STAND_ATTRIBUTE_NAMES[type]` lists. */
  attributes: StandAttributes;
  isArchived: boolean;
}
