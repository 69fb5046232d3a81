import {
  COLLECTION_NAMES,
  type LeaseRecords,
  type RecordSet,
  type RemovedIds,
} from "@shared/records/collections";

interface IdentifiedRecord {
  id: string;
  isDeleted?: boolean;
}

/** Replaces records by id and appends new ones. An untouched collection keeps its identity. */
export function mergeRecords<Base extends RecordSet>(
  base: Base,
  changes: RecordSet,
): Base {
  const merged = { ...base };
  for (const name of COLLECTION_NAMES) {
    const changedRecords = changes[name] ?? [];
    if (changedRecords.length === 0) continue;
    const recordsById = new Map<string, IdentifiedRecord>();
    for (const record of base[name] ?? []) recordsById.set(record.id, record);
    for (const record of changedRecords) recordsById.set(record.id, record);
    Object.assign(merged, { [name]: [...recordsById.values()] });
  }
  return merged;
}

/** Drops the records in `removedIds`. An untouched collection keeps its identity. */
export function removeRecords(
  base: LeaseRecords,
  removedIds: RemovedIds,
): LeaseRecords {
  const remaining = { ...base };
  for (const name of COLLECTION_NAMES) {
    const ids = new Set(removedIds[name]);
    if (ids.size === 0) continue;
    Object.assign(remaining, {
      [name]: base[name].filter((record) => !ids.has(record.id)),
    });
  }
  return remaining;
}

export function listTombstoneIds(records: RecordSet): RemovedIds {
  const removedIds: RemovedIds = {};
  for (const name of COLLECTION_NAMES) {
    const collection: IdentifiedRecord[] = records[name] ?? [];
    removedIds[name] = collection
      .filter((record) => record.isDeleted)
      .map((record) => record.id);
  }
  return removedIds;
}
