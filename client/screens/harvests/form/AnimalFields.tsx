import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { Columns } from "@/components/Columns";
import { ChoiceField } from "@/components/form/ChoiceField";
import { NumberField } from "@/components/form/NumberField";
import { SEX_LABELS, SPECIES_LABELS } from "@/screens/harvests/harvest-labels";
import { SEXES, SPECIES } from "@shared/records/harvest";
import { isBuck, isWhitetailBuck } from "@shared/rules/harvest-flags";

import type { HarvestFormValues } from "./harvest-form";

const SPECIES_OPTIONS = SPECIES.map((species) => ({
  value: species,
  label: SPECIES_LABELS[species],
}));

export function AnimalFields({
  control,
}: {
  control: Control<HarvestFormValues>;
}): ReactElement {
  const [species, sex] = useWatch({ control, name: ["species", "sex"] });
  const animal = { species, sex };

  return (
    <>
      <ChoiceField
        control={control}
        name="species"
        label="Species"
        options={SPECIES_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="sex"
        label="Sex"
        options={SEXES.map((value) => ({
          value,
          label: SEX_LABELS[species][value],
        }))}
      />
      {isBuck(animal) && (
        <Columns>
          <NumberField
            control={control}
            name="points"
            label="Points"
            keypad="integer"
            placeholder={isWhitetailBuck(animal) ? "Both sides" : "Optional"}
          />
          <NumberField
            control={control}
            name="spreadIn"
            label="Spread"
            unit="in"
            keypad="fraction"
            placeholder="Optional"
          />
        </Columns>
      )}
    </>
  );
}
