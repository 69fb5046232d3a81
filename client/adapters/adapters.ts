import type { ComponentType } from "react";
import type { CreateAxiosDefaults } from "axios";

import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { DatePickerProps } from "./date-picker";
import type { Lifecycle } from "./lifecycle";
import type { LocationProvider } from "./location";
import type { SatelliteMapProps } from "./map";
import type { Notifications } from "./notifications";
import type { Photos } from "./photos";
import type { Sharing } from "./sharing";
import type { OpenSocket } from "./socket";
import type { KeyValueStorage, TokenStorage } from "./storage";

export type LegalUrls = Record<"terms" | "privacy", string>;

/** The addresses that differ between builds. */
export interface BuildSettings {
  apiUrl: string;
  legalUrls: LegalUrls;
}

/** Everything that the app takes from its device. An entry point hands these to `createServices`. */
export interface Adapters extends BuildSettings {
  httpAdapter: CreateAxiosDefaults["adapter"];
  openSocket: OpenSocket;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  clock: Clock;
  /** IANA time zone of the phone. */
  timeZone: string;
  createId(): string;
  lifecycle: Lifecycle;
  notifications: Notifications;
  location: LocationProvider;
  photos: Photos;
  sharing: Sharing;
  billing: Billing;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null where there is no imagery, so the plain map is used. */
  SatelliteMap: ComponentType<SatelliteMapProps> | null;
}
