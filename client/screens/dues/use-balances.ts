import { useRecords } from "@/hooks/use-lease";
import { memoizeByIdentity } from "@/lib/memoize";
import type { Dues, Payment } from "@shared/records/dues";

import { computeBalances, type Balance } from "./balances";

// Ten seasons hold thousands of payments, so the Lease tab and every Dues screen share one result.
const getBalances = memoizeByIdentity((dues: Dues[], payments: Payment[]) =>
  computeBalances({ dues, payments }),
);

/** Returns everyone's balances for a manager. The server sends anyone else only their own records. */
export function useBalances(): Balance[] {
  const dues = useRecords("dues");
  const payments = useRecords("payments");
  return getBalances(dues, payments);
}
