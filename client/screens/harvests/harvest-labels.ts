import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import { formatCount } from "@shared/lib/number-format";
import type {
  Harvest,
  HarvestFlag,
  HarvestRule,
  Sex,
  Species,
} from "@shared/records/harvest";
import type { Animal } from "@shared/rules/harvest-flags";

export const SPECIES_LABELS: Record<Species, string> = {
  whitetail: "Whitetail",
  mule: "Mule deer",
  hog: "Hog",
  turkey: "Turkey",
  other: "Other",
};

export const SEX_LABELS: Record<Species, Record<Sex, string>> = {
  whitetail: { m: "Buck", f: "Doe" },
  mule: { m: "Buck", f: "Doe" },
  hog: { m: "Boar", f: "Sow" },
  turkey: { m: "Gobbler", f: "Hen" },
  other: { m: "Male", f: "Female" },
};

const ANIMAL_LABELS: Record<Species, Record<Sex, string>> = {
  whitetail: { m: "Whitetail buck", f: "Whitetail doe" },
  mule: { m: "Mule deer buck", f: "Mule deer doe" },
  hog: { m: "Wild boar", f: "Wild sow" },
  turkey: { m: "Gobbler", f: "Turkey hen" },
  other: { m: "Other game, male", f: "Other game, female" },
};

const FLAG_LABELS: Record<HarvestFlag, string> = {
  "below minimum": "Below minimum",
  "over doe quota": "Over doe quota",
};

export const REVIEW_STATUS_STYLES: Record<
  Exclude<Harvest["reviewStatus"], "none">,
  { label: string; tone: Tone; icon: IconName }
> = {
  flagged: { label: "Waiting for review", tone: "warning", icon: "flag" },
  approved: { label: "Approved", tone: "success", icon: "checkmark-circle" },
  upheld: { label: "Flag upheld", tone: "danger", icon: "flag" },
};

/** Returns "Whitetail doe" or "8-point whitetail buck". */
export function formatHarvestTitle({
  species,
  sex,
  points,
}: Animal & Pick<Harvest, "points">): string {
  const label = ANIMAL_LABELS[species][sex];
  return points ? `${points}-point ${label.toLowerCase()}` : label;
}

export function formatFlags(flags: HarvestFlag[]): string {
  return flags.map((flag) => FLAG_LABELS[flag]).join(", ");
}

/** Returns "8-point minimum · 2 does per member", or an empty string if no rule is set. */
export function formatHarvestRule(rule: HarvestRule | undefined): string {
  if (!rule) return "";
  const { minPoints, doeQuotaPerMember } = rule;
  return [
    minPoints && `${minPoints}-point minimum`,
    doeQuotaPerMember !== null &&
      `${formatCount(doeQuotaPerMember, "doe")} per member`,
  ]
    .filter(Boolean)
    .join(" · ");
}
