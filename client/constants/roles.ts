import type { StatusLabel } from "@/components/Badge";
import type { Role } from "@shared/records/membership";

export const ROLE_BADGES: Record<Role, StatusLabel> = {
  manager: { label: "Manager", tone: "success" },
  member: { label: "Member", tone: "neutral" },
  guest: { label: "Guest", tone: "info" },
};
