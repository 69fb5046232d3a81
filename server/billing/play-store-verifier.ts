import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from "@googleapis/androidpublisher";
import { z } from "zod";

import {
  findPlanByProductId,
  PRODUCT_IDS,
  type PurchaseStatus,
} from "@shared/api/billing";

import {
  APPLICATION_ID,
  STORE_TIMEOUT_MS,
  type Purchase,
  type ReceiptVerifier,
} from "./receipt-verifier";

export type PlaySubscription =
  androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** The fields that we use of a service account's JSON key. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

/** Play's answers for a malformed token, another app's token and one that expired over 60 days ago. */
const unknownTokenErrorSchema = z.object({
  status: z.literal([400, 404, 410]),
});

function getPurchaseStatus({
  subscriptionState,
  lineItems,
}: PlaySubscription): PurchaseStatus {
  switch (subscriptionState) {
    case "SUBSCRIPTION_STATE_PENDING":
      return "pending";
    case "SUBSCRIPTION_STATE_ACTIVE":
      return lineItems?.[0]?.autoRenewingPlan?.autoRenewEnabled
        ? "renewing"
        : "cancelled";
    case "SUBSCRIPTION_STATE_CANCELED":
      return "cancelled";
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
      return "grace_period";
    default:
      return "ended";
  }
}

function convertToPurchase(
  purchaseToken: string,
  subscription: PlaySubscription,
): Purchase | null {
  // The app sells no add-ons and defers no plan change, so a purchase has one item.
  const lineItem = subscription.lineItems?.[0];
  const plan = findPlanByProductId(lineItem?.productId);
  if (!plan) return null;

  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    purchaseId: purchaseToken,
    leaseId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    plan,
    status: getPurchaseStatus(subscription),
    // A pending purchase has no expiry time.
    expiresAt: new Date(lineItem?.expiryTime ?? 0).toISOString(),
    isSandbox: Boolean(subscription.testPurchase),
    replacedPurchaseId: subscription.linkedPurchaseToken ?? undefined,
    isAcknowledgementDue:
      subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
  };
}

/** `fetchImplementation` carries both the OAuth token requests and the API requests. */
export function createPlayStoreVerifier(
  serviceAccount: z.output<typeof serviceAccountSchema>,
  fetchImplementation: typeof fetch,
): ReceiptVerifier {
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ["https://www.googleapis.com/auth/androidpublisher"],
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
  });
  const { purchases } = androidpublisher({
    version: "v3",
    auth: authClient,
    // The phone and the verification schedule both retry.
    retry: false,
  });

  async function fetchPurchase(token: string): Promise<Purchase | null> {
    // Outside the try block: a rejected service account key is also a 400.
    await authClient.getAccessToken();
    try {
      const { data } = await purchases.subscriptionsv2.get({
        packageName: APPLICATION_ID,
        token,
      });
      return convertToPurchase(token, data);
    } catch (error) {
      if (unknownTokenErrorSchema.safeParse(error).success) return null;
      throw error;
    }
  }

  return {
    verifyReceipt: fetchPurchase,
    refreshPurchase: ({ purchaseId }) => fetchPurchase(purchaseId),
    async acknowledgePurchase({ purchaseId, plan }) {
      await purchases.subscriptions.acknowledge({
        packageName: APPLICATION_ID,
        subscriptionId: PRODUCT_IDS[plan],
        token: purchaseId,
        requestBody: {},
      });
    },
  };
}
