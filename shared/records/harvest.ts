import type {
  DeletableRecord,
  Instant,
  LeaseScopedRecord,
  LocalDate,
  PhotoFields,
} from "./base";

export const SPECIES = ["whitetail", "mule", "hog", "turkey", "other"] as const;
export type Species = (typeof SPECIES)[number];

export const SEXES = ["m", "f"] as const;
export type Sex = (typeof SEXES)[number];

export type HarvestFlag = "below minimum" | "over doe quota";

export type ReviewDecision = "approved" | "upheld";

export interface Harvest extends DeletableRecord, PhotoFields {
  userId: string;
  species: Species;
  sex: Sex;
  points: number | null;
  spreadIn: number | null;
  weightLb: number | null;
  standId: string | null;
  date: LocalDate;
  tagNumber: string;
  flags: HarvestFlag[];
  reviewStatus: "none" | "flagged" | ReviewDecision;
  /** Only the hunter and managers receive it. */
  reviewNote: string;
  createdAt: Instant;
}

/** At most one per lease; its `id` equals `leaseId`. A lease without one has no harvest rules. */
export interface HarvestRule extends LeaseScopedRecord {
  minPoints: number | null;
  doeQuotaPerMember: number | null;
}
