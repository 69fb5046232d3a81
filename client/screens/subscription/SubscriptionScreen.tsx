import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { ScrollContent } from "@/components/ScrollContent";
import { useIsManager, useLease, useRecords } from "@/hooks/use-lease";
import { useNow } from "@/hooks/use-now";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { LegalLinks } from "@/screens/common/LegalLinks";
import { NoSignalBanner } from "@/screens/common/NoSignalBanner";
import { listActiveMemberships } from "@shared/lib/record-lookup";
import { getEffectivePlan } from "@shared/rules/plans";
import { isManager } from "@shared/rules/roles";

import { PayerBanner } from "./PayerBanner";
import { PlanPicker } from "./PlanPicker";
import { PlanStatusCard } from "./PlanStatusCard";

export function SubscriptionScreen(): ReactElement {
  const plan = getEffectivePlan(useLease(), useNow().toISOString());
  const memberships = listActiveMemberships(useRecords("memberships"));
  const canSubscribe = useIsManager();
  const managerNames = memberships
    .filter(isManager)
    .map(({ displayName }) => displayName);

  return (
    <LeaseScreenLayout title="Subscription">
      <ScrollContent>
        <PlanStatusCard plan={plan} memberCount={memberships.length} />
        {canSubscribe ? (
          <>
            <NoSignalBanner message="Subscribing or restoring needs a connection." />
            <PayerBanner />
            <PlanPicker plan={plan} memberCount={memberships.length} />
            <LegalLinks />
          </>
        ) : (
          <Banner
            tone="info"
            title="Managers look after the plan"
            message={`Ask ${managerNames.join(" or ")}. Members never pay for the app.`}
          />
        )}
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
