import { setTimeout as delay } from "node:timers/promises";

import {
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  type SignedDataVerifier,
} from "@apple/app-store-server-library";

import { findPlanByProductId, type PurchaseStatus } from "@shared/api/billing";

import {
  STORE_TIMEOUT_MS,
  type Purchase,
  type ReceiptVerifier,
} from "./receipt-verifier";

/** Apple's library binds each of these to one environment. */
interface AppStoreClients {
  dataVerifier: SignedDataVerifier;
  apiClient: Pick<AppStoreServerAPIClient, "getAllSubscriptionStatuses">;
}

/** Apple's API client has no timeout option. */
async function rejectAfterTimeout(): Promise<never> {
  await delay(STORE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The App Store did not answer within ${STORE_TIMEOUT_MS} ms`);
}

/** Returns null for a wrong signature, bundle identifier or environment. */
async function decodeReceipt(
  { dataVerifier }: AppStoreClients,
  receipt: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await dataVerifier.verifyAndDecodeTransaction(receipt);
  } catch (error) {
    const isInvalid =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isInvalid) return null;
    throw error;
  }
}

function getPurchaseStatus(
  { status }: LastTransactionsItem,
  { autoRenewStatus }: JWSRenewalInfoDecodedPayload,
): PurchaseStatus {
  if (status === Status.BILLING_GRACE_PERIOD) return "grace_period";
  if (status !== Status.ACTIVE) return "ended";
  return autoRenewStatus === AutoRenewStatus.ON ? "renewing" : "cancelled";
}

async function fetchPurchase(
  { dataVerifier, apiClient }: AppStoreClients,
  purchaseId: string,
): Promise<Purchase | null> {
  const { data: groups = [] } = await Promise.race([
    apiClient.getAllSubscriptionStatuses(purchaseId),
    rejectAfterTimeout(),
  ]);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) return null;

  const transaction = await dataVerifier.verifyAndDecodeTransaction(
    item.signedTransactionInfo,
  );
  const renewalInfo = await dataVerifier.verifyAndDecodeRenewalInfo(
    item.signedRenewalInfo,
  );
  const plan = findPlanByProductId(transaction.productId);
  const status = getPurchaseStatus(item, renewalInfo);
  const expiryTime =
    status === "grace_period"
      ? renewalInfo.gracePeriodExpiresDate
      : transaction.expiresDate;
  if (!plan || !expiryTime) return null;

  return {
    purchaseId,
    leaseId: transaction.appAccountToken?.toLowerCase() || null,
    plan,
    status,
    expiresAt: new Date(expiryTime).toISOString(),
    isSandbox: transaction.environment === Environment.SANDBOX,
  };
}

/** Accepts only production and sandbox: the library checks no signature in its other environments. */
export function createAppStoreVerifier(
  createClients: (environment: Environment) => AppStoreClients,
): ReceiptVerifier {
  const production = createClients(Environment.PRODUCTION);
  const sandbox = createClients(Environment.SANDBOX);

  return {
    async verifyReceipt(receipt) {
      for (const clients of [production, sandbox]) {
        const transaction = await decodeReceipt(clients, receipt);
        if (!transaction?.originalTransactionId) continue;
        // Each family member's copy has its own id, and would fund another lease.
        if (transaction.inAppOwnershipType === InAppOwnershipType.FAMILY_SHARED)
          return null;
        // A signed transaction stays valid after a refund, so only the API has the current state.
        return fetchPurchase(clients, transaction.originalTransactionId);
      }
      return null;
    },
    refreshPurchase: ({ purchaseId, isSandbox }) =>
      fetchPurchase(isSandbox ? sandbox : production, purchaseId),
  };
}
