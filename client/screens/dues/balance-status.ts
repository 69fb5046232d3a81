import type { StatusLabel } from "@/components/Badge";
import { formatMoney } from "@shared/lib/number-format";

import { getBalanceCents, type Amounts } from "./balances";

export function getBalanceStatus(amounts: Amounts): StatusLabel {
  const balanceCents = getBalanceCents(amounts);
  if (balanceCents > 0)
    return { label: `${formatMoney(balanceCents)} due`, tone: "warning" };
  if (balanceCents < 0)
    return { label: `${formatMoney(-balanceCents)} credit`, tone: "info" };
  return amounts.owedCents === 0
    ? { label: "Nothing due", tone: "neutral" }
    : { label: "Paid in full", tone: "success" };
}
