/** An ISO 8601 instant in UTC with milliseconds. Two of them compare correctly as strings. */
export type Instant = string;

/** A calendar date as `YYYY-MM-DD`, in the lease's time zone. */
export type LocalDate = string;

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface LeaseScopedRecord {
  id: string;
  leaseId: string;
}

/** The server keeps a deleted record as a tombstone; phones receive only its id. */
export interface DeletableRecord extends LeaseScopedRecord {
  isDeleted: boolean;
}

/** `photoUrl` stays null until the upload of `mediaId` completes. */
export interface PhotoFields {
  mediaId: string | null;
  photoUrl: string | null;
}
