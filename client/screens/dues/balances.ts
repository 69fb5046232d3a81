import { sortMembershipsByName } from "@/lib/name-order";
import { isBillable } from "@shared/mutations/dues";
import type { LeaseRecords } from "@shared/records/collections";
import type { Payment } from "@shared/records/dues";
import type { Membership } from "@shared/records/membership";

export interface Amounts {
  owedCents: number;
  /** Excludes voided payments. */
  paidCents: number;
}

export interface BalanceKey {
  userId: string;
  season: string;
}

/** One member's dues and payments in one season. */
export interface Balance extends BalanceKey, Amounts {
  isAdjusted: boolean;
}

export interface MemberBalance extends Balance {
  membership: Membership;
}

function buildEmptyBalance(userId: string, season: string): Balance {
  return { userId, season, owedCents: 0, paidCents: 0, isAdjusted: false };
}

/** Returns a balance for each member and season that has dues or a payment. */
export function computeBalances({
  dues,
  payments,
}: Pick<LeaseRecords, "dues" | "payments">): Balance[] {
  const balances = new Map<string, Balance>();
  for (const { userId, season, amountCents, isAdjusted } of dues)
    balances.set(`${userId}/${season}`, {
      ...buildEmptyBalance(userId, season),
      owedCents: amountCents,
      isAdjusted,
    });
  for (const { userId, season, amountCents, voidReason } of payments) {
    const key = `${userId}/${season}`;
    const balance = balances.get(key) ?? buildEmptyBalance(userId, season);
    if (voidReason === null) balance.paidCents += amountCents;
    balances.set(key, balance);
  }
  return [...balances.values()];
}

export function getBalance(
  balances: Balance[],
  userId: string,
  season: string,
): Balance {
  return (
    balances.find(
      (balance) => balance.userId === userId && balance.season === season,
    ) ?? buildEmptyBalance(userId, season)
  );
}

/** Negative for a credit. */
export function getBalanceCents({ owedCents, paidCents }: Amounts): number {
  return owedCents - paidCents;
}

export function sumAmounts(balances: Amounts[]): Amounts {
  return {
    owedCents: balances.reduce((total, { owedCents }) => total + owedCents, 0),
    paidCents: balances.reduce((total, { paidCents }) => total + paidCents, 0),
  };
}

/** A credit does not offset another member's or another season's balance. */
export function sumUnpaidCents(balances: Amounts[]): number {
  return balances.reduce(
    (total, balance) => total + Math.max(getBalanceCents(balance), 0),
    0,
  );
}

/** Returns, by name, everyone who pays dues and anyone else who has a balance in `season`. */
export function listMemberBalances(
  balances: Balance[],
  memberships: Membership[],
  season: string,
  currentSeason: string,
): MemberBalance[] {
  const seasonBalances = balances.filter(
    (balance) => balance.season === season,
  );
  const userIds = new Set(seasonBalances.map(({ userId }) => userId));
  return sortMembershipsByName(memberships)
    .filter(
      (membership) =>
        userIds.has(membership.userId) ||
        (season === currentSeason && isBillable(membership)),
    )
    .map((membership) => ({
      ...getBalance(seasonBalances, membership.userId, season),
      membership,
    }));
}

/** Returns `currentSeason` and every season in `balances`, newest first. */
export function listSeasons(
  balances: Balance[],
  currentSeason: string,
): string[] {
  const seasons = new Set(balances.map(({ season }) => season));
  return [...seasons.add(currentSeason)].sort().reverse();
}

/** Returns one member's payments in `season`, voided ones included, newest first. */
export function listPayments(
  payments: Payment[],
  userId: string,
  season: string,
): Payment[] {
  return payments
    .filter((payment) => payment.userId === userId && payment.season === season)
    .sort((first, second) =>
      first.date + first.createdAt > second.date + second.createdAt ? -1 : 1,
    );
}
