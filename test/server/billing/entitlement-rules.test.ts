import {
  findFundingPurchase,
  getNextVerificationAt,
} from "@server/billing/entitlement-rules";
import type { Purchase } from "@server/billing/receipt-verifier";

const PURCHASE: Purchase = {
  purchaseId: "1",
  leaseId: null,
  plan: "club",
  status: "renewing",
  expiresAt: "2028-11-01T14:00:00.000Z",
  isSandbox: false,
};

test.each([
  [
    "a day later in mid-period",
    "2028-06-01T00:00:00Z",
    "2028-06-02T00:00:00.000Z",
  ],
  [
    "at expiry on the last day",
    "2028-11-01T02:00:00Z",
    "2028-11-01T14:00:00.000Z",
  ],
  [
    "an hour later just after expiry",
    "2028-11-01T15:00:00Z",
    "2028-11-01T16:00:00.000Z",
  ],
  [
    "a day later during payment recovery",
    "2028-11-20T00:00:00Z",
    "2028-11-21T00:00:00.000Z",
  ],
  ["never once 60 days have passed", "2029-01-02T00:00:00Z", null],
])("the next verification is %s", (_description, now, expected) => {
  expect(getNextVerificationAt(PURCHASE, new Date(now))).toBe(expected);
});

describe("of two overlapping purchases", () => {
  const ranch: Purchase = {
    ...PURCHASE,
    plan: "ranch",
    status: "cancelled",
    expiresAt: "2028-02-01T00:00:00.000Z",
  };

  test("the larger plan funds the lease", () => {
    expect(findFundingPurchase([ranch, PURCHASE], new Date("2028-01-31"))).toBe(
      ranch,
    );
  });

  test("the smaller plan takes over when the larger one expires", () => {
    expect(findFundingPurchase([ranch, PURCHASE], new Date("2028-02-01"))).toBe(
      PURCHASE,
    );
  });
});
