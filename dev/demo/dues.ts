import { randomUUID } from "node:crypto";

import { shiftSeason } from "@shared/rules/seasons";

import type { DemoLogin } from "./accounts";
import { getDemoDate } from "./dates";
import type { Demo } from "./demo";

type DemoPayment = [
  login: DemoLogin,
  amountCents: number,
  dayOffset: number,
  method: string,
  voidReason?: string,
];

const PREVIOUS_SEASON_PAYMENTS: DemoPayment[] = [
  ["owner", 110_000, -420, "Check 2180"],
  ["manager", 110_000, -418, "Zelle"],
  ["member", 110_000, -401, "Check 977"],
  ["dale", 110_000, -410, "Cash"],
  ["marisol", 110_000, -415, "Venmo"],
  ["travis", 95_000, -380, "Cash"],
  ["ray", 110_000, -405, "Check 5512"],
];

const CURRENT_SEASON_PAYMENTS: DemoPayment[] = [
  ["owner", 120_000, -58, "Check 2291"],
  ["manager", 120_000, -55, "Zelle"],
  ["member", 60_000, -52, "Check 1042"],
  ["member", 40_000, -17, "Venmo", "Entered twice"],
  ["member", 40_000, -17, "Venmo"],
  ["dale", 125_000, -40, "Cash"],
  ["marisol", 60_000, -33, "Venmo"],
  ["ray", 80_000, -47, "Check 5630"],
];

async function seedSeason(
  demo: Demo,
  season: string,
  duesCents: number,
  payments: DemoPayment[],
): Promise<void> {
  const { manager } = demo.users;
  await demo.sendMutation(manager, "dues.bulkUpdate", {
    season,
    amountCents: duesCents,
  });
  for (const [login, amountCents, dayOffset, method, voidReason] of payments) {
    const id = randomUUID();
    await demo.sendMutation(manager, "payment.create", {
      id,
      userId: demo.users[login].id,
      season,
      amountCents,
      date: getDemoDate(dayOffset),
      method,
    });
    if (voidReason)
      await demo.sendMutation(manager, "payment.void", { id, voidReason });
  }
}

export async function seedDues(demo: Demo): Promise<void> {
  const { season } = demo.lease;
  const previousSeason = shiftSeason(demo.lease, -1).season;
  await seedSeason(demo, previousSeason, 110_000, PREVIOUS_SEASON_PAYMENTS);
  await seedSeason(demo, season, 120_000, CURRENT_SEASON_PAYMENTS);
  await demo.sendMutation(demo.users.manager, "dues.adjust", {
    season,
    userId: demo.users.ray.id,
    amountCents: 80_000,
  });
}
