import { randomUUID } from "node:crypto";

import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";

import { createAppStoreVerifier } from "@server/billing/app-store-verifier";
import { APPLICATION_ID } from "@server/billing/receipt-verifier";
import { PRODUCT_IDS } from "@shared/api/billing";

import { EXPIRES_AT } from "./billing-actions";
import { createCertificateChain } from "./certificate-chain";

export type AppStoreSubscription = JWSTransactionDecodedPayload &
  JWSRenewalInfoDecodedPayload & { status?: Status };

/** Apple's real signature verifier with no online checks, and a stub for its subscription status API. */
export function createMockAppStore() {
  const { rootCertificate, signPayload } = createCertificateChain();
  const subscriptions = new Map<string, AppStoreSubscription>();

  const getStatuses = jest.fn(
    async (originalTransactionId: string, environment: Environment) => {
      const subscription = subscriptions.get(originalTransactionId);
      if (subscription?.environment !== environment)
        throw new APIException(404, APIError.TRANSACTION_ID_NOT_FOUND);
      const signedPayload = signPayload(subscription);
      const lastTransaction = {
        originalTransactionId,
        status: subscription.status,
        signedTransactionInfo: signedPayload,
        signedRenewalInfo: signedPayload,
      };
      return { data: [{ lastTransactions: [lastTransaction] }] };
    },
  );

  const verifier = createAppStoreVerifier((environment) => ({
    dataVerifier: new SignedDataVerifier(
      [rootCertificate],
      false,
      environment,
      APPLICATION_ID,
      1234,
    ),
    apiClient: {
      getAllSubscriptionStatuses: (id) => getStatuses(id, environment),
    },
  }));

  /** Buys Club until `EXPIRES_AT`. `updateSubscription` changes the store's state, but not `receipt`. */
  function createPurchase(fields: AppStoreSubscription) {
    const purchaseId = randomUUID();
    const subscription: AppStoreSubscription = {
      originalTransactionId: purchaseId,
      bundleId: APPLICATION_ID,
      environment: Environment.PRODUCTION,
      productId: PRODUCT_IDS.club,
      expiresDate: Date.parse(EXPIRES_AT),
      autoRenewStatus: AutoRenewStatus.ON,
      status: Status.ACTIVE,
      ...fields,
    };
    subscriptions.set(purchaseId, subscription);
    return {
      subscription,
      receipt: signPayload(subscription),
      updateSubscription: (changes: AppStoreSubscription) =>
        Object.assign(subscription, changes),
    };
  }

  return { verifier, getStatuses, createPurchase };
}
