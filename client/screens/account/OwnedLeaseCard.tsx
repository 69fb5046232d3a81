import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useServices, useSession } from "@/hooks/use-services";
import { useStackNavigation } from "@/navigation/stack";
import type { Lease } from "@shared/records/lease";

interface OwnedLeaseCardProps {
  lease: Lease;
}

/** Links to ownership transfer and deletion, whose screens are registered only while `lease` is active. */
export function OwnedLeaseCard({ lease }: OwnedLeaseCardProps): ReactElement {
  const navigation = useStackNavigation();
  const { updateAccount } = useServices();
  const isOpen = useSession(
    (session) => session.account?.activeLeaseId === lease.id,
  );

  return (
    <Card>
      <AppText variant="heading">{lease.name}</AppText>
      <AppText variant="small" tone="secondary">
        To keep it going, pick another manager under Members and tap Hand over
        ownership. Or delete it from the Lease tab.
      </AppText>
      {isOpen ? (
        <>
          <Button
            label="Pick a new owner"
            icon="people"
            onPress={() => navigation.navigate("Members")}
          />
          <Button
            label="Delete lease"
            icon="trash"
            variant="dangerTint"
            onPress={() => navigation.navigate("DeleteLease")}
          />
        </>
      ) : (
        <Button
          label="Open lease"
          aria-label={`Open lease ${lease.name}`}
          variant="secondary"
          onPress={() => updateAccount({ activeLeaseId: lease.id })}
        />
      )}
    </Card>
  );
}
