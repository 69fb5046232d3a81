import { createContext, use, type Context } from "react";
import { useStore } from "zustand";

import type { Adapters } from "@/adapters/adapters";
import type { Services } from "@/services/create-services";
import type { SessionState } from "@/services/session";
import type { UserServices } from "@/services/user-services";

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);
export const LeaseIdContext = createContext<string | null>(null);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (value === null)
    throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

export function useSession<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useServices().sessionStore, selector);
}

/** Available on every screen after sign-in. */
export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, "UserServicesContext");
}

/** Available on every screen inside a lease. */
export function useLeaseId(): string {
  return useRequiredContext(LeaseIdContext, "LeaseIdContext");
}
