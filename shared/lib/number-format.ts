const numberFormat = new Intl.NumberFormat("en-US");

/** 1200.5 → "1,200.5" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** (1, "seat") → "1 seat"; (2, "seat") → "2 seats" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** 30000 → "$300"; 120050 → "$1,200.50"; -500 → "-$5" */
export function formatMoney(amountCents: number): string {
  if (amountCents < 0) return `-${formatMoney(-amountCents)}`;
  const dollars = formatNumber(Math.floor(amountCents / 100));
  const cents = String(amountCents % 100).padStart(2, "0");
  return cents === "00" ? `$${dollars}` : `$${dollars}.${cents}`;
}

export function formatPounds(weightLbs: number): string {
  return `${formatNumber(weightLbs)} lb`;
}
