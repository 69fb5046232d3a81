import { Linking, Platform } from "react-native";

import { phoneBilling } from "@/adapters/phone/billing";

import { storeBillingModule } from "../../../modules/store-billing";

jest.mock("../../../modules/store-billing", () => ({
  storeBillingModule: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(),
    syncPurchases: jest.fn(),
  },
}));

const nativeModule = jest.mocked(storeBillingModule!);

afterEach(() => jest.clearAllMocks());

test("getPlans maps product ids to plans", async () => {
  nativeModule.getProducts.mockResolvedValue([
    { productId: "standboard.camp.yearly", displayPrice: "$59.99" },
  ]);

  expect(await phoneBilling.getPlans()).toEqual([
    { planId: "camp", displayPrice: "$59.99" },
  ]);
});

test("purchase passes the lease id as the account token", async () => {
  await phoneBilling.purchase("ranch", "lease-id");

  expect(nativeModule.purchase).toHaveBeenCalledWith(
    "standboard.ranch.yearly",
    "lease-id",
  );
});

test("status gives a purchase with no account token a null lease id", async () => {
  const fields = { id: "1", receipt: "receipt", state: "unfinished" } as const;
  nativeModule.getPurchases.mockResolvedValue([
    { ...fields, productId: "standboard.club.yearly" },
  ]);

  expect(await phoneBilling.status()).toEqual([
    { ...fields, planId: "club", leaseId: null },
  ]);
});

test.each([
  ["restore", 1],
  ["status", 0],
] as const)(
  "%s calls syncPurchases, which asks for a password, %i times",
  async (method, expectedCount) => {
    nativeModule.getPurchases.mockResolvedValue([]);

    await phoneBilling[method]();

    expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(expectedCount);
  },
);

test("openManagement opens the subscriptions page of the platform's store", async () => {
  const openUrlSpy = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  await phoneBilling.openManagement();

  expect(openUrlSpy).toHaveBeenCalledWith(
    expect.stringContaining(
      Platform.OS === "ios" ? "apps.apple.com" : "play.google.com",
    ),
  );
});
