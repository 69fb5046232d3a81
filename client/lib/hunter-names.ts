/** "Dale Walker" → "Dale" */
export function getFirstName(displayName: string): string {
  return displayName.split(" ")[0] ?? displayName;
}

/** Returns "Dale is in", "Dale and Ray are in" or "Dale, Ray and Tess are in". */
export function describeOccupants(names: string[]): string {
  if (names.length === 1) return `${names[0]} is in`;
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)} are in`;
}
