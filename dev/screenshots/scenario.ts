import type { Page } from "@playwright/test";

import type { SetOffline } from "../browser/network";
import type { PhoneOptions } from "../browser/phone";
import type { DemoLogin } from "../demo/accounts";
import type { Demo } from "../demo/demo";

interface ScenarioTools {
  /** Writes as any demo user. The next scenario still starts from the original data. */
  demo: Demo;
  setOffline: SetOffline;
}

/** Each file in `scenarios/` exports a list of these as `scenarios`. */
export interface Scenario extends Pick<PhoneOptions, "permissions"> {
  /** In kebab-case; it becomes the file name. */
  name: string;
  /** `open` starts on this account's Who's In tab, or on the sign-in screen if it is null. */
  login: DemoLogin | null;
  /** Navigates to the state to capture, and waits until it is visible. */
  open(page: Page, tools: ScenarioTools): Promise<void>;
}
