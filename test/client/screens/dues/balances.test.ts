import { getBalanceStatus } from "@/screens/dues/balance-status";
import {
  computeBalances,
  listPayments,
  listSeasons,
  sumUnpaidCents,
} from "@/screens/dues/balances";
import type { Dues, Payment } from "@shared/records/dues";

const recordFields = {
  id: "record",
  leaseId: "lease",
  userId: "dale",
  season: "2027-28",
};

function buildDues(fields: Partial<Dues>): Dues {
  return { ...recordFields, amountCents: 30_000, isAdjusted: false, ...fields };
}

function buildPayment(fields: Partial<Payment>): Payment {
  return {
    ...recordFields,
    amountCents: 10_000,
    date: "2027-09-01",
    method: "Cash",
    voidReason: null,
    createdAt: "2027-09-01T15:00:00.000Z",
    ...fields,
  };
}

test("a balance sums the member's payments", () => {
  const balances = computeBalances({
    dues: [buildDues({ amountCents: 30_000 })],
    payments: [
      buildPayment({ amountCents: 10_000 }),
      buildPayment({ amountCents: 5_050 }),
    ],
  });

  expect(balances).toMatchObject([{ owedCents: 30_000, paidCents: 15_050 }]);
});

test("a voided payment does not count", () => {
  const balances = computeBalances({
    dues: [],
    payments: [buildPayment({ voidReason: "Check bounced" })],
  });

  expect(balances).toMatchObject([{ paidCents: 0 }]);
});

test("a payment counts toward the season that it names, whatever its date", () => {
  const balances = computeBalances({
    dues: [buildDues({ season: "2026-27" }), buildDues({ season: "2027-28" })],
    payments: [
      buildPayment({
        season: "2026-27",
        date: "2027-11-01",
        amountCents: 10_000,
      }),
    ],
  });

  expect(balances).toMatchObject([
    { season: "2026-27", paidCents: 10_000 },
    { season: "2027-28", paidCents: 0 },
  ]);
});

test("one member's credit does not reduce the unpaid total", () => {
  const unpaidCents = sumUnpaidCents([
    { owedCents: 30_000, paidCents: 10_000 },
    { owedCents: 30_000, paidCents: 35_000 },
  ]);

  expect(unpaidCents).toBe(20_000);
});

test("seasons are listed newest first, including a current one with no dues", () => {
  const balances = computeBalances({
    dues: [buildDues({ season: "2025-26" }), buildDues({ season: "2026-27" })],
    payments: [],
  });

  expect(listSeasons(balances, "2027-28")).toEqual([
    "2027-28",
    "2026-27",
    "2025-26",
  ]);
});

test("payments are listed newest first", () => {
  const payments = [
    buildPayment({ date: "2027-09-01" }),
    buildPayment({ date: "2027-10-01" }),
  ];

  expect(listPayments(payments, "dale", "2027-28")).toMatchObject([
    { date: "2027-10-01" },
    { date: "2027-09-01" },
  ]);
});

test.each([
  [30_000, 10_000, "$200 due"],
  [30_000, 30_000, "Paid in full"],
  [30_000, 35_050, "$50.50 credit"],
  [0, 0, "Nothing due"],
])(
  "%i cents owed and %i paid reads %j",
  (owedCents, paidCents, expectedLabel) => {
    expect(getBalanceStatus({ owedCents, paidCents }).label).toBe(
      expectedLabel,
    );
  },
);
