import type { AxiosInstance } from "axios";

import type { Adapters } from "@/adapters/adapters";
import { createNowStore, type NowStore } from "@/stores/now-store";
import type { SessionResponse } from "@shared/api/auth";

import { createApiClient } from "./api-client";
import {
  createLocationTracker,
  type LocationTracker,
} from "./location-tracker";
import { createSession, type Session } from "./session";

export interface Services extends Session, LocationTracker {
  adapters: Adapters;
  /** For the routes that take no session token. */
  publicApi: AxiosInstance;
  nowStore: NowStore;
  /** Posts `body` to a route that answers with a session, and begins that session. */
  requestSession(path: string, body: object): Promise<void>;
  /** Restores the session and makes one attempt to sync. Needs no mounted screen. */
  syncInBackground(): Promise<void>;
}

/** Builds the services of one app instance. It has no side effects until the session is restored. */
export function createServices(adapters: Adapters): Services {
  const session = createSession(adapters);
  const publicApi = createApiClient(adapters);
  return {
    ...session,
    ...createLocationTracker(adapters),
    adapters,
    publicApi,
    nowStore: createNowStore(adapters),
    async requestSession(path, body) {
      const { data } = await publicApi.post<SessionResponse>(path, body);
      await session.beginSession(data);
    },
    async syncInBackground() {
      await session.restoreSession();
      const { userServices } = session.sessionStore.getState();
      await userServices?.syncNow();
      await userServices?.rescheduleReminders();
      await userServices?.uploadPhotos();
    },
  };
}
