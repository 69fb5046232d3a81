import { randomUUID } from "node:crypto";

import sharp from "sharp";

import type { SessionResponse } from "@shared/api/auth";
import type { ChangesResponse, SyncResponse } from "@shared/api/sync";
import type { MutationPayload, MutationType } from "@shared/mutations/mutation";
import type { Instant } from "@shared/records/base";
import {
  EMPTY_LEASE_RECORDS,
  type LeaseRecords,
} from "@shared/records/collections";
import type { User } from "@shared/records/membership";

import { DEMO_PASSWORD, type DemoAccount } from "./accounts";
import { drawScene, type SceneName } from "./photo-scenes/draw-scene";

export interface DemoUser extends User {
  token: string;
  /** The lease that this user's mutations go to. */
  leaseId: string;
}

type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** Each method throws if the server refuses. */
export interface DemoApi {
  signUpUser(account: DemoAccount, leaseId: string): Promise<DemoUser>;
  /** Sends `body` as JSON, or as multipart if it is a `FormData`. */
  sendRequest<Result = void>(
    user: DemoUser | null,
    method: HttpMethod,
    path: string,
    body?: object,
  ): Promise<Result>;
  sendMutation<Type extends MutationType>(
    user: DemoUser,
    type: Type,
    payload: MutationPayload<Type>,
    createdAt?: Instant,
  ): Promise<void>;
  /** Uploads a drawn photo. A record of `user` must already carry `mediaId`. */
  uploadPhoto(
    user: DemoUser,
    mediaId: string,
    sceneName: SceneName,
  ): Promise<void>;
  /** Returns the current working set of the user's lease, as that user sees it. */
  fetchRecords(user: DemoUser): Promise<LeaseRecords>;
}

const jpegCache = new Map<SceneName, Promise<Buffer>>();

function renderScene(sceneName: SceneName): Promise<Buffer> {
  const jpeg =
    jpegCache.get(sceneName) ??
    sharp(Buffer.from(drawScene(sceneName)))
      .jpeg({ quality: 90 })
      .toBuffer();
  jpegCache.set(sceneName, jpeg);
  return jpeg;
}

export function createDemoApi(apiUrl: string): DemoApi {
  const api: DemoApi = {
    async sendRequest(user, method, path, body) {
      const isMultipart = body instanceof FormData;
      const response = await fetch(apiUrl + path, {
        method,
        headers: {
          ...(user && { Authorization: `Bearer ${user.token}` }),
          ...(!isMultipart && { "Content-Type": "application/json" }),
        },
        body: isMultipart ? body : JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok)
        throw new Error(
          `${method} ${path} returned ${response.status}: ${text}`,
        );
      return text ? JSON.parse(text) : undefined;
    },

    async signUpUser({ displayName, email }, leaseId) {
      const { user, token } = await api.sendRequest<SessionResponse>(
        null,
        "POST",
        "/auth/sign-up",
        { displayName, email, password: DEMO_PASSWORD },
      );
      return { ...user, token, leaseId };
    },

    async sendMutation(user, type, payload, createdAt) {
      const sentAt = new Date().toISOString();
      const mutation = {
        clientId: randomUUID(),
        leaseId: user.leaseId,
        type,
        payload,
        createdAt: createdAt ?? sentAt,
      };
      const { results } = await api.sendRequest<SyncResponse>(
        user,
        "POST",
        "/sync",
        { sentAt, mutations: [mutation] },
      );
      const [result] = results;
      if (result?.status === "rejected")
        throw new Error(
          `${type} ${JSON.stringify(payload)} by ${user.email} was rejected with ${result.code}: ${result.reason}`,
        );
    },

    async uploadPhoto(user, mediaId, sceneName) {
      const jpeg = new Uint8Array(await renderScene(sceneName));
      const form = new FormData();
      form.append("leaseId", user.leaseId);
      form.append("mediaId", mediaId);
      form.append("file", new Blob([jpeg], { type: "image/jpeg" }));
      await api.sendRequest(user, "POST", "/media", form);
    },

    async fetchRecords(user) {
      const { records } = await api.sendRequest<ChangesResponse>(
        user,
        "GET",
        `/leases/${user.leaseId}/changes`,
      );
      return { ...EMPTY_LEASE_RECORDS, ...records };
    },
  };
  return api;
}
