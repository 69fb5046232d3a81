import { parse as parseUuid, v5 as createUuidV5 } from "uuid";

const STANDBOARD_NAMESPACE = parseUuid("6f0c1f0e-8a52-4f6b-9d57-3c1b7a2e94d8");

/** Returns the UUID v5 of `key`, so that every phone and the server derive the same id. */
export function deriveId(key: string): string {
  return createUuidV5(key, STANDBOARD_NAMESPACE);
}
