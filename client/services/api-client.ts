import { create as createAxios, isAxiosError, type AxiosInstance } from "axios";

import type { Adapters } from "@/adapters/adapters";
import type { Unsubscribe } from "@/adapters/lifecycle";
import type { ErrorResponse } from "@shared/api/sync";

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  /** Null after a 401, until the user signs in again. */
  getToken(): string | null;
  subscribeToToken(listener: () => void): Unsubscribe;
  onTokenRejected(): void;
}

export function createApiClient(
  { apiUrl, httpAdapter }: Adapters,
  signal?: AbortSignal,
): AxiosInstance {
  return createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
}

/** Aborting `signal` discards every response that is still in flight. */
export function createAuthenticatedApiClient(
  adapters: Adapters,
  credentials: Credentials,
  signal: AbortSignal,
): AxiosInstance {
  const api = createApiClient(adapters, signal);
  api.interceptors.request.use((config) => {
    config.headers.setAuthorization(`Bearer ${credentials.getToken()}`);
    return config;
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for a previous token must not end the current session.
    const isCurrentToken =
      isAxiosError(error) &&
      error.config?.headers.Authorization ===
        `Bearer ${credentials.getToken()}`;
    if (isCurrentToken && getErrorCode(error) === "unauthenticated")
      credentials.onTokenRejected();
    throw error;
  });
  return api;
}

export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<ErrorResponse | undefined>(error)
    ? error.response?.data?.code
    : undefined;
}

/** Returns the text to show for a failed request that needs a connection. */
export function getErrorMessage(error: unknown): string {
  if (!isAxiosError<ErrorResponse | undefined>(error))
    return "Something went wrong on this phone. Try again.";
  if (!error.response)
    return "This needs a connection. Try again when you have signal.";
  return (
    error.response.data?.message ??
    "The server couldn't do that just now. Try again in a minute."
  );
}
