import { useEffect, useState } from "react";

import type { StorePlan } from "@/adapters/billing";
import { useAdapters } from "@/hooks/use-services";

interface StorePlans {
  /** Null while loading, and empty if the store failed or sells none. */
  storePlans: StorePlan[] | null;
  reloadPlans(): void;
}

export function useStorePlans(): StorePlans {
  const { billing } = useAdapters();
  const [storePlans, setStorePlans] = useState<StorePlan[] | null>(null);
  const isLoading = storePlans === null;

  useEffect(() => {
    if (isLoading)
      billing.getPlans().then(setStorePlans, () => setStorePlans([]));
  }, [billing, isLoading]);

  return { storePlans, reloadPlans: () => setStorePlans(null) };
}
