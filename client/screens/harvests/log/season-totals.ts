import { formatCount } from "@shared/lib/number-format";
import { SEXES, SPECIES, type Species } from "@shared/records/harvest";
import type { Animal } from "@shared/rules/harvest-flags";

import { SEX_LABELS } from "../harvest-labels";

interface SpeciesTotal {
  species: Species;
  /** Such as "2 bucks · 1 doe". */
  summary: string;
}

function formatSexCounts(animals: Animal[], species: Species): string {
  return SEXES.flatMap((sex) => {
    const count = animals.filter(
      (animal) => animal.species === species && animal.sex === sex,
    ).length;
    return count > 0
      ? formatCount(count, SEX_LABELS[species][sex].toLowerCase())
      : [];
  }).join(" · ");
}

/** Returns one tally for each species in `animals`. */
export function listSpeciesTotals(animals: Animal[]): SpeciesTotal[] {
  return SPECIES.map((species) => ({
    species,
    summary: formatSexCounts(animals, species),
  })).filter(({ summary }) => summary !== "");
}
