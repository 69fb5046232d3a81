import { zodResolver } from "@hookform/resolvers/zod";
import type { Control, Resolver } from "react-hook-form";
import { z } from "zod";

import { pickChangedFields } from "@/lib/changed-fields";
import { formatCoordinates } from "@/lib/geo";
import { parseCoordinates } from "@/lib/geo-parsing";
import type { MutationPayload } from "@shared/mutations/mutation";
import { createStandSchema } from "@shared/mutations/stand";
import type { Coordinate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";
import {
  standAttributesSchema,
  type StandAttributeChanges,
} from "@shared/records/stand-attributes";
import {
  pickStandAttributes,
  STAND_ATTRIBUTE_NAMES,
} from "@shared/rules/stand-types";

const positionSchema = z.string().transform((text, context) => {
  const result = parseCoordinates(text);
  if ("coordinate" in result) return result.coordinate;
  context.addIssue(result.error);
  return z.NEVER;
});

const standFormSchema = createStandSchema
  .omit({ id: true, lat: true, lng: true })
  .required()
  .extend({
    type: createStandSchema.shape.type
      .nullable()
      .pipe(createStandSchema.shape.type),
    position: positionSchema,
  });

export type StandFormValues = z.input<typeof standFormSchema>;
export type StandFormOutput = z.output<typeof standFormSchema>;
export type StandFormControl = Control<
  StandFormValues,
  unknown,
  StandFormOutput
>;

/** Validates only the `attributes` of the selected `type`. The form retains the others, so a change of `type` is reversible. */
export const resolveStandForm: Resolver<
  StandFormValues,
  unknown,
  StandFormOutput
> = (values, context, options) => {
  const attributes = values.type
    ? pickStandAttributes(values.type, values.attributes)
    : {};
  return zodResolver(standFormSchema)(
    { ...values, attributes },
    context,
    options,
  );
};

function buildNullAttributes(
  names: string[] = Object.keys(standAttributesSchema.shape),
): StandAttributeChanges {
  return Object.fromEntries(names.map((name) => [name, null]));
}

export function buildNewStandValues(
  propertyId: string,
  position: Coordinate | undefined,
): StandFormValues {
  return {
    propertyId,
    type: null,
    name: "",
    position: position ? formatCoordinates(position) : "",
    notes: "",
    reservable: false,
    attributes: buildNullAttributes(),
  };
}

export function buildStandValues(stand: Stand): StandFormValues {
  const { propertyId, type, name, notes, reservable } = stand;
  return {
    propertyId,
    type,
    name,
    position: formatCoordinates(stand),
    notes,
    reservable,
    attributes: { ...buildNullAttributes(), ...stand.attributes },
  };
}

/** Returns only what differs from `stand`. Latitude and longitude change together. */
export function buildStandChanges(
  stand: Stand,
  { position, attributes, ...fields }: StandFormOutput,
): Omit<MutationPayload<"stand.update">, "id"> {
  const nullAttributes = buildNullAttributes(
    STAND_ATTRIBUTE_NAMES[fields.type],
  );
  const changedAttributes = pickChangedFields(
    { ...nullAttributes, ...attributes },
    { ...nullAttributes, ...stand.attributes },
  );
  return {
    ...pickChangedFields(fields, stand),
    ...(formatCoordinates(position) !== formatCoordinates(stand) && position),
    ...(Object.keys(changedAttributes).length > 0 && {
      attributes: changedAttributes,
    }),
  };
}
