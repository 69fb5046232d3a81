import type { Role } from "@shared/records/membership";

import type { Tone } from "./theme";

export const ROLE_BADGES: Record<Role, { label: string; tone: Tone }> = {
  manager: { label: "Manager", tone: "success" },
  member: { label: "Member", tone: "neutral" },
  guest: { label: "Guest", tone: "info" },
};
