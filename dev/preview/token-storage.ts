import type { TokenStorage } from "@/adapters/storage";

const TOKEN_KEY = "session-token";

export const previewTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
