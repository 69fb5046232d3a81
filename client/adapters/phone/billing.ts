import { Linking, Platform } from "react-native";

import type { Billing, StorePurchase } from "@/adapters/billing";
import {
  findPlanByProductId,
  PRODUCT_IDS,
  type StoreName,
} from "@shared/api/billing";

import { storeBillingModule } from "../../../modules/store-billing";

const MANAGEMENT_URLS: Record<StoreName, string> = {
  app_store: "https://apps.apple.com/account/subscriptions",
  play_store: "https://play.google.com/store/account/subscriptions",
};

const store: StoreName = Platform.OS === "ios" ? "app_store" : "play_store";

function requireModule(): NonNullable<typeof storeBillingModule> {
  if (!storeBillingModule)
    throw new Error("The StoreBilling native module is not in this build");
  return storeBillingModule;
}

async function listPurchases(): Promise<StorePurchase[]> {
  const purchases = await requireModule().getPurchases();
  return purchases.flatMap(({ productId, accountToken, ...fields }) => {
    const planId = findPlanByProductId(productId);
    return planId ? { ...fields, planId, leaseId: accountToken ?? null } : [];
  });
}

export const phoneBilling: Billing = {
  store,
  async getPlans() {
    const products = await requireModule().getProducts(
      Object.values(PRODUCT_IDS),
    );
    return products.flatMap(({ productId, displayPrice }) => {
      const planId = findPlanByProductId(productId);
      return planId ? { planId, displayPrice } : [];
    });
  },
  purchase: async (planId, leaseId) =>
    requireModule().purchase(PRODUCT_IDS[planId], leaseId),
  async restore() {
    await requireModule().syncPurchases?.();
    return listPurchases();
  },
  status: listPurchases,
  finishPurchase: async ({ id }) => requireModule().finishPurchase?.(id),
  openManagement: () => Linking.openURL(MANAGEMENT_URLS[store]),
  subscribeToPurchases(listener) {
    const subscription = storeBillingModule?.addListener(
      "onPurchasesChanged",
      listener,
    );
    return () => subscription?.remove();
  },
};
