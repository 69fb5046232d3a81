import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { HeroCard } from "@/components/HeroCard";
import { LoadingState } from "@/components/LoadingState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionHeader } from "@/components/SectionHeader";
import { useSession, useUserServices } from "@/hooks/use-services";
import type { ScreenProps } from "@/navigation/stack";
import { NoticeBanner } from "@/screens/common/NoticeBanner";
import { getErrorMessage } from "@/services/api-client";

import { LeaseRow } from "./LeaseRow";

function LeaseList(): ReactElement {
  const { leaseListStore, refreshLeases } = useUserServices();
  const leases = useStore(leaseListStore);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (errorMessage === null)
      refreshLeases().catch((error: unknown) =>
        setErrorMessage(getErrorMessage(error)),
      );
  }, [refreshLeases, errorMessage]);

  if (!leases && errorMessage) {
    return (
      <EmptyState
        illustration="no-signal"
        title="Couldn't load your leases"
        message={errorMessage}
        action={{ label: "Try again", onPress: () => setErrorMessage(null) }}
      />
    );
  }
  if (!leases) return <LoadingState label="Loading your leases" />;
  if (leases.length === 0) {
    return (
      <EmptyState
        illustration="woods"
        title="No leases yet"
        message="Ask your lease manager for an invite code, or create your own lease."
      />
    );
  }
  return (
    <>
      <SectionHeader title="Your leases" />
      {leases.map((lease) => (
        <LeaseRow key={lease.id} item={lease} />
      ))}
    </>
  );
}

export function LeasePickerScreen({
  navigation,
}: ScreenProps<"LeasePicker">): ReactElement {
  const displayName = useSession(
    (session) => session.account?.user.displayName ?? "",
  );
  return (
    <ScreenLayout
      title="Standboard"
      subtitle="Choose a lease"
      action={{
        icon: "person",
        label: "Account",
        onPress: () => navigation.navigate("Account"),
      }}
    >
      <ScrollContent>
        <NoticeBanner />
        <HeroCard
          label="Welcome"
          title={displayName}
          maxTitleLineCount={2}
          leading={<Avatar name={displayName} size="large" />}
        >
          <Button
            label="Join with code"
            icon="key"
            variant="blaze"
            size="large"
            onPress={() => navigation.navigate("JoinLease")}
          />
          <Button
            label="Create lease"
            icon="add"
            variant="translucent"
            onPress={() => navigation.navigate("CreateLease")}
          />
        </HeroCard>
        <LeaseList />
      </ScrollContent>
    </ScreenLayout>
  );
}
