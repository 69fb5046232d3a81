import { useState } from "react";

import { useLeaseId, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { getErrorMessage } from "@/services/api-client";
import type { Role } from "@shared/records/membership";

interface InviteRequests {
  isBusy: boolean;
  createInvite(role: Role): Promise<void>;
  revokeInvite(inviteId: string): Promise<void>;
}

/** Invites bypass the mutation queue, because only the server can issue a code or stop one working. */
export function useInviteRequests(): InviteRequests {
  const invitesPath = `/leases/${useLeaseId()}/invites`;
  const { api, syncNow } = useUserServices();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function trackRequest(
    request: Promise<unknown>,
    successMessage: string,
  ): Promise<void> {
    setIsBusy(true);
    try {
      await request;
      // The socket may be down even though the request succeeded.
      await syncNow();
      showToast({ message: successMessage });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: "danger" });
    }
    setIsBusy(false);
  }

  return {
    isBusy,
    createInvite: (role) =>
      trackRequest(api.post(invitesPath, { role }), "Code created"),
    revokeInvite: (inviteId) =>
      trackRequest(api.delete(`${invitesPath}/${inviteId}`), "Code revoked"),
  };
}
