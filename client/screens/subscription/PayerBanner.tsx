import { useEffect, useState, type ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useIsLive, useLease, useMembership } from "@/hooks/use-lease";
import { useUserServices } from "@/hooks/use-services";
import type { SubscriptionResponse } from "@shared/api/billing";

import { STORE_LABELS } from "./plan-labels";
import { fetchSubscription } from "./purchase-flow";

type Subscription = SubscriptionResponse["subscription"];

/** Reloads when the plan changes or the connection returns, and keeps the last answer after a failure. */
function useSubscription(): Subscription {
  const services = useUserServices();
  const { id, planExpiresAt } = useLease();
  const isLive = useIsLive();
  const [subscription, setSubscription] = useState<Subscription>(null);

  useEffect(() => {
    if (planExpiresAt === null) return;
    let isCurrent = true;
    fetchSubscription(services, id).then(
      (response) => isCurrent && setSubscription(response.subscription),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [services, id, planExpiresAt, isLive]);

  return subscription;
}

/** Tells managers whose store account pays, because only that account can change the subscription. */
export function PayerBanner(): ReactElement | null {
  const { identity } = useUserServices();
  const subscription = useSubscription();
  const payer = useMembership(subscription?.payerId);
  if (!subscription) return null;

  const possessive =
    subscription.payerId === identity.userId
      ? "your"
      : `${payer?.displayName ?? "a former member"}'s`;
  const account = `${possessive} ${STORE_LABELS[subscription.store]} account`;
  switch (subscription.status) {
    case "grace_period":
      return (
        <Banner
          tone="danger"
          title="The renewal payment failed"
          message={`Update the payment method in ${account} to keep the plan.`}
        />
      );
    case "cancelled":
      return (
        <Banner
          tone="warning"
          title="Renewal is off"
          message={`Turn it back on in ${account} to keep the plan.`}
        />
      );
    default:
      return <Banner icon="card" message={`Billed to ${account}.`} />;
  }
}
