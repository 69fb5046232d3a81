import type { Instant } from "@shared/records/base";
import type { Channel } from "@shared/records/message";

/** What one phone remembers about a lease and never sends. */
export interface LeasePreferences {
  /** `receivedAt` of the newest message read in each channel. */
  lastReadAt?: Partial<Record<Channel, Instant>>;
  /** The unsent text in each channel's composer. */
  draftTexts?: Partial<Record<Channel, string>>;
  /** Other hunters' check-ins that this phone notifies about when they become overdue. */
  watchedCheckInIds?: string[];
  selectedPropertyId?: string;
  isPlainMapPreferred?: boolean;
  isExactAlarmBannerDismissed?: boolean;
}

/** Keyed by lease id. */
export type PreferencesState = Record<string, LeasePreferences>;
