import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

/** Only single-key writes, because `multiSet` is not atomic on iOS. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "removeItem" | "getAllKeys"
>;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
