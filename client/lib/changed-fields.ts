/** Returns the fields of `values` that differ from `original`, so that two managers' offline edits merge. */
export function pickChangedFields<Values extends object>(
  values: Values,
  original: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(original[name]))
      changedFields[name] = values[name];
  }
  return changedFields;
}
