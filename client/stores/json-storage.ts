import type { KeyValueStorage } from "@/adapters/storage";

/** Raise it, with a migration in `readValue`, when the shape of any stored value changes. */
const FORMAT_VERSION = 1;

interface StoredValue<Value> {
  formatVersion: number;
  value: Value;
}

/** JSON values under one key prefix. */
export interface JsonStorage {
  /** Resolves to null only when `key` is absent; an unreadable value rejects. */
  readValue<Value>(key: string): Promise<Value | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  /** Removes every key that starts with `keyPrefix`, except `retainedKeys`. */
  removeValues(keyPrefix: string, retainedKeys?: string[]): Promise<void>;
  /** Makes later writes reject, so that work still in flight cannot restore cleared data. */
  disableWrites(): void;
}

export function createJsonStorage(
  storage: KeyValueStorage,
  prefix: string,
): JsonStorage {
  let isWritable = true;

  return {
    async readValue<Value>(key: string) {
      const json = await storage.getItem(prefix + key);
      if (json === null) return null;
      const { formatVersion, value } = JSON.parse(json) as StoredValue<Value>;
      if (formatVersion !== FORMAT_VERSION) {
        throw new Error(
          `Storage key "${key}" has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`,
        );
      }
      return value;
    },
    async writeValue(key, value) {
      if (!isWritable)
        throw new Error(
          `Cannot write storage key "${key}": writes are disabled`,
        );
      await storage.setItem(
        prefix + key,
        JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
      );
    },
    async removeValues(keyPrefix, retainedKeys = []) {
      for (const fullKey of await storage.getAllKeys()) {
        if (
          fullKey.startsWith(prefix + keyPrefix) &&
          !retainedKeys.includes(fullKey.slice(prefix.length))
        ) {
          await storage.removeItem(fullKey);
        }
      }
    },
    disableWrites() {
      isWritable = false;
    },
  };
}
