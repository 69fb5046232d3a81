import { useRecords } from "@/hooks/use-lease";

import { computeBalances, type Balance } from "./balances";

/** Returns everyone's balances for a manager. The server sends anyone else only their own records. */
export function useBalances(): Balance[] {
  const dues = useRecords("dues");
  const payments = useRecords("payments");
  return computeBalances({ dues, payments });
}
