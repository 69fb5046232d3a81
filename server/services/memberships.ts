import { deriveId } from "@shared/lib/derived-id";
import type { Membership, User } from "@shared/records/membership";

export function buildMembership(
  user: User,
  fields: Pick<Membership, "leaseId" | "role" | "joinedAt">,
): Membership {
  return {
    ...fields,
    id: deriveId(`membership/${fields.leaseId}/${user.id}`),
    userId: user.id,
    status: "active",
    removedAt: null,
    displayName: user.displayName,
    email: user.email,
    phone: user.phone,
    emergencyContactName: user.emergencyContactName,
    emergencyContactPhone: user.emergencyContactPhone,
    blockedUserIds: [],
  };
}
