import { useRef, useState } from "react";

import { getErrorMessage } from "@/services/api-client";
import type { Page } from "@shared/api/sync";

import { useLeaseId, useUserServices } from "./use-services";

export interface HistoryPages<Item> {
  /** Newest first. Empty until `loadNextPage` is first called. */
  items: Item[];
  hasNextPage: boolean;
  isLoading: boolean;
  errorMessage: string | null;
  loadNextPage(): Promise<void>;
}

/**
 * Pages `GET /leases/:id/<resource>`, from `params.cursor` if it is set.
 * To change `resource` or `params`, remount the caller with a `key`.
 */
export function useHistoryPages<Item>(
  resource: string,
  params: Record<string, string | undefined> = {},
): HistoryPages<Item> {
  const leaseId = useLeaseId();
  const { api } = useUserServices();
  const [pages, setPages] = useState<Page<Item>[]>([]);
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A list can report its end twice before the next render.
  const isRequestInFlight = useRef(false);
  const cursor = pages.at(-1)?.nextCursor;

  async function loadNextPage(): Promise<void> {
    if (isRequestInFlight.current || cursor === null) return;
    isRequestInFlight.current = true;
    setIsLoading(true);
    setErrorMessage(null);
    // The React Compiler skips a hook with `??` inside `try`.
    const pageParams = { ...params, cursor: cursor ?? params.cursor };
    try {
      const { data } = await api.get<Page<Item>>(
        `/leases/${leaseId}/${resource}`,
        { params: pageParams },
      );
      setPages([...pages, data]);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsLoading(false);
    isRequestInFlight.current = false;
  }

  return {
    items: pages.flatMap((page) => page.items),
    hasNextPage: cursor !== null,
    isLoading,
    errorMessage,
    loadNextPage,
  };
}
