import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { useUserServices } from "@/hooks/use-services";
import type { ScreenProps } from "@/navigation/stack";
import { formatCount } from "@shared/lib/number-format";
import type { Lease } from "@shared/records/lease";

import { DeleteAccountForm } from "./DeleteAccountForm";
import { OwnedLeaseCard } from "./OwnedLeaseCard";

function useOwnedLeases(): Lease[] {
  const { identity, leaseListStore, leaseViewStore } = useUserServices();
  const views = useStore(leaseViewStore);
  const leaseListItems = useStore(leaseListStore) ?? [];
  return leaseListItems
    .map((item) => views[item.id]?.lease ?? item)
    .filter(({ ownerId }) => ownerId === identity.userId);
}

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<"DeleteAccount">): ReactElement {
  const ownedLeases = useOwnedLeases();

  return (
    <ScreenLayout
      title="Delete account"
      subtitle="Needs a connection"
      onBack={navigation.goBack}
    >
      {ownedLeases.length === 0 ? (
        <DeleteAccountForm />
      ) : (
        <ScrollContent>
          <Banner
            tone="warning"
            title={`You own ${formatCount(ownedLeases.length, "lease")}`}
            message="A lease needs an owner. Hand it over or delete it, then come back to delete your account."
          />
          {ownedLeases.map((lease) => (
            <OwnedLeaseCard key={lease.id} lease={lease} />
          ))}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
