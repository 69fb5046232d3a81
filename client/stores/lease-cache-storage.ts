import { splitByJsonLength } from "@/lib/json-chunks";
import type { Instant } from "@shared/records/base";
import {
  COLLECTION_NAMES,
  EMPTY_LEASE_RECORDS,
  type CollectionName,
  type LeaseRecords,
} from "@shared/records/collections";

import type { JsonStorage } from "./json-storage";

export const CACHE_KEY_PREFIX = "cache/";

// At 3 UTF-8 bytes a character this stays under 1 MB. Android cannot read a value above 2 MB.
const MAX_CHUNK_LENGTH = 300_000;

/** The server's state of one lease at `version`. */
export interface ConfirmedLease {
  version: number;
  records: LeaseRecords;
  /** When this phone last knew that it was caught up. */
  syncedAt: Instant;
}

interface Manifest {
  version: number;
  syncedAt: Instant;
  chunkKeys: Partial<Record<CollectionName, string[]>>;
}

export interface StoredLease extends Manifest {
  records: LeaseRecords;
}

function getLeasePrefix(leaseId: string): string {
  return `${CACHE_KEY_PREFIX}${leaseId}/`;
}

function getManifestKey(leaseId: string): string {
  return `${getLeasePrefix(leaseId)}manifest`;
}

export async function readStoredLease(
  storage: JsonStorage,
  leaseId: string,
): Promise<StoredLease | null> {
  const manifest = await storage.readValue<Manifest>(getManifestKey(leaseId));
  if (!manifest) return null;

  const records = { ...EMPTY_LEASE_RECORDS };
  for (const [name, keys] of Object.entries(manifest.chunkKeys)) {
    const chunks = await Promise.all(
      keys.map((key) => storage.readValue<unknown[]>(key)),
    );
    if (chunks.includes(null))
      throw new Error(`Cache of lease ${leaseId} lacks a chunk of ${name}`);
    Object.assign(records, { [name]: chunks.flat() });
  }
  return { ...manifest, records };
}

/**
 * Writes changed collections under new keys, which contain `writeId`, and then the manifest that
 * points to them. An interrupted write therefore leaves `previous` intact.
 */
export async function writeStoredLease(
  storage: JsonStorage,
  leaseId: string,
  { version, syncedAt, records }: ConfirmedLease,
  previous: StoredLease | undefined,
  writeId: string,
): Promise<StoredLease> {
  const chunkKeys = { ...previous?.chunkKeys };
  for (const name of COLLECTION_NAMES) {
    if (records[name] === previous?.records[name]) continue;
    const keys: string[] = [];
    for (const chunk of splitByJsonLength<unknown>(
      records[name],
      MAX_CHUNK_LENGTH,
    )) {
      const key = `${getLeasePrefix(leaseId)}${name}/${writeId}/${keys.length}`;
      await storage.writeValue(key, chunk);
      keys.push(key);
    }
    chunkKeys[name] = keys;
  }

  const manifest: Manifest = { version, syncedAt, chunkKeys };
  await storage.writeValue(getManifestKey(leaseId), manifest);
  return { ...manifest, records };
}

export function removeUnreferencedChunks(
  storage: JsonStorage,
  leaseId: string,
  storedLease: StoredLease | undefined,
): Promise<void> {
  return storage.removeValues(getLeasePrefix(leaseId), [
    getManifestKey(leaseId),
    ...Object.values(storedLease?.chunkKeys ?? {}).flat(),
  ]);
}

export function removeStoredLease(
  storage: JsonStorage,
  leaseId: string,
): Promise<void> {
  return storage.removeValues(getLeasePrefix(leaseId));
}
