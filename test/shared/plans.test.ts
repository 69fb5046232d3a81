import {
  getEffectivePlan,
  isLeaseExpiring,
  type LeasePlan,
} from "@shared/rules/plans";

const TRIAL: LeasePlan = {
  plan: "trial",
  trialEndsAt: "2027-12-01T14:00:00.000Z",
  planExpiresAt: null,
  planRenewsAt: null,
};
const CANCELLED: LeasePlan = {
  ...TRIAL,
  plan: "camp",
  planExpiresAt: "2028-11-01T14:00:00.000Z",
};

test.each([
  ["2027-11-24T13:59:59.000Z", false],
  ["2027-11-24T14:00:00.000Z", true],
  ["2027-12-01T13:59:59.000Z", true],
  ["2027-12-01T14:00:00.000Z", false],
])(
  "at %s, isLeaseExpiring is %s for a trial that ends on 1 December at 14:00",
  (at, expected) => {
    expect(isLeaseExpiring(TRIAL, at)).toBe(expected);
  },
);

test("a cancelled subscription is expiring in its last week", () => {
  expect(isLeaseExpiring(CANCELLED, "2028-10-30T00:00:00.000Z")).toBe(true);
});

test("a renewing subscription is not expiring in its last week", () => {
  const lease = { ...CANCELLED, planRenewsAt: "2028-10-31T14:00:00.000Z" };

  expect(isLeaseExpiring(lease, "2028-10-30T00:00:00.000Z")).toBe(false);
});

test("a paid lease is not expiring in the last week of its trial", () => {
  expect(isLeaseExpiring(CANCELLED, "2027-11-30T00:00:00.000Z")).toBe(false);
});

test("a refund during the trial leaves the rest of the trial", () => {
  const lease = { ...CANCELLED, planExpiresAt: "2027-11-10T00:00:00.000Z" };

  expect(getEffectivePlan(lease, "2027-11-20T00:00:00.000Z")).toBe("trial");
});
