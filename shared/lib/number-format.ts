const numberFormat = new Intl.NumberFormat("en-US");

/** 1200.5 → "1,200.5" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** (1, "seat") → "1 seat"; (2, "seat") → "2 seats" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}
